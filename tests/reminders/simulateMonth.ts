// One seeded month in the life of a phone that two salespeople share.
import { setPhoneZone } from '../support/phoneZone';
import { seededRandom } from '../support/seededRandom';
import { judge, type Hours, type Period, type Task } from './oracle';
import { TestClock } from './TestClock';
import { localRecordsOf, TestPhone } from './TestPhone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const USERS = ['priya', 'rahul'];
const CUSTOMERS = Array.from({ length: 40 }, (_, index) => ({ id: `customer-${index}`, name: `Customer ${index}` }));
const ZONES = ['Asia/Kolkata', 'America/New_York', 'America/Vancouver', 'Europe/London', 'Pacific/Auckland', 'Australia/Lord_Howe'];
/** Each month takes in a change of the clocks in some of those zones. */
const STARTS = ['2027-03-08T00:00:00Z', '2027-10-12T00:00:00Z', '2027-09-20T00:00:00Z'];

export async function simulateMonth(seed: number) {
  const { below, pick } = seededRandom(seed);
  const clock = new TestClock(Date.parse(pick(STARTS)) + below(DAY));
  const end = clock.now() + 30 * DAY;
  const phone = new TestPhone(pick(['ios', 'android']), clock);
  const lateness = phone.system.platform === 'android' ? pick([0, 59 * MINUTE]) : 0;
  phone.system.lateness = () => below(lateness);

  const periods: Period[] = [];
  let zone = pick(ZONES);
  let userId: string | null = USERS[0];
  let isSwitchedOn = true;
  let isClosingOn = true;
  const someHours = (): Hours => ({
    closesAt: pick(['19:00', '19:00', '13:30', '21:15']),
    closedDays: pick([[], [0], [0, 2]]),
    closedDates: Array.from({ length: 3 }, () => new Date(clock.now() + below(10) * DAY).toISOString().slice(0, 10)),
  });
  let hours = someHours();
  let onServer: Task[] = [];
  let onDevice: Task[] = [];
  let made = 0;

  const begin = (change: Partial<Period>) => {
    periods.at(-1)?.alerts.push(...phone.takeAlerts());
    periods.push({ ...periods.at(-1), start: clock.now(), alerts: [], ...change });
  };
  /** The app runs, and so knows what is on the device now. */
  const run = (isAppOpen: boolean, act: () => Promise<unknown>) => {
    const canSystemFire = isSwitchedOn && phone.system.permission === 'granted';
    begin({ ranAt: clock.now(), zone, userId, tasks: onDevice, hours, isClosingOn, isAppOpen, canSystemFire, isInAppOnly: !canSystemFire });
    phone.localRecords = userId && localRecordsOf(userId, onDevice, CUSTOMERS, hours);
    return act();
  };
  const tell = (isAppOpen: boolean) => run(isAppOpen, () => phone.learn(phone.localRecords));
  const sync = (isAppOpen: boolean) => ((onDevice = onServer), tell(isAppOpen));

  const someTime = () => {
    const time = clock.now() + pick([below(30 * MINUTE), below(DAY), below(5 * DAY), below(20 * DAY), -below(2 * DAY)]);
    return new Date(below(4) ? Math.ceil(time / (15 * MINUTE)) * 15 * MINUTE : time).toISOString();
  };
  const newTask = (dueAt = someTime()): Task => {
    return {
      id: `task-${++made}`,
      customerId: pick(CUSTOMERS).id,
      assignedUserId: below(5) ? USERS[0] : USERS[1],
      status: 'pending',
      channel: 'call',
      dueAt,
    };
  };
  /** One edit of something on `seen`, to apply to any list. */
  const someEdit = (seen: Task[]): ((tasks: Task[]) => Task[]) => {
    const soon = seen.filter(task => Math.abs(Date.parse(task.dueAt) - clock.now()) < 2 * HOUR);
    const target = pick(soon.length && below(2) ? soon : seen);
    if (!target || below(4) === 0) {
      const crowdedAt = someTime();
      const added = below(40) ? [newTask()] : Array.from({ length: 75 }, () => newTask(below(2) ? crowdedAt : undefined));
      return tasks => [...tasks, ...added];
    }
    const statuses = ['done', 'done', 'cancelled', 'pending'].map(status => ({ status }));
    const change = pick([...statuses, { dueAt: someTime() }, { dueAt: someTime() }, { assignedUserId: pick(USERS) }]);
    return tasks => tasks.map(task => (task.id === target.id ? { ...task, ...change } : task));
  };
  const editElsewhere = () => (onServer = someEdit(onServer)(onServer));
  const editHere = () => {
    const edit = someEdit(onDevice);
    [onDevice, onServer] = [edit(onDevice), edit(onServer)];
    return tell(true);
  };
  const switchUser = () => ((userId = userId ? null : pick([USERS[0], ...USERS])), sync(true));
  const killApp = () => (begin({ isAppOpen: false }), phone.kill());

  const whileOpen = [
    ...Array(6).fill(editHere),
    ...Array(3).fill(() => (editElsewhere(), sync(true))),
    () => clock.advanceBy(below(8) ? below(2 * MINUTE) : below(20 * MINUTE)),
    () => phone.app.dismiss(phone.app.state.getState().cards),
    () => run(true, () => phone.restart()),
    () => below(3) || switchUser(),
    () => below(4) || ((hours = someHours()), tell(true)),
    async () => {
      if (isClosingOn && below(6)) return;
      isClosingOn = !isClosingOn;
      await run(true, () => phone.app.prefer({ isClosingOn }));
    },
    async () => {
      if (isSwitchedOn && below(5)) return;
      isSwitchedOn = !isSwitchedOn;
      await run(true, () => phone.app.prefer({ isSwitchedOn }));
    },
  ];
  const whileClosed = [
    ...Array(4).fill(editElsewhere),
    () => sync(false),
    () => phone.system.tray.clear(),
    killApp,
    () => below(3) || setPhoneZone((zone = pick(ZONES))),
    () => below(3) || (begin(phone.system.platform === 'android' ? { canSystemFire: false } : {}), phone.forceStop()),
    async () => {
      if (phone.system.permission === 'granted' && below(5)) return;
      begin({ canSystemFire: false });
      phone.system.permission = phone.system.permission === 'granted' ? 'denied' : 'granted';
      // A phone does not say when its permission changed. For a reminder due in this quarter-hour, the app has to guess if it showed.
      await clock.advanceBy(16 * MINUTE);
    },
  ];

  setPhoneZone(zone);
  onServer = onDevice = Array.from({ length: 100 + below(150) }, () => newTask(new Date(clock.now() + below(30 * DAY)).toISOString()));
  while (clock.now() < end) {
    await run(true, () => phone.open());
    if (!userId && below(2)) await switchUser();
    for (let acts = below(7); acts > 0; acts--) await clock.advanceBy(below(20_000)).then(pick(whileOpen));
    await clock.advanceBy(below(20_000));
    if (below(6)) await run(false, () => phone.leave());
    else killApp();
    for (let acts = below(3); acts >= 0; acts--) {
      await clock.advanceBy(below(70) ? pick([below(20 * MINUTE), below(2 * HOUR), below(12 * HOUR)]) : below(9 * DAY));
      await pick(whileClosed)();
    }
  }
  begin({});
  return { ...judge(periods, lateness), mostWaiting: phone.system.mostScheduled, followUps: made };
}
