import { call, callsFrom, CUSTOMERS, local, priyaHas } from '../../tests/reminders/sampleWork';
import { TestClock } from '../../tests/reminders/TestClock';
import { localRecordsOf, TestPhone } from '../../tests/reminders/TestPhone';
import { setPhoneZone } from '../../tests/support/phoneZone';
import { setTwelveHourClock } from '../../utils/displayFormats';

let clock, phone;

async function openAt(platform, time: number, ...followUps) {
  clock = new TestClock(time);
  phone = new TestPhone(platform, clock);
  phone.localRecords = priyaHas(...followUps);
  await phone.open();
}

async function alertsUntil(time: number) {
  await clock.advanceTo(time);
  return phone.takeAlerts().map(({ time, by, title }) => [time, by, title]);
}

const cards = () => phone.app.state.getState().cards;
const AT_TEN = 'Call Anita Rao at 10:00';

beforeEach(() => setPhoneZone('Asia/Kolkata'));
afterEach(() => setTwelveHourClock(false));

describe.each(['ios', 'android'])('on %s', platform => {
  test('R3 fires 15 minutes before with the app closed, and never again after restarts, syncs and a new sign-in', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    phone.kill();
    expect(await alertsUntil(local('09:46'))).toEqual([[local('09:45'), 'system', AT_TEN]]);
    phone.system.tray.clear();
    for (const localRecords of [phone.localRecords, phone.localRecords, null, priyaHas(call('a', local('10:00')))]) {
      await phone.restart();
      await phone.learn(localRecords);
    }
    expect(await alertsUntil(local('17:59'))).toEqual([]);
  });

  test('R3 a 17:00 call moved to 13:00 at 12:50 fires at once, and not at 16:45', async () => {
    await openAt(platform, local('12:50'), call('a', local('17:00')));
    await phone.learn(priyaHas(call('a', local('13:00'))));
    expect(await alertsUntil(local('17:59'))).toEqual([[local('12:50'), 'card', 'Call Anita Rao at 13:00']]);
  });

  test('R3 reminded at 09:45 and moved to 15:00, it leaves the tray and fires again at 14:45', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    expect(await alertsUntil(local('09:50'))).toEqual([[local('09:45'), 'card', AT_TEN]]);
    await phone.learn(priyaHas(call('a', local('15:00'))));
    expect([cards(), phone.system.tray.size]).toEqual([[], 0]);
    phone.kill();
    expect(await alertsUntil(local('17:59'))).toEqual([[local('14:45'), 'system', 'Call Anita Rao at 15:00']]);
  });

  test('R4 and R7 say who, how, when and why', async () => {
    const overdue = CUSTOMERS.map(({ id }, index) => call(id, local(`1${index}:00`, -1), { customerId: id }));
    const visit = call('visit', local('10:30'), { channel: 'visit', purpose: 'Confirm kitchen shade' });
    await openAt(platform, local('08:00'), ...overdue, visit, call('message', local('11:00'), { channel: 'message' }));
    phone.kill();
    await clock.advanceTo(local('09:00', 30));
    const said = phone.takeAlerts().map(({ title, text }) => `${title} | ${text}`);
    expect(said).toEqual([
      '4 follow-ups are overdue | Anita Rao, Vikram Shah, Lata Iyer and others. 2 more are due today.',
      'Visit with Anita Rao at 10:30 | Confirm kitchen shade',
      'Message Anita Rao at 11:00 | Follow-up reminder',
      '2 of today’s follow-ups are late | Anita Rao. The showroom closes at 19:00.',
      ...Array(5).fill('6 follow-ups are overdue | Anita Rao, Vikram Shah, Lata Iyer and others.'),
      '6 follow-ups are overdue | Anita Rao, Vikram Shah, Lata Iyer and others. Open the app to keep your reminders coming.',
    ]);
  });

  test.each(['granted', 'denied'])(
    'R4 flying west does not bring the same morning twice (landing with permission %s)',
    async permission => {
      await openAt(platform, local('08:00'), call('a', local('10:00', -1)));
      phone.kill();
      expect(await alertsUntil(local('09:30'))).toHaveLength(1);
      setPhoneZone('Europe/London');
      phone.system.tray.clear();
      phone.system.permission = permission;
      await phone.open();
      phone.system.permission = 'granted';
      await phone.restart();
      phone.kill();
      expect(await alertsUntil(local('12:00', 1))).toEqual([[Date.parse('2027-01-07T09:00:00Z'), 'system', '1 follow-up is overdue']]);
    }
  );

  test.each([{ status: 'done' }, { status: 'cancelled' }, { assignedUserId: 'rahul' }])(
    'R5 %j withdraws the reminder, waiting or shown, and leaves it out of tomorrow’s count',
    async change => {
      const work = fields => priyaHas(call('shown', local('14:10'), fields), call('waiting', local('15:00'), fields));
      await openAt(platform, local('14:00'), ...work({}).followUps.all);
      expect([phone.takeAlerts().length, phone.system.tray.size]).toEqual([1, 1]);
      await phone.learn(work(change));
      expect([cards(), phone.system.tray.size]).toEqual([[], 0]);
      phone.kill();
      expect(await alertsUntil(local('12:00', 9))).toEqual([]);
    }
  );

  test('R5 signing out withdraws everything, and the next user is reminded of what is now theirs', async () => {
    await openAt(platform, local('09:50'), call('a', local('10:00')), call('b', local('15:00')));
    await phone.learn(null);
    expect([cards(), phone.system.tray.size, phone.system.scheduled.size]).toEqual([[], 0, 0]);
    await phone.learn(localRecordsOf('rahul', [call('a', local('10:00'), { assignedUserId: 'rahul' })], CUSTOMERS));
    expect(cards()).toMatchObject([{ title: AT_TEN }]);
  });

  test('R2 leaves everything waiting while the records load, and makes no call after a sync that changes nothing', async () => {
    await openAt(platform, local('09:50'), call('shown', local('10:00')), ...callsFrom(local('12:00'), 100));
    const [changes, stored] = [phone.system.changes, new Map(phone.stored)];
    await phone.learn(undefined);
    await phone.learn(priyaHas(call('shown', local('10:00')), ...callsFrom(local('12:00'), 100)));
    await clock.advanceTo(local('10:30'));
    expect([phone.system.changes, phone.system.scheduled.size, phone.stored]).toEqual([changes, 60, stored]);
  });

  test('R6 of 100, the soonest fire, then a notice; opening the app tops them up', async () => {
    await openAt(platform, local('09:10'), ...callsFrom(local('10:00'), 100));
    phone.kill();
    const alerts = await alertsUntil(local('22:20'));
    expect(alerts.filter(([, , title]) => title.startsWith('Call'))).toHaveLength(50);
    expect(alerts.at(-1)).toEqual([local('22:15'), 'system', 'More follow-ups are coming up']);
    await phone.open();
    expect(phone.system.tray.has('overflow')).toBe(false);
    phone.kill();
    expect((await alertsUntil(local('12:00', 1))).filter(([, , title]) => title.startsWith('Call'))).toHaveLength(50);
    expect(phone.system.mostScheduled).toBe(60);
  });

  test('R8 with the permission withdrawn while closed, the reminder shows in the app, once', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    phone.kill();
    phone.system.permission = 'denied';
    await clock.advanceTo(local('09:50'));
    await phone.open();
    await phone.restart();
    phone.system.permission = 'granted';
    await phone.restart();
    expect(await alertsUntil(local('17:59'))).toEqual([[local('09:50'), 'card', AT_TEN]]);
  });

  test('R8 the switch outlasts a restart, stops the system’s reminders and keeps those in the app', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    await phone.app.prefer({ isSwitchedOn: false });
    await phone.restart();
    expect(await alertsUntil(local('09:50'))).toEqual([[local('09:45'), 'card', AT_TEN]]);
    expect([phone.system.scheduled.size, phone.system.deliveries]).toEqual([0, []]);
  });

  test('R8 an in-app reminder is not used up by a background run', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    await phone.app.prefer({ isSwitchedOn: false });
    await phone.leave();
    await clock.advanceTo(local('09:50'));
    await phone.learn(phone.localRecords);
    await clock.advanceTo(local('09:55'));
    await phone.restart();
    expect(await alertsUntil(local('17:59'))).toEqual([[local('09:55'), 'card', AT_TEN]]);
  });

  test('R9 closing the card takes the quiet copy out of the tray', async () => {
    await openAt(platform, local('09:50'), call('a', local('10:00')));
    expect(phone.system.deliveries).toMatchObject([{ id: 'a', isBanner: false }]);
    phone.app.dismiss(cards());
    expect(await alertsUntil(local('17:59'))).toHaveLength(1);
    expect([cards(), phone.system.tray.size]).toEqual([[], 0]);
  });

  test('R10 knows the next reminder, and a test fires with the phone locked', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    expect(await phone.app.sendTest()).toBe('notification');
    await phone.leave();
    expect(phone.app.state.getState().nextAt).toBe(local('09:45'));
    expect(await alertsUntil(local('09:40'))).toEqual([[local('09:30:05'), 'system', 'Test reminder']]);
  });

  test('R10 with permission refused, the test says that reminders show only in the app', async () => {
    await openAt(platform, local('09:30'));
    phone.system.permission = 'denied';
    expect(await phone.app.sendTest()).toBe('inApp');
    await clock.advanceTo(local('09:31'));
    expect(cards()).toMatchObject([{ text: expect.stringMatching(/^Notifications are off/) }]);
  });

  test('R10 a test that the system would not take is reported', async () => {
    await openAt(platform, local('09:30'));
    jest.spyOn(phone.system.library, 'scheduleNotificationAsync').mockRejectedValue(new Error('Failed to schedule'));
    expect(await phone.app.sendTest()).toBe('failed');
  });

  test('R4 with notifications refused, the morning’s card shows at the first opening after 09:00, and at no later one', async () => {
    await openAt(platform, local('08:00'), call('a', local('10:00', -1)));
    phone.system.permission = 'denied';
    await phone.restart();
    phone.kill();
    await clock.advanceTo(local('10:00'));
    await phone.learn(phone.localRecords);
    for (const time of [local('11:20'), local('15:00'), local('08:30', 1), local('09:40', 1)]) {
      await clock.advanceTo(time);
      await phone.open();
      phone.kill();
    }
    const card = ['card', '1 follow-up is overdue'];
    expect(await alertsUntil(local('12:00', 1))).toEqual([local('11:20'), local('09:40', 1)].map(time => [time, ...card]));
  });

  test('R4 with notifications allowed, opening after 09:00 brings no second one', async () => {
    await openAt(platform, local('08:00'), call('a', local('10:00', -1)));
    phone.kill();
    await clock.advanceTo(local('10:00'));
    await phone.open();
    await phone.app.prefer({ isSwitchedOn: false });
    expect(await alertsUntil(local('12:00'))).toEqual([[local('09:00'), 'system', '1 follow-up is overdue']]);
  });

  test('R7 a card that is showing follows its record and its count, and does not alert again', async () => {
    const overdue = [call('old', local('10:00', -1)), call('older', local('10:00', -2), { customerId: 'vikram' })];
    await openAt(platform, local('08:58'), ...overdue, call('a', local('09:10')));
    expect(await alertsUntil(local('09:01'))).toHaveLength(2);
    await phone.learn(priyaHas(overdue[0], call('a', local('09:10'), { channel: 'message', purpose: 'Do not call' })));
    expect(cards()).toMatchObject([
      { title: 'Message Anita Rao at 09:10', text: 'Do not call', contact: 'message' },
      { title: '1 follow-up is overdue', text: 'Anita Rao. 1 more is due today.' },
    ]);
    expect(await alertsUntil(local('09:05'))).toEqual([]);
  });

  test('R12 a missed ring is followed by one more before closing, which leaves the tray once the call is made', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    phone.kill();
    expect((await alertsUntil(local('18:30'))).at(-1)).toEqual([local('18:00'), 'system', '1 of today’s follow-ups is late']);
    await phone.open();
    expect(phone.system.tray.size).toBe(2);
    await phone.learn(priyaHas(call('a', local('10:00'), { status: 'done' })));
    expect([phone.system.tray.size, await alertsUntil(local('20:00', 1))]).toEqual([0, []]);
  });

  test('R12 its switch outlasts a restart and leaves the other reminders alone', async () => {
    await openAt(platform, local('09:30'), call('a', local('10:00')));
    await phone.app.prefer({ isClosingOn: false });
    await phone.restart();
    phone.kill();
    expect((await alertsUntil(local('10:00', 1))).map(([time]) => time)).toEqual([local('09:45'), local('09:00', 1)]);
  });

  test.each([
    ['18:40', ['2 of today’s follow-ups are late']],
    ['19:00', []],
  ])('R12 with notifications off, it waits for the app to be opened until closing time (opened at %s)', async (time, titles) => {
    await openAt(platform, local('12:00'), call('a', local('10:00')), call('b', local('18:30')));
    await phone.app.prefer({ isSwitchedOn: false });
    phone.kill();
    await clock.advanceTo(local(time));
    await phone.open();
    expect(cards().map(({ title }) => title)).toEqual(titles);
  });

  test('S9 reminders that already wait take the phone’s 12-hour setting', async () => {
    await openAt(platform, local('12:00'), call('a', local('17:15')));
    setTwelveHourClock(true);
    await phone.restart();
    phone.kill();
    await clock.advanceTo(local('19:00'));
    expect(phone.takeAlerts()).toMatchObject([
      { title: 'Call Anita Rao at 5:15 pm' },
      { text: expect.stringMatching(/closes at 7(:00)? pm\.$/) },
    ]);
  });

  test('a refused call is reported, holds up no other reminder, and is tried again', async () => {
    await openAt(platform, local('09:30'));
    jest.spyOn(phone.system.library, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('Failed to schedule'));
    await phone.learn(priyaHas(call('a', local('10:00')), call('b', local('11:00'))));
    expect([phone.app.state.getState().hasFailed, phone.system.scheduled.has('b')]).toEqual([true, true]);
    expect(await alertsUntil(local('09:50'))).toEqual([[local('09:45'), 'card', AT_TEN]]);
    expect(phone.app.state.getState().hasFailed).toBe(false);
  });

  test('a full disk neither stops nor repeats a reminder', async () => {
    const quiet = jest.spyOn(console, 'log').mockImplementation();
    await openAt(platform, local('09:50'));
    phone.isStorageFull = true;
    await phone.learn(priyaHas(call('a', local('10:00'))));
    await phone.restart();
    expect(await alertsUntil(local('10:05'))).toEqual([[local('09:50'), 'card', AT_TEN]]);
    quiet.mockRestore();
  });

  test('damaged stored values do not stop the reminders', async () => {
    const quiet = jest.spyOn(console, 'log').mockImplementation();
    await openAt(platform, local('09:30'));
    await phone.app.prefer({ wasAsked: true });
    expect(phone.stored.size).toBe(2);
    for (const [key, text] of phone.stored) phone.stored.set(key, text.slice(0, -3));
    await phone.restart();
    await phone.learn(priyaHas(call('a', local('10:00'))));
    phone.kill();
    expect(await alertsUntil(local('10:05'))).toEqual([[local('09:45'), 'system', AT_TEN]]);
    quiet.mockRestore();
  });
});

