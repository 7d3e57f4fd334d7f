// REMINDER_SEEDS=1000 runs more seeds; REMINDER_FIRST_SEED picks where they start.
import { simulateMonth } from './simulateMonth';

const first = Number(process.env.REMINDER_FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.REMINDER_SEEDS ?? 8) }, (_, index) => first + index);

test.each(seeds)('in 30 days no reminder is missed, repeated or for finished work, and at most 60 wait (seed %i)', async seed => {
  const { faults, mostWaiting, alerts, debts } = await simulateMonth(seed);
  expect(faults).toEqual([]);
  expect(mostWaiting).toBeLessThanOrEqual(60);
  // Guards against a month in which the oracle had nothing to judge.
  expect(Math.min(alerts, debts)).toBeGreaterThan(5);
});
