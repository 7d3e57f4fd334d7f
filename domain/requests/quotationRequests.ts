import { z } from 'zod';
import { fieldNames, problems } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { RATE_BASES } from '../vocabulary';
import {
  choiceField,
  dateField,
  flagField,
  idField,
  listField,
  measureField,
  moneyField,
  optionalText,
  percentField,
  seenVersion,
  wholeField,
} from './fields';
import { lostReasonField, ownTimeField } from './writeFields';

export const wastageField = percentField(fieldNames.wastage, LIMITS.wastagePercent);

export const lineRequest = z
  .object({
    // A line that keeps its id and product keeps its copy of that product.
    id: idField(fieldNames.id).optional(),
    productId: idField(fieldNames.product),
    areaLabel: optionalText(fieldNames.room),
    // Wins over the area when both are given.
    boxes: wholeField(fieldNames.boxes, 1, LIMITS.boxes).nullish(),
    areaSqm: measureField(fieldNames.area).nullish(),
    wastagePercent: wastageField.nullish(),
    rate: moneyField(fieldNames.rate).optional(),
    rateBasis: choiceField(fieldNames.rateBasis, RATE_BASES).optional(),
  })
  .refine(line => line.boxes || line.areaSqm, { path: ['boxes'], error: problems.boxesOrArea });

const visibilityFields = z.object({
  hideImages: flagField(fieldNames.hideImages).optional(),
  hideNames: flagField(fieldNames.hideNames).optional(),
});

const quotationFields = visibilityFields.extend({
  projectId: idField(fieldNames.project).nullish(),
  lines: listField(fieldNames.lines, lineRequest, LIMITS.quotationLines),
  discountPercent: percentField(fieldNames.discount).optional(),
  taxPercent: percentField(fieldNames.tax).optional(),
  validUntil: dateField(fieldNames.validUntil).optional(),
});

export const quotationCreate = quotationFields.extend({ id: idField(fieldNames.id), customerId: idField(fieldNames.customer) });
export const quotationPatch = quotationFields.partial().extend({
  status: choiceField(fieldNames.status, ['accepted', 'rejected']).optional(),
  decidedAt: ownTimeField,
  lostReason: lostReasonField,
  ...seenVersion,
});

/** The switches are kept by the first share; on a later one they are for that PDF alone. */
export const shareRequest = visibilityFields.extend(seenVersion);
export const reviseRequest = z.object({ id: idField(fieldNames.id).optional() });

export const renewalRequest = z.object({ id: idField(fieldNames.id), decidedAt: ownTimeField });

export type LineRequest = z.output<typeof lineRequest>;
export type QuotationCreate = z.output<typeof quotationCreate>;
export type QuotationPatch = z.output<typeof quotationPatch>;
export type ShareRequest = z.output<typeof shareRequest>;
export type RenewalRequest = z.output<typeof renewalRequest>;