describe('Android’s faults', () => {
  test('alarms lost to a force-stop are set again at launch, and one that was missed fires then', async () => {
    await openAt('android', local('09:30'), call('a', local('10:00')), call('b', local('11:00')));
    phone.forceStop();
    expect(await alertsUntil(local('09:55'))).toEqual([]);
    await phone.open();
    phone.kill();
    expect(await alertsUntil(local('17:59'))).toEqual([
      [local('09:55'), 'card', AT_TEN],
      [local('10:45'), 'system', 'Call Anita Rao at 11:00'],
    ]);
  });

  test('the open app does not wait for an inexact alarm', async () => {
    await openAt('android', local('09:30'));
    phone.system.lateness = () => 40 * 60_000;
    await phone.learn(priyaHas(call('a', local('10:00'))));
    expect(await alertsUntil(local('17:59'))).toEqual([[local('09:45:10'), 'card', AT_TEN]]);
  });
});

test('R7 a long name leaves room for the time, and no character is cut in half', async () => {
  await openAt('ios', local('09:50'));
  await phone.learn(localRecordsOf('priya', [call('a', local('10:00'))], [{ id: 'anita', name: '🏠'.repeat(100) }]));
  expect(cards()[0].title).toBe(`Call ${'🏠'.repeat(31)}… at 10:00`);
});
