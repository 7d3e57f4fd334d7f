// The activity log's entries about people and the business.
import { actionOf, type ActivityDetail, type FieldChange } from '../../domain/activity';
import { changesBetween } from '../../domain/effects/events';
import type { User } from '../../domain/records';
import { logActivity } from '../repositories/activities';
import type { WriteScope } from '../repositories/scope';

/** Says that a password or a reset link was replaced, and nothing of either. */
export const secretChange = (field: 'password' | 'resetLink'): ActivityDetail => ({
  event: 'edited',
  changes: [{ field, from: null, to: null }],
});

const asText = (value: unknown): string | null => (value == null || typeof value === 'string' ? (value ?? null) : JSON.stringify(value));

/** A value that is no text is given as JSON. */
export function changedFields<Item extends { updatedAt: string }>(before: Item, after: Item): FieldChange[] {
  const textsOf = ({ updatedAt: _version, ...fields }: Item): Record<string, string | null> =>
    Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, asText(value)]));
  return changesBetween(textsOf(before), textsOf(after));
}

export async function logUserEvent(scope: WriteScope, user: User, detail: ActivityDetail): Promise<void> {
  await logActivity(scope, { entity: 'user', entityId: user.id, action: actionOf(detail.event), detail: { label: user.name, ...detail } });
}

export async function logBusinessEvent(scope: WriteScope, detail: ActivityDetail): Promise<void> {
  const { id, name } = scope.business;
  await logActivity(scope, { entity: 'business', entityId: id, action: actionOf(detail.event), detail: { label: name, ...detail } });
}
