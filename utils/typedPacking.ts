import { z } from 'zod';
import { packingFields } from '../domain/requests/productRequests';
import type { Packing } from '../domain/tiles';
import { fieldNames } from '../locales/en/validation';
import { typedWhole } from './typedFields';

export const typedPacking = z.object({
  widthMm: typedWhole(fieldNames.width).pipe(packingFields.shape.widthMm),
  heightMm: typedWhole(fieldNames.height).pipe(packingFields.shape.heightMm),
  tilesPerBox: typedWhole(fieldNames.tilesPerBox).pipe(packingFields.shape.tilesPerBox),
});

export const asTypedPacking = (packing?: Packing): z.input<typeof typedPacking> => ({
  widthMm: String(packing?.widthMm ?? ''),
  heightMm: String(packing?.heightMm ?? ''),
  tilesPerBox: String(packing?.tilesPerBox ?? ''),
});
