import { call, callsFrom, CUSTOMERS, local, MINUTE, priyaHas } from '../../tests/reminders/sampleWork';
import { localRecordsOf } from '../../tests/reminders/TestPhone';
import { setPhoneZone } from '../../tests/support/phoneZone';
import { planReminders } from './planReminders';

const plan = (localRecords, now, facts = {}) =>
  planReminders(localRecords, { now, fired: new Set(), held: new Set(), needsOpenApp: false, isClosingOn: true, ...facts });
const ofKind = (kind, planned) => planned.filter(reminder => reminder.kind === kind);
const followUpTimes = planned => ofKind('followUp', planned).map(({ id, at }) => [id, at]);

beforeEach(() => setPhoneZone('Asia/Kolkata'));

test('R2 plans only the signed-in user’s own pending follow-ups', () => {
  const due = local('15:00');
  const others = [{ assignedUserId: 'rahul' }, { status: 'done' }, { status: 'cancelled' }, { customerId: 'removed' }];
  const localRecords = priyaHas(call('mine', due), ...others.map((fields, index) => call(`other-${index}`, due, fields)));
  expect(followUpTimes(plan(localRecords, local('10:00')))).toEqual([['mine', local('14:45')]]);
  expect(ofKind('morning', plan(localRecords, local('10:00')))[0].count).toBe(1);
});

test('R3 keeps a reminder whose moment has passed until the follow-up is due, and not after', () => {
  const localRecords = priyaHas(call('a', local('10:00')));
  expect(followUpTimes(plan(localRecords, local('09:59:59')))).toEqual([['a', local('09:45')]]);
  expect(followUpTimes(plan(localRecords, local('10:00')))).toEqual([]);
});

test('R3 keeps one that the system is late with for an hour', () => {
  const localRecords = priyaHas(call('a', local('10:00')));
  const held = new Set([plan(localRecords, local('08:00'))[0].occasion]);
  expect(followUpTimes(plan(localRecords, local('10:44'), { held }))).toHaveLength(1);
  expect(followUpTimes(plan(localRecords, local('10:45'), { held }))).toEqual([]);
});

test('R3 is on time in the hour that comes twice when the clocks go back', () => {
  setPhoneZone('America/New_York');
  const localRecords = priyaHas(call('a', Date.parse('2027-11-07T01:30:00.500-05:00')));
  expect(followUpTimes(plan(localRecords, Date.parse('2027-11-07T00:00:00Z')))).toEqual([['a', Date.parse('2027-11-07T01:15:00-05:00')]]);
});

test('R4 plans seven mornings, each with what will be overdue by then', () => {
  const localRecords = priyaHas(
    call('old', local('16:00', -2), { customerId: 'vikram' }),
    call('today', local('18:00')),
    call('today-again', local('23:59')),
    call('midnight', local('00:00', 1), { customerId: 'lata' }),
    call('friday', local('08:00', 2), { customerId: 'omar' })
  );
  const mornings = ofKind('morning', plan(localRecords, local('08:00')));
  expect(mornings.map(({ at }) => at)).toEqual([0, 1, 2, 3, 4, 5, 6].map(days => local('09:00', days)));
  expect(mornings.slice(0, 4)).toMatchObject([
    { count: 1, dueToday: 2, names: ['Vikram Shah'], hasOtherNames: false },
    { count: 3, dueToday: 1, names: ['Vikram Shah', 'Anita Rao'], hasOtherNames: false },
    { count: 4, dueToday: 1, names: ['Vikram Shah', 'Anita Rao', 'Lata Iyer'], hasOtherNames: false },
    { count: 5, dueToday: 0, names: ['Vikram Shah', 'Anita Rao', 'Lata Iyer'], hasOtherNames: true },
  ]);
  expect(mornings.map(({ isLast }) => isLast)).toEqual([false, false, false, false, false, false, true]);
  expect(ofKind('morning', plan(localRecords, local('09:00'))).map(({ at }) => at)).toEqual(
    [1, 2, 3, 4, 5, 6, 7].map(days => local('09:00', days))
  );
});

