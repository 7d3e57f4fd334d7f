// REMINDER_SEEDS=1000 runs more seeds; REMINDER_FIRST_SEED picks where they start.
import { simulateMonth } from './simulateMonth';

const alertsByKind = { followUp: 0, morning: 0, closing: 0 };
const first = Number(process.env.REMINDER_FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.REMINDER_SEEDS ?? 8) }, (_, index) => first + index);

test.each(seeds)('in 30 days no reminder is missed, repeated or for finished work, and at most 60 wait (seed %i)', async seed => {
  const { faults, mostWaiting, alerts, expected } = await simulateMonth(seed);
  expect(faults).toEqual([]);
  expect(mostWaiting).toBeLessThanOrEqual(60);
  for (const kind in alertsByKind) alertsByKind[kind] += alerts[kind];
  // Guards against a month in which the oracle had nothing to judge.
  expect(Math.min(alerts.followUp, expected)).toBeGreaterThan(5);
});

afterAll(() => {
  if (process.env.REMINDER_SEEDS) process.stdout.write(`Reminders judged: ${JSON.stringify(alertsByKind)}\n`);
  expect(Math.min(...Object.values(alertsByKind))).toBeGreaterThan(0);
});
