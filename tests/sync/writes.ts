import { randomUUID } from 'node:crypto';
import type { Write } from '../../domain/writes';

type WithId = { id: string };

export const inAnHour = (): string => new Date(Date.now() + 3_600_000).toISOString();

export const edit = (kind: Write['kind'], { id }: WithId, body: object): Write => ({ kind, action: 'patch', id, body });
export const remove = (kind: Write['kind'], { id }: WithId): Write => ({ kind, action: 'delete', id });
export const nextStep = (fields: object = {}) => ({ id: randomUUID(), dueAt: inAnHour(), channel: 'call', ...fields });
export const undo = ({ id }: WithId): Write => ({ kind: 'followUps', action: 'reopen', id });

export const complete = ({ id }: WithId, body: object = {}): Write => ({
  kind: 'followUps',
  action: 'complete',
  id,
  body,
});

/** A new customer with their first follow-up, as the form saves them. */
export function walkIn(fields: object = {}): [customer: Write, followUp: Write] {
  const id = randomUUID();
  return [
    { kind: 'customers', action: 'create', id, body: { name: 'Farah Khan', phone: '98450 12345', ...fields } },
    {
      kind: 'followUps',
      action: 'create',
      id: randomUUID(),
      body: { customerId: id, dueAt: inAnHour(), channel: 'call', purpose: 'Send samples' },
    },
  ];
}