test('R4 plans no morning on which nothing is overdue', () => {
  const mornings = ofKind('morning', plan(priyaHas(call('a', local('08:00', 5))), local('10:00')));
  expect(mornings.map(({ at }) => at)).toEqual([local('09:00', 6), local('09:00', 7)]);
  expect(plan(priyaHas(), local('10:00'))).toEqual([]);
});

test('R4 stays at 09:00 local across New York’s clock change', () => {
  setPhoneZone('America/New_York');
  const due = Date.parse('2027-03-13T10:00:00-05:00');
  const times = ofKind('morning', plan(priyaHas(call('a', due)), due)).map(({ at }) => new Date(at).toISOString());
  expect(times.slice(0, 2)).toEqual(['2027-03-14T13:00:00.000Z', '2027-03-15T13:00:00.000Z']);
});

test.each([
  [51, 2, 51, 0],
  [52, 2, 50, 1],
  [100, 2, 50, 1],
  [150, 3, 49, 1],
])('R6 with %i follow-ups, the mornings and %i closings wait, then %i follow-ups and %i notice', (count, closings, fitting, notices) => {
  const calls = callsFrom(local('12:00'), count);
  const planned = plan(priyaHas(...[...calls].reverse()), local('10:00'));
  expect(planned).toHaveLength(60);
  expect(ofKind('morning', planned)).toHaveLength(7);
  expect(ofKind('closing', planned)).toHaveLength(closings);
  expect(ofKind('followUp', planned).map(({ id }) => id)).toEqual(calls.slice(0, fitting).map(({ id }) => id));
  expect(ofKind('overflow', planned).map(({ at }) => at)).toEqual(Array(notices).fill(local('11:45') + fitting * 15 * MINUTE));
});

test('R6 counts a test reminder among the 60, but not those that fire at once', () => {
  const now = local('10:00');
  const soon = Array.from({ length: 70 }, (_, index) => call(`soon-${index}`, local('10:05')));
  const planned = plan(priyaHas(...soon, ...callsFrom(local('12:00'), 100)), now, { testAt: now + 5_000 });
  expect(planned.filter(({ at }) => at <= now)).toHaveLength(70);
  expect(planned.filter(({ at }) => at > now)).toHaveLength(60);
  expect(ofKind('test', planned)).toHaveLength(1);
});

test('R12 plans each open day’s count of what will be past its time an hour before closing', () => {
  const followUps = [
    call('yesterday', local('11:00', -1)),
    call('missed', local('11:00'), { customerId: 'vikram' }),
    call('just-before', local('17:59')),
    call('on-the-hour', local('18:00'), { customerId: 'lata' }),
    call('colleague’s', local('12:00'), { assignedUserId: 'rahul' }),
    call('only-later', local('18:30', 1)),
    call('friday', local('10:00', 2), { customerId: 'omar' }),
  ];
  expect(ofKind('closing', plan(priyaHas(...followUps), local('10:00')))).toMatchObject([
    { at: local('18:00'), closesAt: local('19:00'), count: 2, names: ['Vikram Shah', 'Anita Rao'] },
    { at: local('18:00', 2), count: 1, names: ['Omar Khan'] },
  ]);
  expect(ofKind('closing', plan(priyaHas(...followUps), local('10:00'), { isClosingOn: false }))).toEqual([]);
});

test('R12 and S10 none is planned on a closed day or a closed date', () => {
  const everyDay = [0, 1, 2, 3, 4, 5].map(days => call(`day-${days}`, local('11:00', days)));
  const localRecords = localRecordsOf('priya', everyDay, CUSTOMERS, { closesAt: '20:30', closedDays: [0], closedDates: ['2027-01-07'] });
  expect(ofKind('closing', plan(localRecords, local('10:00'))).map(({ at }) => at)).toEqual([0, 2, 3, 5].map(days => local('19:30', days)));
});
