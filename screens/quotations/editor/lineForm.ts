// What the line sheet's fields hold, and the line that they become.
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { boxesOfOtherTile, countFor, isStillMeasured, type MeasuredRoom } from '../../../domain/lineQuantity';
import { pricedLine } from '../../../domain/quotationChanges';
import type { Product, QuotationLine } from '../../../domain/records';
import { lineRequest } from '../../../domain/requests/quotationRequests';
import { fieldNames } from '../../../locales/en/validation';
import { newId } from '../../../utils/newId';
import { asTyped, typedDecimal, typedWhole } from '../../../utils/typedFields';

const { shape } = lineRequest;

export const lineForm = z.object({
  /** The line whose id and copy of the product are kept. */
  tile: z.custom<QuotationLine>(),
  /** What the boxes were last filled from. */
  room: z.custom<MeasuredRoom | null>(),
  areaLabel: shape.areaLabel,
  boxes: typedWhole(fieldNames.boxes).pipe(shape.boxes.unwrap().unwrap()),
  rate: typedDecimal(fieldNames.rate).pipe(shape.rate.unwrap()),
  rateBasis: shape.rateBasis.unwrap(),
});

export type TypedLine = z.input<typeof lineForm>;
export type LineForm = UseFormReturn<TypedLine, unknown, z.output<typeof lineForm>>;

export const asTypedRate = (rate: string): string => asTyped(rate.replace(/\.00$/, ''));

export function typedLine(line: QuotationLine): TypedLine {
  const { areaLabel, areaSqm, wastagePercent, boxes, rate, rateBasis } = line;
  const room = areaSqm ? { areaLabel, areaSqm, wastagePercent } : null;
  return { tile: line, room, areaLabel: areaLabel ?? '', boxes: boxes ? String(boxes) : '', rate: asTypedRate(rate), rateBasis };
}

export const lineFor = (product: Product, room?: MeasuredRoom): QuotationLine =>
  pricedLine({ ...room, id: newId(), productId: product.id }, product, 0);

const quantityFields = lineForm.pick({ areaLabel: true, boxes: true });

/** The measurement, unless the typed room and boxes no longer go with it. */
export function measuredRoom(typed: Pick<TypedLine, 'tile' | 'room' | 'areaLabel' | 'boxes'>): MeasuredRoom | null {
  const { data: quantity } = quantityFields.safeParse(typed);
  return typed.room && (!quantity || isStillMeasured(typed.tile, typed.room, quantity)) ? typed.room : null;
}

/** The same room in another tile, at that tile's rate. */
export function withOtherTile(typed: TypedLine, product: Product): TypedLine {
  const room = measuredRoom(typed);
  const earlier = quantityFields.safeParse(typed).data?.boxes;
  const boxes = earlier ? boxesOfOtherTile({ ...typed.tile, boxes: earlier }, room, product) : room && countFor(product, room).boxes;
  return { ...typedLine(lineFor(product)), room, areaLabel: typed.areaLabel, boxes: String(boxes ?? '') };
}

export function editedLine({ tile, room, ...fields }: z.output<typeof lineForm>): QuotationLine {
  const { areaSqm, wastagePercent } = (room && isStillMeasured(tile, room, fields) && room) || {};
  return pricedLine({ id: tile.id, productId: tile.productId, areaSqm, wastagePercent, ...fields }, tile, tile.sortOrder);
}
