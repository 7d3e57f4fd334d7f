// Put one of these before a request schema's field, so that a form reads numbers as people type them:
// `typedDecimal(fieldNames.rate).pipe(productCreate.shape.rate)`.
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { readFeet, readNumber, readPercent, type DecimalMark, type Reading } from '../domain/typedNumbers';

let knownMark: DecimalMark | undefined;

/** Asking the system is slow, so one answer serves a whole redraw. */
function decimalMark(): DecimalMark {
  if (!knownMark) void Promise.resolve().then(() => (knownMark = undefined));
  return (knownMark ??= getLocales()[0].decimalSeparator === ',' ? ',' : '.');
}

const typedWith = (read: (typed: string) => Reading): z.ZodType<string | number, string> =>
  z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (value === undefined) context.addIssue({ code: 'custom', message: problem });
    return value ?? z.NEVER;
  });

export const typedDecimal = (field: string): z.ZodType<string | number, string> =>
  typedWith(typed => readNumber(field, typed, decimalMark()));

export const typedPercent = (field: string): z.ZodType<string | number, string> =>
  typedWith(typed => readPercent(field, typed, decimalMark()));

export const typedFeet = (field: string): z.ZodType<string | number, string> => typedWith(typed => readFeet(field, typed, decimalMark()));

export const typedWhole = (field: string): z.ZodType<number, string> => typedDecimal(field).transform(Number);

/** A stored decimal as the text that a field starts with. */
export const asTyped = (decimal: string): string => decimal.replace('.', decimalMark());
