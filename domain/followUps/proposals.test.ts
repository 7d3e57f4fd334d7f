import { format } from 'date-fns';
import fc from 'fast-check';
import { setPhoneZone } from '../../tests/support/phoneZone';
import { sampleFollowUp, ZONES } from '../../tests/support/sampleFollowUp';
import { dayNextMonth, notInThePast, stripDays } from './dayStrip';
import { movesTo, onNewlyClosedDays } from './moves';
import { resolveDueTime, DEFAULT_PLAN, PLAN_AFTER_SHARING, planAfter } from './proposals';
import { bookingsOf, clashesAt, hoursLeftOn, isWithinHours } from './slots';

const HOURS = { opensAt: '10:00', closesAt: '19:00', closedDays: [], closedDates: [] };
const WEDNESDAY = '2027-01-06T11:07';
const shown = time => time && format(time, 'EEE d HH:mm');
const calendarAt = (now, hours = {}, pending = []) => ({
  now: new Date(now),
  hours: { ...HOURS, ...hours },
  bookings: bookingsOf(pending, 'priya', new Set()),
});
const call = when => ({ channel: 'call', when });
const inDays = days => call({ kind: 'days', days });

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setPhoneZone(zone));

  test('S3: a day chip takes the assignee’s first free quarter-hour', () => {
    const pending = [
      sampleFollowUp('2027-01-07T10:00'),
      sampleFollowUp('2027-01-07T10:22'),
      sampleFollowUp('2027-01-07T10:30', { assignedUserId: 'rahul' }),
    ];
    expect(shown(resolveDueTime(inDays(1), calendarAt(WEDNESDAY, {}, pending)).at)).toBe('Thu 7 10:30');
    expect(shown(resolveDueTime(inDays(3), calendarAt(WEDNESDAY, { opensAt: '09:50' })).at)).toBe('Sat 9 10:00');
  });

  test('S3: with none free, it takes the least crowded', () => {
    const pending = ['10:00', '10:00', '10:15', '10:15', '10:30'].map(time => sampleFollowUp(`2027-01-07T${time}`));
    expect(shown(resolveDueTime(inDays(1), calendarAt(WEDNESDAY, { closesAt: '10:45' }, pending)).at)).toBe('Thu 7 10:30');
  });

  test('S3: Tomorrow on a Saturday, with Sunday closed, is Monday and says so', () => {
    const { at, closedDay } = resolveDueTime(DEFAULT_PLAN, calendarAt('2027-01-09T15:00', { closedDays: [0] }));
    expect([shown(at), closedDay.getDay()]).toEqual(['Mon 11 10:00', 0]);
  });

  test('S3: a time picked by hand is kept, on a closed day or in a taken slot', () => {
    const taken = sampleFollowUp('2027-01-10T21:00');
    const calendar = calendarAt(WEDNESDAY, { closedDays: [0] }, [taken]);
    const { at } = resolveDueTime(call({ kind: 'picked', at: new Date('2027-01-10T21:05').toISOString() }), calendar, '2027-01-08');
    expect([shown(at), clashesAt(at, calendar.bookings)]).toEqual(['Sun 10 21:05', [taken]]);
  });

  test('S2: the strip runs four weeks from today, with what is planned and what is closed', () => {
    const pending = ['07T00:00', '07T23:59', '08T00:00'].map(time => sampleFollowUp(`2027-01-${time}`));
    pending.push(sampleFollowUp('2027-01-08T10:00', { assignedUserId: 'rahul' }));
    const days = stripDays(calendarAt(WEDNESDAY, { closedDays: [0], closedDates: ['2027-01-26'] }, pending));
    expect([days.length, days[0].day, days.at(-1).day]).toEqual([28, '2027-01-06', '2027-02-02']);
    expect(days.slice(0, 4).map(({ planned }) => planned)).toEqual([0, 2, 1, 0]);
    expect(days.filter(({ isClosed }) => isClosed).map(({ day }) => day.slice(8))).toEqual(['10', '17', '24', '26', '31']);
  });

  test.each([
    ['2027-01-06T18:25', {}, '2027-01-06'],
    ['2027-01-06T18:26', {}, '2027-01-07'],
    [WEDNESDAY, { closedDates: ['2027-01-06'] }, '2027-01-07'],
  ])('S2: at %s with %j the strip starts on %s', (now, hours, first) => expect(stripDays(calendarAt(now, hours))[0].day).toBe(first));

  test('S2: an hour gives its first free quarter-hour, and only hours that have one left are offered', () => {
    const calendar = calendarAt('2027-01-06T15:30', { closesAt: '18:30' }, [sampleFollowUp('2027-01-06T18:00')]);
    expect(hoursLeftOn(calendar.now, calendar)).toEqual([16, 17, 18]);
    const atHour = hour => shown(resolveDueTime(call({ kind: 'day', day: '2027-01-06', hour }), calendar).at);
    expect([18, 17, 11, undefined].map(atHour)).toEqual(['Wed 6 18:15', 'Wed 6 17:00', 'Wed 6 16:00', 'Wed 6 16:00']);
  });

  test('S2: Pick never starts on a time that has passed, and Next month stays within that month', () => {
    const now = new Date(WEDNESDAY);
    expect(['2027-01-04T10:00', '2027-01-06T11:08'].map(at => shown(notInThePast(new Date(at), now)))).toEqual([
      'Wed 6 11:30',
      'Wed 6 11:08',
    ]);
    expect(dayNextMonth(new Date('2027-01-31T11:00'))).toBe('2027-02-28');
  });

  test('S9: opening time is within hours, and closing time is not', () => {
    expect(['09:59', '10:00', '18:59', '19:00'].map(time => isWithinHours(new Date(`2027-01-06T${time}`), HOURS))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('S10: closed dates count as closed days, also more than a week of them', () => {
    const closedDates = Array.from({ length: 10 }, (_, index) => format(new Date(2027, 0, 7 + index), 'yyyy-MM-dd'));
    const { at, closedDay } = resolveDueTime(
      call({ kind: 'day', day: '2027-01-07' }),
      calendarAt(WEDNESDAY, { closedDays: [0], closedDates })
    );
    expect([shown(at), shown(closedDay)]).toEqual(['Mon 18 10:00', 'Thu 7 00:00']);
  });

  test('S10: only a day that was open before is newly closed', () => {
    const [saturday, sunday, monday] = ['09', '10', '11'].map(day => sampleFollowUp(`2027-01-${day}T10:00`));
    const now = { closedDays: [0], closedDates: ['2027-01-09'] };
    expect(onNewlyClosedDays([saturday, sunday, monday], { closedDays: [0], closedDates: [] }, now)).toEqual([saturday]);
  });

  test('S2: In 1 hour is to the minute, and leaves a closed day', () => {
    expect(shown(resolveDueTime(call({ kind: 'hour' }), calendarAt(WEDNESDAY)).at)).toBe('Wed 6 12:07');
    expect(shown(resolveDueTime(call({ kind: 'hour' }), calendarAt(WEDNESDAY, { closedDays: [3] })).at)).toBe('Thu 7 10:00');
  });

  test.each([
    ['no_answer', 0, 'call', 'Thu 7 10:00'],
    ['no_answer', 1, 'call', 'Thu 7 10:00'],
    ['no_answer', 2, 'message', 'Thu 7 10:00'],
    ['interested', 5, 'call', 'Fri 8 10:00'],
    ['will_visit', 0, 'visit', 'Fri 8 10:00'],
    ['needs_time', 0, 'call', 'Wed 13 10:00'],
    [null, 5, 'call', 'Thu 7 10:00'],
  ])('C2: %s after %i unanswered proposes a %s on %s', (result, run, channel, time) => {
    const plan = planAfter(result, run);
    expect([plan.channel, shown(resolveDueTime(plan, calendarAt(WEDNESDAY)).at)]).toEqual([channel, time]);
  });

  test.each([
    ['a call past the end comes forward', planAfter('needs_time', 0), '2027-01-11', [], 'Mon 11 10:00', true],
    ['to the last open day', planAfter('needs_time', 0), '2027-01-10', [0, 6], 'Fri 8 10:00', true],
    ['the last valid day is not past it', planAfter('needs_time', 0), '2027-01-13', [], 'Wed 13 10:00', undefined],
    ['a closed day can push it past', PLAN_AFTER_SHARING, '2027-01-08', [5], 'Thu 7 10:00', true],
    ['never to today', planAfter('needs_time', 0), '2027-01-06', [], 'Wed 13 10:00', undefined],
    ['not when every valid day is closed', planAfter('needs_time', 0), '2027-01-07', [4], 'Wed 13 10:00', undefined],
    ['a visit stays', planAfter('will_visit', 0), '2027-01-07', [], 'Fri 8 10:00', undefined],
    ['a day that the user chose stays', inDays(7), '2027-01-08', [], 'Wed 13 10:00', undefined],
  ])('C2, N2: %s', (_, plan, validUntil, closedDays, time, broughtForward) => {
    const dueTime = resolveDueTime(plan, calendarAt(WEDNESDAY, { closedDays }), validUntil);
    expect([shown(dueTime.at), dueTime.broughtForward]).toEqual([time, broughtForward]);
  });

  test('L6: a bulk move starts 20 minutes ahead, keeps the order, and uses each assignee’s own calendar', () => {
    const moving = [
      sampleFollowUp('2027-01-02T10:00'),
      sampleFollowUp('2027-01-03T10:00', { assignedUserId: 'rahul' }),
      sampleFollowUp('2027-01-04T10:00'),
    ];
    const now = new Date('2027-01-06T11:11');
    const moves = movesTo(now, moving, [...moving, sampleFollowUp('2027-01-06T12:00')], { now, hours: HOURS });
    expect(moves.map(({ followUp, dueAt }) => [moving.indexOf(followUp), shown(dueAt)])).toEqual([
      [0, 'Wed 6 11:45'],
      [2, 'Wed 6 12:15'],
      [1, 'Wed 6 11:45'],
    ]);
    expect(movesTo(now, moving, moving, { now: new Date('2027-01-06T19:01'), hours: HOURS })).toEqual([]);
  });

  test('S3: on any day of the year, a chip gives a quarter-hour in opening hours on the first open day', () => {
    const moments = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
    const property = fc.property(moments, fc.constantFrom(1, 2, 3, 7), fc.subarray([0, 1, 2, 3, 4, 5]), (now, days, closedDays) => {
      const wanted = new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, 10);
      while (closedDays.includes(wanted.getDay())) wanted.setDate(wanted.getDate() + 1);
      expect(resolveDueTime(inDays(days), calendarAt(now, { closedDays })).at).toEqual(wanted);
    });
    fc.assert(property, { seed: 2, numRuns: 1500 });
  });
});

