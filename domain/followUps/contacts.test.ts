import { BLANK_CONTACT_FORM, contactOf, restoredContactForm } from './contacts';
import { NO_LINKS } from './inquiryWork';

const NOW = new Date(2027, 0, 11, 14, 30);
const WORK = { quotations: [{ id: 'v2' }], projects: [{ id: 'kitchen' }], pending: [] };
const TYPED = { ...BLANK_CONTACT_FORM, result: 'interested', note: 'Wants the matt one' };
const restored = (fields, origin = {}) => restoredContactForm({ ...TYPED, ...fields }, origin, WORK, NOW);
const planned = when => ({ plan: { channel: 'call', when } });

test.each([
  ['a day ahead', planned({ kind: 'day', day: '2027-01-12', hour: 10 })],
  ['today', planned({ kind: 'day', day: '2027-01-11' })],
  ['an hour still to come', planned({ kind: 'day', day: '2027-01-11', hour: 18 })],
  ['an undecided quotation', { links: { projectId: 'kitchen', quotationId: 'v2' } }],
  ['the choice of no links', { links: NO_LINKS }],
  ['its channel', { channel: 'visit' }],
])('C4: a reopened sheet keeps %s', (_, fields) => expect(restored(fields)).toEqual({ ...TYPED, ...fields }));

test.each([
  ['a day gone by', planned({ kind: 'day', day: '2027-01-09', hour: 18 })],
  ['an hour gone by', planned({ kind: 'day', day: '2027-01-11', hour: 12 })],
  ['a picked time gone by', planned({ kind: 'picked', at: NOW.toISOString() })],
  ['a quotation revised since', { links: { projectId: 'kitchen', quotationId: 'v1' } }],
  ['a project closed since', { links: { projectId: 'bath', quotationId: null } }],
])('C4: a reopened sheet keeps its note, but not %s', (_, fields) => expect(restored(fields)).toEqual(TYPED));

test('C6: coming back from a call overrides the channel of a sheet left unsaved', () => {
  expect(restored({ channel: 'visit' }, { channel: 'call' })).toEqual(TYPED);
});

test.each([
  ['2027-01-11', 'visit'],
  ['2027-01-08', 'call'],
])('S8: with a visit planned for 2027-01-11, a contact logged on %s starts as a %s', (today, channel) => {
  const pending = [{ channel: 'visit', dueAt: NOW.toISOString(), assignedUserId: 'priya' }];
  expect(contactOf(BLANK_CONTACT_FORM, { customer: {} }, { ...WORK, pending }, 'priya', today).channel).toBe(channel);
});
