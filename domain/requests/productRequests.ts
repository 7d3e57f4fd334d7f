import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { RATE_BASES } from '../vocabulary';
import { choiceField, flagField, idField, imageField, moneyField, optionalText, requiredText, seenVersion, wholeField } from './fields';

export const packingFields = z.object({
  widthMm: wholeField(fieldNames.width, 1, LIMITS.tileMm),
  heightMm: wholeField(fieldNames.height, 1, LIMITS.tileMm),
  tilesPerBox: wholeField(fieldNames.tilesPerBox, 1, LIMITS.tilesPerBox),
});

const productFields = packingFields.extend({
  name: requiredText(fieldNames.name),
  code: requiredText(fieldNames.code),
  finish: optionalText(fieldNames.finish),
  rate: moneyField(fieldNames.rate),
  rateBasis: choiceField(fieldNames.rateBasis, RATE_BASES),
  imageUrl: imageField(fieldNames.photo),
  active: flagField(fieldNames.active).optional(),
});

export const productCreate = productFields.extend({ id: idField(fieldNames.id) });
export const productPatch = productFields.partial().extend(seenVersion);

export type ProductCreate = z.output<typeof productCreate>;
export type ProductPatch = z.output<typeof productPatch>;
