import { useMemo } from 'react';
import { z } from 'zod';
import {
  BLANK_CONTACT_FORM,
  contactOf,
  contactWrites,
  restoredContactForm,
  type Contact,
  type ContactForm,
  type ContactOrigin,
} from '../../domain/followUps/contacts';
import type { InquiryWork } from '../../domain/followUps/inquiryWork';
import { readPhone, withoutPhoneLabel } from '../../domain/phoneNumbers';
import { customerPatch } from '../../domain/requests/customerRequests';
import { completionRequest, followUpCreate } from '../../domain/requests/followUpRequests';
import { i18next } from '../../locales/i18n';
import { newId } from '../../utils/newId';
import { useToday } from '../app/useClock';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useLocalRecords } from '../records/useLocalRecords';
import { useAfterCompletion } from './useAfterCompletion';
import { futureDueAt, useDueTime, useCalendar, useWorkAtOpening, type ExplainedDueTime } from './useDueTime';
import { useSaveWithHaptic } from './useFollowUpSaves';
import { useSheetForm, type SheetForm } from './useSheetForm';

const TEXTS = z.object({
  note: completionRequest.shape.outcome,
  purpose: followUpCreate.shape.purpose,
  otherPhone: z.string(),
  otherPhoneName: customerPatch.shape.otherPhoneName,
});

const textsFor = (country: string, mainPhoneE164: string): z.ZodType =>
  TEXTS.superRefine(({ otherPhone, otherPhoneName }, context) => {
    if (!otherPhone.trim() && !otherPhoneName) return;
    const { value, problem } = readPhone(otherPhone, country);
    const message = problem ?? (value === mainPhoneE164 && i18next.t('followUps:completion.sameNumber'));
    if (message) context.addIssue({ code: 'custom', path: ['otherPhone'], message });
  });

interface ContactFormState extends Pick<SheetForm<ContactForm>, 'values' | 'change' | 'text' | 'hasErrors'> {
  work: InquiryWork;
  contact: Contact;
  dueTime: ExplainedDueTime;
  submit: () => void;
  failure: string | null;
}

/** The completion sheet's state, and its save. */
export function useContactForm(origin: ContactOrigin, onSaved: () => void): ContactFormState {
  const { customer, followUp } = origin;
  const save = useSaveWithHaptic();
  const afterCompletion = useAfterCompletion();
  const userId = useLocalRecords(({ me }) => me.id);
  const country = useLocalRecords(({ business }) => business.country);
  const work = useWorkAtOpening(customer.id);
  const texts = useMemo(() => textsFor(country, customer.phoneE164), [country, customer.phoneE164]);
  const { form, forget, ...fields } = useSheetForm(texts, BLANK_CONTACT_FORM, {
    key: `completion:${(followUp ?? customer).id}`,
    restore: stored => restoredContactForm(stored, origin, work, new Date()),
  });
  const contact = contactOf(fields.values, origin, work, userId, useToday());
  const dueTime = useDueTime(contact.plan, useCalendar(contact.assignedUserId, contact.completes?.id), contact.links.quotationId);

  const { submit, failure } = useFormSubmit(form, async values => {
    const completedAt = new Date().toISOString();
    const dueAt = contact.wantsNext ? futureDueAt(dueTime) : null;
    const typed = { ...values, otherPhone: withoutPhoneLabel(values.otherPhone) };
    const writes = contactWrites(typed, contact, customer.id, { completedAt, dueAt, newId });
    await save(writes);
    forget();
    onSaved();
    const saved = { id: writes[0].id, customerName: customer.name, completedAt, wantedNext: !!dueAt };
    afterCompletion({ ...saved, wasPlanned: !!followUp, viewed: values.links ?? origin.links });
  });
  return { ...fields, work, contact, dueTime, submit, failure };
}
