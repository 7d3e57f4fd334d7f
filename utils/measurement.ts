// An area as it is typed and shown, in the calculator and in a project.
import Big from 'big.js';
import { z } from 'zod';
import type { ProjectArea } from '../domain/records';
import { measureField } from '../domain/requests/fields';
import { feetAndInches, fromSqm, rectangleArea, toMetres, toSqm } from '../domain/tiles';
import type { AreaUnit } from '../domain/vocabulary';
import { fieldNames } from '../locales/en/validation';
import { i18next } from '../locales/i18n';
import { asTyped, typedDecimal, typedFeet } from './typedFields';

export type Measurement = Pick<ProjectArea, 'lengthM' | 'widthM' | 'areaSqm'>;

export interface TypedMeasurement {
  unit: AreaUnit;
  by: 'area' | 'sides';
  length: string;
  width: string;
  area: string;
  /** What the text was made from. The text is rounded, so this stands until the text is edited. */
  stored: Measurement | null;
}

function sideText(metres: string, unit: AreaUnit): string {
  if (unit === 'sqm') return asTyped(new Big(metres).round(4).toFixed());
  const { feet, inches } = feetAndInches(metres);
  return inches === '0' ? `${feet}'` : `${feet}'${asTyped(inches)}"`;
}

const areaText = (sqm: string, unit: AreaUnit): string => asTyped(new Big(fromSqm(sqm, unit)).toFixed());

/** 126 sq ft */
export const showArea = (sqm: string, unit: AreaUnit): string => `${areaText(sqm, unit)} ${i18next.t(`unit.${unit}`)}`;

/** 10'6" × 12', or 3.6 × 2.4 m */
export function showSides({ lengthM, widthM }: Measurement, unit: AreaUnit): string | null {
  if (!lengthM || !widthM) return null;
  const sides = `${sideText(lengthM, unit)} × ${sideText(widthM, unit)}`;
  return unit === 'sqm' ? i18next.t('calculator:metres', { length: sides }) : sides;
}

export const blankMeasurement = (unit: AreaUnit, by: TypedMeasurement['by']): TypedMeasurement => ({
  unit,
  by,
  length: '',
  width: '',
  area: '',
  stored: null,
});

export function asTypedMeasurement(stored: Measurement, unit: AreaUnit): TypedMeasurement {
  const { lengthM, widthM, areaSqm } = stored;
  const sides = lengthM && widthM && { length: sideText(lengthM, unit), width: sideText(widthM, unit) };
  return { ...blankMeasurement(unit, sides ? 'sides' : 'area'), ...sides, area: areaText(areaSqm, unit), stored };
}

function unedited({ stored, unit, by, length, width, area }: TypedMeasurement): Measurement | null {
  if (!stored) return null;
  const shown = asTypedMeasurement(stored, unit);
  return (by === 'area' ? area === shown.area : !!length && length === shown.length && width === shown.width) ? stored : null;
}

/** A stored measurement is converted. Typed numbers stay as they are, since the unit is being chosen for them. */
export function inUnit(typed: TypedMeasurement, unit: AreaUnit): TypedMeasurement {
  const stored = unedited(typed);
  return stored ? { ...asTypedMeasurement(stored, unit), by: typed.by } : { ...typed, unit, stored: null };
}

const positive = (name: 'length' | 'width' | 'area', typed = typedDecimal): z.ZodType<string, string> =>
  typed(fieldNames[name]).pipe(measureField(fieldNames[name]));

const READERS = {
  sqm: { length: positive('length'), width: positive('width'), area: positive('area') },
  sqft: { length: positive('length', typedFeet), width: positive('width', typedFeet), area: positive('area') },
};
const AREA = measureField(fieldNames.area);

export const typedMeasurement = z.custom<TypedMeasurement>().transform((typed, context): Measurement => {
  const { unit } = typed;
  const read = (
    name: 'length' | 'width' | 'area',
    reader: z.ZodType<string> = READERS[unit][name],
    text = typed[name]
  ): string | undefined => {
    const { data, error } = reader.safeParse(text);
    if (error) context.addIssue({ code: 'custom', path: [name], message: error.issues[0]?.message });
    return data;
  };
  const stored = unedited(typed);
  if (stored) return stored;
  if (typed.by === 'area') {
    const area = read('area');
    return area ? { lengthM: null, widthM: null, areaSqm: toSqm(area, unit) } : z.NEVER;
  }
  const [length, width] = [read('length'), read('width')];
  const area = length && width && read('length', AREA, rectangleArea(length, width));
  return area ? { lengthM: toMetres(length, unit), widthM: toMetres(width, unit), areaSqm: toSqm(area, unit) } : z.NEVER;
});

/** Going from sides to an area carries edited sides over as their area, so that the edit is not dropped. */
export function measuredBy(typed: TypedMeasurement, by: TypedMeasurement['by']): TypedMeasurement {
  const hasEditedSides = typed.by === 'sides' && !!(typed.length || typed.width) && !unedited(typed);
  if (by === 'sides' || !hasEditedSides) return { ...typed, by };
  const { data: measured } = typedMeasurement.safeParse(typed);
  return measured ? { ...asTypedMeasurement(measured, typed.unit), by } : { ...typed, by, area: typed.stored ? '' : typed.area };
}
