import { sampleDraft } from '../tests/support/sampleQuotation';
import {
  defaultValidUntil,
  isDecidable,
  isEditable,
  isRevisable,
  projectStatusAfterShare,
  quotationNumber,
  shareObstacle,
  statusOn,
} from './quotationStatus';
import { PROJECT_STATUSES, QUOTATION_STATUSES } from './vocabulary';

test('a sent quotation is valid through its last day', () => {
  const sent = { status: 'sent', validUntil: '2027-01-31' };
  expect(['2027-01-30', '2027-01-31', '2027-02-01'].map(day => statusOn(sent, day))).toEqual(['sent', 'sent', 'expired']);
});

test.each(['draft', 'accepted', 'rejected', 'superseded'])('one that is %s never expires', status => {
  expect(statusOn({ status, validUntil: '2020-01-01' }, '2027-01-01')).toBe(status);
});

test('what each status allows', () => {
  expect(QUOTATION_STATUSES.filter(isEditable)).toEqual(['draft']);
  expect(QUOTATION_STATUSES.filter(isDecidable)).toEqual(['sent']);
  expect(QUOTATION_STATUSES.filter(isRevisable)).toEqual(['sent', 'rejected', 'expired']);
});

test.each([
  [{ validUntil: '2027-01-06' }, null],
  [{ validUntil: '2027-01-05' }, 'past_date'],
  [{ lines: [] }, 'no_lines'],
  [{ status: 'sent', validUntil: '2027-01-05' }, null],
  [{ status: 'accepted' }, null],
  [{ status: 'superseded' }, 'superseded'],
])('sharing %j on 6 January meets %s', (fields, obstacle) => {
  expect(shareObstacle({ ...sampleDraft(), ...fields }, '2027-01-06')).toBe(obstacle);
});

test('sharing moves only an early project to quoted', () => {
  expect(PROJECT_STATUSES.map(projectStatusAfterShare)).toEqual(['quoted', 'quoted', 'quoted', 'negotiating', 'won', 'lost']);
});

test('a number is padded to four digits and grows past them', () => {
  expect([quotationNumber('Q-', 1), quotationNumber('', 42), quotationNumber('KT/27/', 12345)]).toEqual(['Q-0001', '0042', 'KT/27/12345']);
});

test.each([
  ['2027-01-06', '2027-01-21'],
  ['2027-12-25', '2028-01-09'],
  ['2028-02-20', '2028-03-06'],
  ['2027-03-10', '2027-03-25'],
])('made on %s, it is valid until %s', (today, until) => {
  expect(defaultValidUntil(today)).toBe(until);
});
