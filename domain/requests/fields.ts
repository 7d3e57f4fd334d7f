// Building blocks for request schemas. Every message names its field.
import Big from 'big.js';
import { z } from 'zod';
import { fieldNames, problems } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { plainDigits } from '../typedNumbers';

type Complaint = { error: (issue: { input?: unknown }) => string };
type Optional<Schema extends z.ZodType> = z.ZodOptional<z.ZodNullable<Schema>>;
type DecimalField = z.ZodType<string, string | number>;

const missingOr = (field: string, message: string): Complaint => ({
  error: ({ input }) => (input == null || input === '' ? problems.required(field) : message),
});

// PostgreSQL cannot store NUL.
const boundedText = (field: string, max: number): z.ZodString =>
  z
    .string(missingOr(field, problems.notText(field)))
    .overwrite(value => value.replaceAll('\0', '').trim())
    .max(max, { error: problems.tooLong(field, max), abort: true });

export const requiredText = (field: string, max: number = LIMITS.name): z.ZodString =>
  boundedText(field, max)
    .min(1, { error: problems.required(field), abort: true })
    .refine(value => !!plainDigits(value), { error: problems.required(field), abort: true });

export const blankableText = (field: string, max: number = LIMITS.name): z.ZodString => boundedText(field, max);

/** Blank text becomes null. */
export const optionalText = (field: string, max: number = LIMITS.name): Optional<z.ZodType<string | null, string>> =>
  boundedText(field, max)
    .transform(value => value || null)
    .nullish();

const isEmail = (value: string): boolean => z.regexes.unicodeEmail.test(value) && /@[^.,;<>]+(\.[^.,;<>]+)+$/.test(value);

export const emailField = requiredText(fieldNames.email).toLowerCase().refine(isEmail, problems.notEmail);

export const optionalEmail = optionalText(fieldNames.email).refine(value => !value || isEmail(value), problems.notEmail);

export const idField = (field: string): z.ZodGUID => z.guid(missingOr(field, problems.notId(field))).toLowerCase();

export const flagField = (field: string): z.ZodBoolean => z.boolean(missingOr(field, problems.notFlag(field)));

export const choiceField = <const Choice extends string>(field: string, choices: readonly Choice[]): z.ZodType<Choice, Choice> =>
  z.enum(choices, missingOr(field, problems.notOneOf(field, choices)));

export const listField = <Item extends z.ZodType>(field: string, item: Item, max: number): z.ZodArray<Item> =>
  z.array(item, missingOr(field, problems.notList(field))).max(max, problems.tooMany(field, max));

export function wholeField(field: string, min: number, max: number): z.ZodNumber {
  const message = problems.notWhole(field, min, max);
  return z.int(missingOr(field, message)).min(min, message).max(max, message);
}

export const instantField = (field: string): z.ZodType<string, string> =>
  z.iso
    .datetime({ offset: true, abort: true, ...missingOr(field, problems.notInstant(field)) })
    .refine(value => value >= '1970' && value < '2200', { error: problems.notInstant(field), abort: true })
    .transform(value => new Date(value).toISOString());

export const dateField = (field: string): z.ZodISODate =>
  z.iso.date(missingOr(field, problems.notDate(field))).refine(value => value >= '1970' && value < '2200', problems.notDate(field));

export const imageField = (field: string): Optional<z.ZodString> =>
  z
    .string(problems.notImage(field))
    .regex(/^\/images\/[0-9a-f-]{36}$/, problems.notImage(field))
    .nullish();

function decimalField(field: string, places: number, rangeProblem: (value: Big) => string | false): DecimalField {
  return z.union([z.string(), z.number()], missingOr(field, problems.notNumber(field))).transform((typed, context) => {
    const refuse = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (typed === '') return refuse(problems.required(field));
    if (typeof typed === 'string' && !/^-?\d{1,30}(\.\d{1,60})?$/.test(typed)) return refuse(problems.notNumber(field));
    const value = new Big(typed);
    const problem = rangeProblem(value) || (!value.round(places).eq(value) && problems.tooPrecise(field, places));
    return problem ? refuse(problem) : value.toFixed();
  });
}

export const percentField = (field: string, max = '100'): DecimalField =>
  decimalField(field, 4, value => (value.lt(0) || value.gt(max)) && problems.outOfRange(field, '0', max));

export const moneyField = (field: string): DecimalField =>
  decimalField(field, 2, value => {
    if (value.lt(0)) return problems.negative(field);
    return value.gte(LIMITS.amount) && problems.tooLarge(field, LIMITS.amount);
  }).transform(value => new Big(value).toFixed(2));

/** A length in metres or an area in sq m. The many places let one converted from feet keep its tile count. */
export const measureField = (field: string): DecimalField =>
  decimalField(field, 60, value => {
    if (value.lte(0)) return problems.notPositive(field);
    return value.gte(LIMITS.areaSqm) && problems.tooLarge(field, LIMITS.areaSqm);
  });

/** The `updatedAt` that the user last saw. */
export const seenVersion = { updatedAt: instantField(fieldNames.updatedAt).optional() };
