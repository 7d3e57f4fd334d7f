import { HOUR, withApi } from '../api/harness';
import { hire, uniqueEmail } from '../support/openShop';
import { seededRandom } from '../support/seededRandom';
import { daysAfter, expectedDashboard, expectedReport, midnightOf } from './independentCount';
import { SalesSimulation } from './SalesSimulation';

const api = withApi();
const SEEDS = Array.from({ length: Number(process.env.FIGURE_SEEDS ?? 2) }, (_, index) => index + 1);
const [FIRST_DAY, LAST_DAY] = ['2027-01-01', '2027-04-03'];
const MONTHS = [
  { from: '2027-01-01', to: '2027-01-31' },
  { from: '2027-02-01', to: '2027-02-28' },
  { from: '2027-03-01', to: '2027-03-31' },
];

const WORK = [
  ...['addCustomer', 'addProject', 'schedule', 'schedule', 'schedule', 'complete', 'complete', 'complete', 'completeAndUndo', 'cancel'],
  ...['logContact', 'quote', 'quote', 'share', 'share', 'share', 'decide', 'decide', 'renewAndAccept'],
];
/** None of these may change a closed month. */
const REARRANGING = ['move', 'move', 'move', 'move', 'reassignFollowUp', 'reassign', 'reassign', 'handOver', 'revise', 'revise'];

const get = (person, path, query) => person.call('GET', `${path}?${new URLSearchParams(query)}`);

async function expectEveryFigure({ recordedWork, owner, salespeople }, today) {
  const everyone = [owner, ...salespeople];
  const views = [[owner], ...everyone.map(person => [owner, person]), ...salespeople.map(person => [person, person])];
  for (const [viewer, person] of views) {
    const whose = viewer === owner && person ? { userId: person.id } : {};
    for (const range of [...MONTHS, { from: today, to: today }, { from: '2026-06-01', to: '2028-01-01' }]) {
      const { valueByStaff, followUpsByStaff, ...totals } = await get(viewer, '/reports', { ...range, ...whose });
      const { accepted: _accepted, ...expected } = expectedReport(recordedWork, { ...range, today, person });
      expect(totals).toEqual(expected);
      const people = person ? [person] : everyone;
      expect([valueByStaff.length, followUpsByStaff.length]).toEqual([people.length, people.length]);
      for (const each of people) {
        const { accepted, followUps, lostReasons } = expectedReport(recordedWork, { ...range, today, person: each });
        expect(valueByStaff).toContainEqual({ userId: each.id, name: each.name, ...accepted });
        expect(followUpsByStaff).toContainEqual({ userId: each.id, name: each.name, ...followUps, lostReasons });
      }
    }
    const dashboard = await get(viewer, '/dashboard', whose);
    const months = dashboard.acceptedByMonth.map(({ month }) => month);
    expect(dashboard).toMatchObject(expectedDashboard(recordedWork, { today, person, months }));
  }
}

async function closedMonthFigures(owner, month) {
  const { followUpsByStaff, quotationsByStatus, valueByStaff, conversion, newInquiries } = await get(owner, '/reports', month);
  return {
    // Work that is done late still raises the completion, but nothing changes the rest.
    completion: followUpsByStaff.map(({ completionPercent }) => completionPercent),
    fixed: {
      due: followUpsByStaff.map(({ due }) => due),
      quotations: Object.values(quotationsByStatus).reduce((total, { count }) => total + count, 0),
      shared: conversion.shared,
      valueByStaff,
      newInquiries,
    },
  };
}

test.each(SEEDS)('three months of work agree with an independent count, and closed months stay put (seed %i)', async seed => {
  api.setTime(new Date(midnightOf(FIRST_DAY)).toISOString());
  const { owner, priya, rahul } = await api.openShop();
  const salespeople = [priya, rahul, await hire(owner, 'Kiran Das', uniqueEmail('kiran'))];
  const random = seededRandom(seed);
  const shop = new SalesSimulation(api, random, { owner, salespeople, tile: await owner.addProduct() });
  const atClosing = new Map();

  for (let today = FIRST_DAY; today <= LAST_DAY; today = daysAfter(today, 1)) {
    // Some days start before 05:30, when UTC is still on the day before.
    api.setTime(new Date(midnightOf(today) + random.below(15) * HOUR).toISOString());
    await shop.sync();
    for (let turn = 0; turn < 8; turn++) await shop.play(random.pick(WORK));

    // Offline work arrives within two days.
    const closed = MONTHS.filter(({ to }) => daysAfter(to, 2) <= today);
    const readClosed = () => Promise.all(closed.map(month => closedMonthFigures(owner, month)));
    const before = await readClosed();
    for (let turn = 0; turn < 3; turn++) await shop.play(random.pick(REARRANGING));
    expect(await readClosed()).toEqual(before);
    closed.forEach((month, index) => {
      if (!atClosing.has(month)) atClosing.set(month, before[index].fixed);
      expect(before[index].fixed).toEqual(atClosing.get(month));
    });

    if (today.endsWith('-20') || today === LAST_DAY) {
      await shop.sync(() => true);
      await expectEveryFigure(shop, today);
    }
  }

  expect(atClosing.size).toBe(MONTHS.length);
  const seldomPlayed = [...WORK, ...REARRANGING, 'lateSync'].filter(name => !(shop.played[name] >= 3));
  expect(seldomPlayed).toEqual([]);
});
