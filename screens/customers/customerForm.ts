import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { readPhone, splitPhones, withoutPhoneLabel } from '../../domain/phoneNumbers';
import type { Customer } from '../../domain/records';
import { customerCreate } from '../../domain/requests/customerRequests';
import { followUpCreate } from '../../domain/requests/followUpRequests';
import { problems } from '../../locales/en/validation';

const fields = customerCreate.omit({ id: true }).extend({ lookingFor: followUpCreate.shape.purpose });

export type TypedCustomer = z.input<typeof fields>;
export type CustomerFields = z.output<typeof fields>;
export type CustomerControl = Control<TypedCustomer, unknown, CustomerFields>;

/** Reads the phones here too, so that their mistakes show together with any other. Two typed as one become both numbers. */
export function customerForm(country: string): z.ZodType<CustomerFields, TypedCustomer> {
  const checkPhone = (phone: string | null | undefined, context: z.RefinementCtx): void => {
    const problem = phone && readPhone(phone, country).problem;
    if (problem) context.addIssue({ code: 'custom', message: problem });
  };
  return fields
    .extend({
      phone: fields.shape.phone.superRefine((phone, context) => checkPhone(splitPhones(phone, country)?.[0] ?? phone, context)),
      otherPhone: fields.shape.otherPhone.superRefine(checkPhone),
    })
    .transform((typed, context) => {
      const [phone, second] = splitPhones(typed.phone, country) ?? [withoutPhoneLabel(typed.phone)];
      if (second && typed.otherPhone) context.addIssue({ code: 'custom', path: ['phone'], message: problems.threePhones });
      return { ...typed, phone, otherPhone: second ?? (typed.otherPhone && withoutPhoneLabel(typed.otherPhone)) };
    });
}

export interface SharedNumber {
  holder: Customer;
  phoneE164: string;
}

/** A newly typed number that another customer has too, where one of the two is a second number. */
export function findSharedNumber(
  customers: readonly Customer[],
  typed: CustomerFields,
  before: Customer | undefined,
  country: string
): SharedNumber | undefined {
  const numbers = [typed.phone, typed.otherPhone].map(phone => phone && readPhone(phone, country).value);
  const others = customers.filter(({ id }) => id !== before?.id);
  // The same main phone is refused when it is saved.
  if (others.some(({ phoneE164 }) => phoneE164 === numbers[0])) return undefined;
  for (const phoneE164 of numbers) {
    if (!phoneE164 || phoneE164 === before?.phoneE164 || phoneE164 === before?.otherPhoneE164) continue;
    const holder = others.find(other => other.phoneE164 === phoneE164 || other.otherPhoneE164 === phoneE164);
    if (holder) return { holder, phoneE164 };
  }
  return undefined;
}

export const asTypedCustomer = (customer: Partial<Customer>, myId: string): TypedCustomer => ({
  name: customer.name ?? '',
  phone: customer.phone ?? '',
  lookingFor: '',
  otherPhone: customer.otherPhone ?? '',
  otherPhoneName: customer.otherPhoneName ?? '',
  email: customer.email ?? '',
  address: customer.address ?? '',
  type: customer.type ?? 'walk_in',
  source: customer.source ?? '',
  notes: customer.notes ?? '',
  assignedUserId: customer.assignedUserId ?? myId,
});

// Five digits or more, so that the number in "Flat 204" stays with the name.
const PHONE_IN_TEXT = /[+(]*\d(?:[\s()./-]*\d){4,}/;

/** A search that found nobody, as the start of a new customer. */
export function searchedCustomer(searched = ''): Pick<Customer, 'name' | 'phone'> {
  const number = withoutPhoneLabel(searched);
  if (/^[\d\s()+.,/-]+$/.test(number)) return { name: '', phone: number };
  const phone = PHONE_IN_TEXT.exec(searched)?.[0] ?? '';
  return { name: searched.replace(phone, '').trim().replace(/\s+/g, ' '), phone };
}
