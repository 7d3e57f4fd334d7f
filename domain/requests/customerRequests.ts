import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';
import { LIMITS } from '../limits';
import { CUSTOMER_TYPES } from '../vocabulary';
import { choiceField, flagField, idField, listField, optionalEmail, optionalText, requiredText, seenVersion } from './fields';
import { lostReasonField, ownTimeField } from './writeFields';

const customerFields = z.object({
  name: requiredText(fieldNames.name),
  // Whether it is a phone number depends on the business's country: see `readPhone`.
  phone: requiredText(fieldNames.phone, 60),
  otherPhone: optionalText(writeFieldNames.otherPhone, 60),
  otherPhoneName: optionalText(writeFieldNames.otherPhoneName),
  email: optionalEmail,
  address: optionalText(fieldNames.address, LIMITS.address),
  type: choiceField(fieldNames.type, CUSTOMER_TYPES).optional(),
  source: optionalText(fieldNames.source),
  notes: optionalText(fieldNames.notes, LIMITS.note),
  assignedUserId: idField(fieldNames.assignee).optional(),
});

export const customerCreate = customerFields.extend({ id: idField(fieldNames.id) });
export const customerPatch = customerFields.partial().extend({ archived: flagField(fieldNames.archived).optional(), ...seenVersion });

const idsField = (field: string): z.ZodOptional<z.ZodArray<z.ZodGUID>> => listField(field, idField(field), LIMITS.closedRecords).optional();

/** What follows from Ordered or Not interested. `renewedId` names the next version, made only if the accepted one had ended. */
export const closeInquiryRequest = z.object({
  accept: z.object({ quotationId: idField(fieldNames.quotation), renewedId: idField(fieldNames.id) }).optional(),
  rejectQuotationIds: idsField(fieldNames.quotation),
  wonProjectIds: idsField(fieldNames.project),
  lostProjectIds: idsField(fieldNames.project),
  cancelFollowUpIds: idsField(writeFieldNames.followUp),
  lostReason: lostReasonField,
  decidedAt: ownTimeField,
});

export type CloseInquiryRequest = z.output<typeof closeInquiryRequest>;
export type CustomerCreate = z.output<typeof customerCreate>;
export type CustomerPatch = z.output<typeof customerPatch>;
