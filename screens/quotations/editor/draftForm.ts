// What the editor's fields hold, and the write that they become.
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { quotationCreate } from '../../../domain/requests/quotationRequests';
import { fieldNames } from '../../../locales/en/validation';
import { asTyped, typedPercent } from '../../../utils/typedFields';

const { shape } = quotationCreate;

const percentOrZero = (field: string, rule: z.ZodType<string, string | number>): z.ZodType<string, string> =>
  z
    .string()
    .transform(typed => typed.trim() || '0')
    .pipe(typedPercent(field))
    .pipe(rule);

export const draftForm = z.object({
  customerId: shape.customerId,
  projectId: shape.projectId.unwrap(),
  discountPercent: percentOrZero(fieldNames.discount, shape.discountPercent.unwrap()),
  taxPercent: percentOrZero(fieldNames.tax, shape.taxPercent.unwrap()),
  validUntil: shape.validUntil.unwrap(),
  hideImages: shape.hideImages.unwrap(),
  hideNames: shape.hideNames.unwrap(),
});

export type TypedDraft = z.input<typeof draftForm>;
export type DraftFields = z.output<typeof draftForm>;
export type DraftForm = UseFormReturn<TypedDraft, unknown, DraftFields>;
export type DraftControl = Control<TypedDraft, unknown, DraftFields>;

export function typedDraft(fields: DraftFields): TypedDraft {
  const { customerId, projectId, discountPercent, taxPercent, validUntil, hideImages, hideNames } = fields;
  const percents = { discountPercent: discountPercent === '0' ? '' : asTyped(discountPercent), taxPercent: asTyped(taxPercent) };
  return { customerId, projectId, ...percents, validUntil, hideImages, hideNames };
}
