import { sampleDraft, today } from '../tests/support/sampleQuotation';
import { listQuotations, quotationsSince } from './quotationFilter';
import { RecordTable } from './RecordTable';

const made = (id, day, status, fields = {}) => {
  const createdAt = `${day}T06:00:00.000Z`;
  return { ...sampleDraft(), id, createdAt, firstCreatedAt: createdAt, status, ...fields };
};

function listed(onDevice, filter = {}, server = {}) {
  const lists = { onDevice: RecordTable.of(onDevice), fromServer: [], hasMore: false, ...server };
  return listQuotations(lists, filter, today).map(({ id, status }) => `${id} ${status}`);
}

test('a sent quotation past its date is listed as expired, not as sent', () => {
  const all = [made('a', '2026-12-01', 'sent', { validUntil: '2027-01-05' }), made('b', '2026-12-02', 'sent', { validUntil: today })];
  expect([listed(all, { status: 'expired' }), listed(all, { status: 'sent' })]).toEqual([['a sent'], ['b sent']]);
});

test('a month holds what was accepted in it, and otherwise what was first made in it, whoever revised it', () => {
  const all = [
    made('a', '2026-12-30', 'accepted', { acceptedAt: '2027-01-02T06:00:00.000Z' }),
    made('b', '2026-12-30', 'draft'),
    made('c', '2027-01-03', 'draft'),
    made('d', '2027-01-04', 'draft', { firstCreatedBy: 'rahul' }),
    made('e', '2027-01-05', 'draft', { firstCreatedAt: '2026-12-20T06:00:00.000Z' }),
    made('f', '2027-01-05', 'draft', { createdBy: 'meera' }),
  ];
  const inJanuary = status => listed(all, { status, userId: 'priya', ...quotationsSince('2027-01-01T00:00:00.000Z', status) });
  expect([inJanuary('accepted'), inJanuary('draft')]).toEqual([['a accepted'], ['f draft', 'c draft']]);
});

test('the device’s copy wins, a draft deleted here stays deleted, and nothing is listed twice', () => {
  const closed = made('c', '2027-01-02', 'superseded');
  const fromServer = [made('a', '2027-01-04', 'sent'), made('b', '2027-01-03', 'draft'), closed, { ...closed, status: 'rejected' }];
  expect(listed([made('a', '2027-01-04', 'accepted')], {}, { fromServer })).toEqual(['a accepted', 'c superseded']);
});

test('an expired quotation that the device no longer keeps comes from the server', () => {
  expect(listed([], { status: 'expired' }, { fromServer: [made('a', '2026-01-04', 'expired')] })).toEqual(['a expired']);
});

test('older open quotations wait until the server’s pages have reached them', () => {
  const [onDevice, fromServer] = [[made('a', '2026-11-01', 'draft')], [made('b', '2026-12-01', 'accepted')]];
  expect(listed(onDevice, {}, { fromServer, hasMore: true })).toEqual(['b accepted']);
  expect(listed(onDevice, {}, { fromServer })).toEqual(['b accepted', 'a draft']);
});
