// R1: one contract, for the in-memory channel and for the phone's on each platform.
import { FakeNotificationSystem } from '../../tests/reminders/FakeNotificationSystem';
import { flushPromises, TestClock } from '../../tests/reminders/TestClock';
import { MemoryReminderChannel } from './MemoryReminderChannel';
import { PhoneReminderChannel } from './PhoneReminderChannel';

const START = Date.parse('2027-01-06T04:00:00.400Z');
const SOON = Date.parse('2027-01-06T05:00:00Z');
const DAY = 86_400_000;
const body = {
  kind: 'followUp',
  contact: 'call',
  occasion: 'priya/a/1',
  title: 'Call Anita Rao at 10:45',
  text: 'Confirm “kitchen” <shade>',
};

function inMemory(clock) {
  const device = { permission: 'granted', promptAnswer: 'granted' };
  const taps = new Map();
  const channel = new MemoryReminderChannel(clock, {
    permission: () => (device.permission === 'undetermined' ? 'askable' : device.permission),
    requestPermission: async () => void (device.permission = device.promptAnswer),
    show: ({ id }, onTap) => (taps.set(id, onTap), () => taps.delete(id)),
  });
  return { channel, device, tap: id => taps.get(id)() };
}

const onPhone = platform => clock => {
  const device = new FakeNotificationSystem(platform, clock);
  return { channel: new PhoneReminderChannel(device.library, platform, clock.now), device, tap: id => device.press(id) };
};

describe.each([
  ['in memory', inMemory],
  ['on iOS', onPhone('ios')],
  ['on Android', onPhone('android')],
])('R1 the channel %s', (_, create) => {
  let clock, channel, device, tap, fired;
  beforeEach(() => {
    clock = new TestClock(START);
    ({ channel, device, tap } = create(clock));
    fired = [];
    channel.onFire(reminder => fired.push([reminder.id, clock.now()]));
  });

  test.each([SOON, SOON + 40 * DAY])('holds a reminder until its time, then fires it once (%i)', async at => {
    await channel.schedule('a', at, body);
    await clock.advanceTo(at - 1);
    expect([fired, await channel.waiting(), await channel.inTray()]).toEqual([[], [{ id: 'a', at, ...body }], []]);
    await clock.advanceBy(DAY);
    expect([fired, await channel.waiting(), await channel.inTray()]).toEqual([[['a', at]], [], [{ id: 'a', at, ...body }]]);
  });

  test.each([-DAY, -1, 0])('fires at once for a time %i ms away, in place of one that waits', async offset => {
    await channel.schedule('a', SOON, body);
    await channel.schedule('a', START + offset, body);
    await clock.advanceBy(DAY);
    expect(fired).toEqual([['a', START]]);
  });

  test('fires for a time within the current second', async () => {
    await channel.schedule('a', START + 300, body);
    await clock.advanceBy(300);
    expect(fired).toHaveLength(1);
  });

  test('replaces a reminder with the same id', async () => {
    await channel.schedule('a', SOON, body);
    await channel.schedule('a', SOON + 60_000, body);
    await clock.advanceBy(DAY);
    expect(fired).toEqual([['a', SOON + 60_000]]);
  });

  test('cancels one that waits, one in the tray and one that it never had, and leaves the rest', async () => {
    await Promise.all([
      channel.schedule('waiting', SOON, body),
      channel.schedule('shown', START, body),
      channel.schedule('kept', SOON, body),
    ]);
    await flushPromises();
    await Promise.all(['waiting', 'shown', 'unknown'].map(id => channel.cancel(id)));
    await clock.advanceBy(DAY);
    expect((await channel.inTray()).map(({ id }) => id)).toEqual(['kept']);
    expect(fired.map(([id]) => id)).toEqual(['shown', 'kept']);
  });

  test.each(['granted', 'denied'])('can ask for permission, and reports the answer: %s', async answer => {
    Object.assign(device, { permission: 'undetermined', promptAnswer: answer });
    expect(await channel.permission()).toBe('askable');
    await channel.requestPermission();
    expect(await channel.permission()).toBe(answer);
  });

  test('shows nothing once the permission is withdrawn', async () => {
    await channel.schedule('a', SOON, body);
    device.permission = 'denied';
    await clock.advanceBy(DAY);
    expect([await channel.permission(), await channel.inTray()]).toEqual(['denied', []]);
  });

  test('reports a tap, until told to stop', async () => {
    const responses = [];
    const stop = channel.onResponse(response => responses.push(response));
    await Promise.all([channel.schedule('a', START, body), channel.schedule('b', START, body)]);
    await flushPromises();
    tap('a');
    stop();
    tap('b');
    expect(responses).toEqual([{ action: 'open', reminder: { id: 'a', at: START, ...body } }]);
  });
});

