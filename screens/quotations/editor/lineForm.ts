// What the line sheet's fields hold, and the line that they become.
import { z } from 'zod';
import { lineRequestOf, pricedLine } from '../../../domain/quotationChanges';
import type { QuotationLine } from '../../../domain/records';
import { lineRequest } from '../../../domain/requests/quotationRequests';
import { fieldNames } from '../../../locales/en/validation';
import { asTyped, typedDecimal, typedWhole } from '../../../utils/typedFields';

const { shape } = lineRequest;

export const lineForm = z.object({
  areaLabel: shape.areaLabel,
  areaSqm: z.string().nullable(),
  wastagePercent: z.string().nullable(),
  boxes: typedWhole(fieldNames.boxes).pipe(shape.boxes.unwrap().unwrap()),
  rate: typedDecimal(fieldNames.rate).pipe(shape.rate.unwrap()),
  rateBasis: shape.rateBasis.unwrap(),
});

export const typedLine = ({ areaLabel, areaSqm, wastagePercent, boxes, rate, rateBasis }: QuotationLine): z.input<typeof lineForm> => ({
  areaLabel: areaLabel ?? '',
  areaSqm,
  wastagePercent,
  boxes: boxes ? String(boxes) : '',
  rate: asTyped(rate.replace(/\.00$/, '')),
  rateBasis,
});

export const editedLine = (line: QuotationLine, fields: z.output<typeof lineForm>): QuotationLine =>
  pricedLine({ ...lineRequestOf(line), ...fields }, line, line.sortOrder);
