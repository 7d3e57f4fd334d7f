import { byId, sampleFollowUp } from '../../tests/support/sampleFollowUp';
import { byUrgency, withNoNextStep } from './noNextStep';

const customer = (id, fields = {}) => ({
  id,
  openInquiry: true,
  assignedUserId: 'priya',
  createdAt: '2027-01-01',
  lastContactAt: null,
  ...fields,
});
const ids = records => records.map(({ id }) => id);

test('N1: open inquiries with no pending follow-up', () => {
  const customers = byId([
    customer('planned'),
    customer('done'),
    customer('closed', { openInquiry: false }),
    customer('his', { assignedUserId: 'rahul' }),
  ]);
  const followUps = byId([
    sampleFollowUp('2027-01-02', { customerId: 'planned' }),
    sampleFollowUp('2027-01-02', { customerId: 'done', status: 'done' }),
  ]);
  expect(ids(withNoNextStep({ customers, followUps }))).toEqual(['done', 'his']);
});

test('N1, C8: a customer who ordered stays listed while a quotation is undecided', () => {
  const customers = byId([customer('ordered', { openInquiry: false, hasUnrecordedOrder: true })]);
  expect(ids(withNoNextStep({ customers, followUps: byId([]) }))).toEqual(['ordered']);
});

test('N1: a quotation nearest its end comes first, then the longest silent', () => {
  const customers = [
    customer('spoke', { lastContactAt: '2027-01-05' }),
    customer('later'),
    customer('silent'),
    customer('sooner'),
    customer('expired', { createdAt: '2027-01-02' }),
  ];
  const quotation = (id, customerId, validUntil, status = 'sent') => ({ id, customerId, validUntil, status });
  const quotations = byId([
    quotation('a', 'later', '2027-01-10'),
    quotation('b', 'sooner', '2027-01-20'),
    quotation('c', 'sooner', '2027-01-06'),
    quotation('d', 'expired', '2027-01-05'),
    quotation('e', 'spoke', '2027-01-07', 'draft'),
  ]);
  const ordered = byUrgency(customers, quotations, '2027-01-06');
  expect(ids(ordered)).toEqual(['sooner', 'later', 'silent', 'expired', 'spoke']);
  expect(ordered[0].quotation.id).toBe('c');
});
