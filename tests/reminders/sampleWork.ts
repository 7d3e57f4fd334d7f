import { localRecordsOf } from './TestPhone';

export const MINUTE = 60_000;
const NAMES = { anita: 'Anita Rao', vikram: 'Vikram Shah', lata: 'Lata Iyer', omar: 'Omar Khan' };
export const CUSTOMERS = Object.entries(NAMES).map(([id, name]) => ({ id, name }));

/** A time on the phone's clock, some days after Wednesday 6 January 2027. */
export function local(clockTime: string, days = 0): number {
  const [hours, minutes, seconds = 0] = clockTime.split(':').map(Number);
  return +new Date(2027, 0, 6 + days, hours, minutes, seconds);
}

/** Priya's pending call to Anita, unless the fields say otherwise. */
export const call = (id: string, dueAt: number, fields = {}) => ({
  id,
  customerId: 'anita',
  assignedUserId: 'priya',
  status: 'pending',
  channel: 'call',
  purpose: null,
  dueAt: new Date(dueAt).toISOString(),
  ...fields,
});

/** One every quarter of an hour. */
export const callsFrom = (start: number, count: number) =>
  Array.from({ length: count }, (_, index) => call(`call-${index}`, start + index * 15 * MINUTE));

export const priyaHas = (...followUps) => localRecordsOf('priya', followUps, CUSTOMERS);
