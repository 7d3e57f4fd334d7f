// The form that Business Setup and Business profile share.
import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { Business } from '../../domain/records';
import { businessCreate, businessPatch } from '../../domain/requests/businessRequests';
import { fieldNames } from '../../locales/en/validation';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { asTyped, typedPercent, typedWhole } from '../../utils/typedFields';

export const businessForm = businessCreate.omit({ id: true, opensAt: true, closesAt: true, closedDates: true, messageTexts: true }).extend({
  taxPercent: typedPercent(fieldNames.tax).pipe(businessCreate.shape.taxPercent),
  nextQuoteNo: typedWhole(fieldNames.nextQuoteNo).pipe(businessPatch.shape.nextQuoteNo.unwrap()).optional(),
});

export type BusinessValues = z.input<typeof businessForm>;
export type BusinessControl = Control<BusinessValues, unknown, z.output<typeof businessForm>>;

/** For browsers, which tell their country but not their currency. */
const CURRENCIES: Record<string, string> = countryToCurrency;
/** Where tiles are sold by the square foot. */
const SQUARE_FOOT_COUNTRIES = ['IN', 'PK', 'BD', 'LK', 'NP', 'MY', 'SG', 'HK', 'US', 'CA'];

export function defaultsFromPhone(): BusinessValues {
  const [{ regionCode, currencyCode }] = getLocales();
  const country = regionCode ?? '';
  return {
    name: '',
    phone: '',
    address: '',
    country,
    timeZone: phoneTimeZone() ?? '',
    currency: currencyCode ?? CURRENCIES[country] ?? '',
    defaultUnit: SQUARE_FOOT_COUNTRIES.includes(country) ? 'sqft' : 'sqm',
    taxPercent: '',
    taxName: '',
    taxNumber: '',
    quotePrefix: 'Q-',
    terms: '',
    closedDays: [],
  };
}

export function valuesOf(business: Business): BusinessValues {
  const { name, country, timeZone, currency, defaultUnit, quotePrefix, terms, logoUrl } = business;
  return {
    ...{ name, country, timeZone, currency, defaultUnit, quotePrefix, terms, logoUrl },
    phone: business.phone ?? '',
    address: business.address ?? '',
    taxPercent: asTyped(business.taxPercent),
    taxName: business.taxName ?? '',
    taxNumber: business.taxNumber ?? '',
    nextQuoteNo: String(business.nextQuoteNo),
  };
}
