import { changedFields } from '../domain/recordChanges';

/**
 * What an edit form sends: the fields that differ from the record as the form opened, and that record's version, so that
 * a colleague's edit since then is noticed. Null when nothing differs.
 */
export function formPatch<Fields extends object>(
  opened: NoInfer<Fields> & { updatedAt: string },
  values: Fields
): (Partial<Fields> & { updatedAt: string }) | null {
  const changed = changedFields<Fields>(opened, values);
  return Object.keys(changed).length ? { ...changed, updatedAt: opened.updatedAt } : null;
}