describe('what only a phone does', () => {
  test.each([
    ['ios', 'provisional', 'granted'],
    ['android', 'switchedOff', 'denied'],
  ])('on %s, the permission "%s" counts as %s', async (platform, permission, expected) => {
    const { channel, device } = onPhone(platform)(new TestClock(START));
    device.permission = permission;
    expect(await channel.permission()).toBe(expected);
  });

  test('a blocked Android channel counts as denied', async () => {
    const { channel, device } = onPhone('android')(new TestClock(START));
    await channel.schedule('a', SOON, body);
    device.blockChannels();
    expect(await channel.permission()).toBe('denied');
  });

  test.each(['ios', 'android'])('on %s a reminder vibrates, also where an earlier release left its still channel', async platform => {
    const clock = new TestClock(START);
    const { channel, device } = onPhone(platform)(clock);
    device.channels.set('reminders', { importance: device.library.AndroidImportance.HIGH });
    await channel.schedule('a', SOON, body);
    await clock.advanceTo(SOON);
    expect(device.deliveries).toMatchObject([{ vibrates: true }]);
    expect(device.channels.size).toBe(1);
  });

  test('someone who blocked the earlier release’s channel stays undisturbed', async () => {
    const { channel, device } = onPhone('android')(new TestClock(START));
    device.channels.set('reminders', { importance: device.library.AndroidImportance.NONE });
    expect(await channel.permission()).toBe('denied');
  });

  test('a failure to register the buttons is not remembered', async () => {
    const { channel, device } = onPhone('ios')(new TestClock(START));
    jest.spyOn(device.library, 'setNotificationCategoryAsync').mockRejectedValueOnce(new Error('Busy'));
    await expect(channel.schedule('a', SOON, body)).rejects.toThrow('Busy');
    await channel.schedule('a', SOON, body);
    expect(await channel.waiting()).toHaveLength(1);
  });

  test('R7 a message’s reminder has Message in place of Call', async () => {
    const { channel, device } = onPhone('android')(new TestClock(START));
    const actions = [];
    channel.onResponse(({ action }) => actions.push(action));
    await channel.schedule('a', START, { ...body, contact: 'message' });
    await flushPromises();
    expect(() => device.press('a', 'Call')).toThrow('no button');
    device.press('a', 'Message');
    expect(actions).toEqual(['message']);
  });

  test('a notification that is not a reminder is left out', async () => {
    const { channel, device } = onPhone('android')(new TestClock(START));
    device.tray.set('summary', { request: { identifier: 'summary', content: { title: null, body: null } } });
    expect(await channel.inTray()).toEqual([]);
  });

  test.each(['ios', 'android'])('R7 on %s, the button that starts the app is heard once', async platform => {
    const clock = new TestClock(START);
    const { channel, device } = onPhone(platform)(clock);
    await channel.schedule('a', SOON, body);
    device.kill();
    await clock.advanceTo(SOON);
    device.press('a', 'In 1 hour');
    const actions = [];
    const stop = channel.onResponse(({ action }) => actions.push(action));
    await flushPromises();
    stop();
    channel.onResponse(({ action }) => actions.push(action));
    await flushPromises();
    expect(actions).toEqual(['inOneHour']);
  });
});
