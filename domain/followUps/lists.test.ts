import fc from 'fast-check';
import { setPhoneZone } from '../../tests/support/phoneZone';
import { byId, sampleFollowUp, ZONES } from '../../tests/support/sampleFollowUp';
import { dayBounds, daysSince, doneOn, dueLists, listOf, nextDueFollowUp, pendingFollowUps } from './lists';

describe('L1: the list that a due time belongs to', () => {
  test.each([
    ['America/Vancouver', '2027-01-06T16:01', '2027-01-06T18:00', 'today'],
    ['America/Los_Angeles', '2027-01-06T17:00', '2027-01-07T10:00', 'upcoming'],
    ['Asia/Kolkata', '2027-01-06T18:00', '2027-01-06T00:00', 'today'],
    ['Asia/Kolkata', '2027-01-06T00:00', '2027-01-05T23:59:59.999', 'overdue'],
    ['Asia/Kolkata', '2027-01-06T23:59', '2027-01-07T00:00', 'upcoming'],
    ['America/New_York', '2027-03-14T12:00', '2027-03-15T00:30', 'upcoming'],
    ['America/New_York', '2027-11-07T00:30', '2027-11-07T23:30', 'today'],
  ])('in %s at %s, %s is %s', (zone, now, due, list) => {
    setPhoneZone(zone);
    expect(listOf(new Date(due).toISOString(), dayBounds(new Date(now)))).toBe(list);
  });

  test('counts calendar days across a clock change', () => {
    setPhoneZone('America/New_York');
    expect(daysSince('2027-03-13T15:00:00.000Z', new Date('2027-03-15T14:00:00Z'))).toBe(2);
    expect(daysSince(new Date('2027-03-14T23:59').toISOString(), new Date('2027-03-15T00:01'))).toBe(1);
  });

  test.each(ZONES)('in %s the lists hold each pending follow-up once, in order, on the calendar day that Intl gives it', zone => {
    setPhoneZone(zone);
    const dayOf = new Intl.DateTimeFormat('en-CA', { timeZone: zone }).format;
    const minutes = fc.array(fc.tuple(fc.integer({ min: -3000, max: 3000 }), fc.constantFrom('pending', 'done', 'cancelled')));
    const property = fc.property(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      minutes,
      (now, rows) => {
        const all = rows.map(([offset, status]) => sampleFollowUp(new Date(+now + offset * 60_000), { status }));
        const pending = all.filter(({ status }) => status === 'pending').sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
        const where = test => pending.filter(({ dueAt }) => test(dayOf(new Date(dueAt)), dayOf(now)));
        expect(dueLists(pendingFollowUps(byId(all)), dayBounds(now))).toEqual({
          overdue: where((due, today) => due < today),
          today: where((due, today) => due === today),
          upcoming: where((due, today) => due > today),
        });
      }
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test('L2: a change of zone moves a follow-up between lists', () => {
  const [now, dueAt] = [new Date('2027-01-06T17:00:00Z'), '2027-01-06T19:00:00.000Z'];
  setPhoneZone('Europe/London');
  expect(listOf(dueAt, dayBounds(now))).toBe('today');
  setPhoneZone('Asia/Kolkata');
  expect(listOf(dueAt, dayBounds(now))).toBe('upcoming');
});

const done = (dueAt, completedAt, fields = {}) =>
  sampleFollowUp(dueAt, { status: 'done', completedAt: new Date(completedAt).toISOString(), ...fields });

test('L7: done today goes by when it was done, newest first', () => {
  const [early, late] = [done('2027-01-02T10:00', '2027-01-06T09:00'), done('2027-01-09T10:00', '2027-01-06T11:00')];
  const all = byId([early, late, done('2027-01-06T10:00', '2027-01-05T23:59')]);
  expect(doneOn(all, dayBounds(new Date('2027-01-06T12:00')))).toEqual([late, early]);
});

describe('C6: the next one due', () => {
  const day = dayBounds(new Date('2027-01-06T12:00'));
  const [overdue, today] = [sampleFollowUp('2027-01-04T10:00'), sampleFollowUp('2027-01-06T15:00')];
  const others = [sampleFollowUp('2027-01-06T10:00', { assignedUserId: 'rahul' }), sampleFollowUp('2027-01-07T10:00')];

  test('stays in the list being worked through, and counts only that person’s scheduled work', () => {
    const [fromToday, fromOverdue] = [done('2027-01-06T10:00', '2027-01-06T11:00'), done('2027-01-03T10:00', '2027-01-06T11:30')];
    const all = byId([overdue, today, fromToday, fromOverdue, done('2027-01-06T09:00', '2027-01-06T09:00', { logged: true }), ...others]);
    expect(nextDueFollowUp(all, fromToday, day)).toEqual({ followUp: today, position: 3, total: 4 });
    expect(nextDueFollowUp(all, fromOverdue, day).followUp).toBe(overdue);
  });

  test('does not offer the successor that was just scheduled', () => {
    const finished = done('2027-01-06T10:00', '2027-01-06T11:00');
    expect(
      nextDueFollowUp(byId([finished, sampleFollowUp('2027-01-06T13:00', { previousId: finished.id }), ...others]), finished, day)
    ).toBeNull();
  });
});
