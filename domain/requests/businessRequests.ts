import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { fieldNames, problems } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';
import { LIMITS } from '../limits';
import { AREA_UNITS } from '../vocabulary';
import {
  blankableText,
  choiceField,
  dateField,
  idField,
  imageField,
  listField,
  optionalText,
  percentField,
  requiredText,
  seenVersion,
  wholeField,
} from './fields';

const clockTime = (field: string): z.ZodString => requiredText(field).regex(/^([01]\d|2[0-3]):[0-5]\d$/, problems.notClockTime(field));

const messageText = optionalText(writeFieldNames.messageText, LIMITS.messageText).default(null);

const businessFields = z.object({
  name: requiredText(fieldNames.name),
  currency: requiredText(fieldNames.currency)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, problems.notCurrency),
  defaultUnit: choiceField(fieldNames.unit, AREA_UNITS),
  taxPercent: percentField(fieldNames.tax),
  quotePrefix: blankableText(fieldNames.quotePrefix, 20),
  country: requiredText(fieldNames.country)
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), problems.notCountry),
  // Only the server checks that the zone exists: Hermes has rejected real zone names.
  timeZone: requiredText(fieldNames.timeZone),
  logoUrl: imageField(fieldNames.logo),
  terms: blankableText(fieldNames.terms, LIMITS.note).optional(),
  phone: optionalText(fieldNames.phone),
  address: optionalText(fieldNames.address, LIMITS.address),
  opensAt: clockTime(fieldNames.opensAt).optional(),
  closesAt: clockTime(fieldNames.closesAt).optional(),
  closedDays: listField(fieldNames.closedDays, wholeField(fieldNames.closedDays, 0, 6), 7)
    .refine(days => new Set(days).size < 7, problems.neverOpen)
    .optional(),
  closedDates: listField(writeFieldNames.closedDates, dateField(writeFieldNames.closedDates), LIMITS.closedDates)
    .transform(dates => [...new Set(dates)].sort())
    .optional(),
  messageTexts: z.object({ thanks: messageText, quotation: messageText, unreachable: messageText }).optional(),
  taxName: optionalText(writeFieldNames.taxName, 20),
  taxNumber: optionalText(writeFieldNames.taxNumber, 60),
});

export const businessCreate = businessFields.extend({ id: idField(fieldNames.id).optional() });
export const businessPatch = businessFields
  .partial()
  .extend({ nextQuoteNo: wholeField(fieldNames.nextQuoteNo, 1, 999_999_999).optional(), ...seenVersion });

export const DEFAULT_HOURS = { opensAt: '10:00', closesAt: '19:00', closedDays: [] as number[] };

export const BUSINESS_DEFAULTS = {
  logoUrl: null,
  terms: '',
  phone: null,
  address: null,
  ...DEFAULT_HOURS,
  closedDates: [] as string[],
  messageTexts: { thanks: null, quotation: null, unreachable: null },
  taxName: null,
  taxNumber: null,
};

export type BusinessCreate = z.output<typeof businessCreate>;
export type BusinessPatch = z.output<typeof businessPatch>;
