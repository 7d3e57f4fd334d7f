import { LIMITS } from '../../domain/limits';
import type { Customer } from '../../domain/records';
import type { CustomerPatch } from '../../domain/requests/customerRequests';
import { RuleError } from '../../domain/RuleError';
import { customers } from '../../locales/en/customers';
import { failureText } from '../../locales/en/failures';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';

const LABELS = {
  name: fieldNames.name,
  otherPhone: writeFieldNames.otherPhone,
  otherPhoneName: writeFieldNames.otherPhoneName,
  email: fieldNames.email,
  address: fieldNames.address,
  type: fieldNames.type,
  source: fieldNames.source,
};

/** The patch that fills a customer's empty fields with what was typed for their duplicate, and adds the rest to their notes. */
export function mergedIntoCustomer(existing: Customer, typed: CustomerPatch): CustomerPatch {
  const patch: Record<string, string> = {};
  const rest: string[] = [];
  for (const name of Object.keys(LABELS) as (keyof typeof LABELS)[]) {
    const value = typed[name];
    // Walk-in is the type of a customer for whom none was chosen.
    if (!value || value === existing[name] || value === 'walk_in') continue;
    const namesAnotherNumber = name === 'otherPhoneName' && existing.otherPhone && existing.otherPhone !== typed.otherPhone;
    const isEmpty = (!existing[name] && !namesAnotherNumber) || existing[name] === 'walk_in';
    if (isEmpty) patch[name] = value;
    else rest.push(`${LABELS[name]}: ${name === 'type' && typed.type ? customers.type[typed.type] : value}`);
  }
  const added = [typed.notes, rest.join('\n')].filter(Boolean);
  if (!added.length) return patch;
  const notes = [existing.notes, ...added].filter(Boolean).join('\n\n');
  if (notes.length > LIMITS.note) throw new RuleError('notes', failureText.notesTooLong(existing.name, LIMITS.note));
  return { ...patch, notes };
}
