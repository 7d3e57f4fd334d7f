import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { readPhone, withoutPhoneLabel } from '../../domain/phoneNumbers';
import type { Customer } from '../../domain/records';
import { customerCreate } from '../../domain/requests/customerRequests';

const fields = customerCreate.omit({ id: true });

export type TypedCustomer = z.input<typeof fields>;
export type CustomerControl = Control<TypedCustomer, unknown, z.output<typeof fields>>;

/** Reads the phone here too, so that its mistake shows together with any other. */
export const customerForm = (country: string): typeof fields =>
  fields.extend({
    phone: fields.shape.phone.superRefine((phone, context) => {
      const { problem } = readPhone(phone, country);
      if (problem) context.addIssue({ code: 'custom', message: problem });
    }),
  });

export const asTypedCustomer = (customer: Partial<Customer>, myId: string): TypedCustomer => ({
  name: customer.name ?? '',
  phone: customer.phone ?? '',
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