test.each(['ordered', 'not_interested'])('C2: %s proposes nothing', result => expect(planAfter(result, 0)).toBeNull());

test.each([
  ['America/New_York', '2027-03-13T23:30', 'Sun 14 10:00'],
  ['America/New_York', '2027-11-06T00:30', 'Sun 7 10:00'],
  ['America/Nuuk', '2027-03-26T23:30', 'Sat 27 10:00'],
])('S3: in %s, Tomorrow from %s is %s across the clock change', (zone, now, time) => {
  setPhoneZone(zone);
  expect(shown(resolveDueTime(inDays(1), calendarAt(now)).at)).toBe(time);
});

test('L6: more follow-ups than slots are spread evenly', () => {
  const moving = Array.from({ length: 80 }, () => sampleFollowUp('2027-01-02T10:00'));
  const moves = movesTo(new Date('2027-01-07T00:00'), moving, moving, { now: new Date(WEDNESDAY), hours: HOURS });
  const loads = [...new Set(moves.map(({ dueAt }) => dueAt))].map(time => moves.filter(({ dueAt }) => dueAt === time).length);
  expect(loads).toEqual([...Array(8).fill(3), ...Array(28).fill(2)]);
});

test('S2: In 1 hour is 60 minutes on, in the hour that repeats when the clocks go back', () => {
  setPhoneZone('America/New_York');
  expect(resolveDueTime(call({ kind: 'hour' }), calendarAt('2027-11-07T05:30:20Z')).at.toISOString()).toBe('2027-11-07T06:30:00.000Z');
});
