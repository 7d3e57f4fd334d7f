import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { CUSTOMER_TYPES } from '../vocabulary';
import { choiceField, flagField, idField, optionalEmail, optionalText, requiredText, seenVersion } from './fields';

const customerFields = z.object({
  name: requiredText(fieldNames.name),
  // Whether it is a phone number depends on the business's country: see `readPhone`.
  phone: requiredText(fieldNames.phone, 60),
  email: optionalEmail,
  address: optionalText(fieldNames.address, LIMITS.address),
  type: choiceField(fieldNames.type, CUSTOMER_TYPES).optional(),
  source: optionalText(fieldNames.source),
  notes: optionalText(fieldNames.notes, LIMITS.note),
  assignedUserId: idField(fieldNames.assignee).optional(),
});

export const customerCreate = customerFields.extend({ id: idField(fieldNames.id) });
export const customerPatch = customerFields.partial().extend({ archived: flagField(fieldNames.archived).optional(), ...seenVersion });

export type CustomerCreate = z.output<typeof customerCreate>;
export type CustomerPatch = z.output<typeof customerPatch>;
