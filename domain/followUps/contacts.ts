// What the completion sheet saves, worked out from the little that the user has set.
import { asDay } from '../days';
import { closesInquiry } from '../inquiry';
import type { Customer, FollowUp } from '../records';
import type { Channel, ContactResult, LostReason } from '../vocabulary';
import type { Write } from '../writes';
import { hasLinks, linksOf, linksOrDefault, plannedFollowUp, type InquiryWork, type Links } from './inquiryWork';
import { DEFAULT_PLAN, planAfter, type FollowUpPlan, type DueTimeChoice } from './proposals';

/** Null is "not set by the user", which follows the outcome and the records. Devices store this, so its names stay. */
export interface ContactForm {
  result: ContactResult | null;
  lostReason: LostReason | null;
  note: string;
  /** How the contact was made. */
  channel: Channel | null;
  completesPlanned: boolean | null;
  links: Links | null;
  wantsNext: boolean | null;
  plan: FollowUpPlan | null;
  purpose: string | null;
  assignedUserId: string | null;
  otherPhone: string;
  otherPhoneName: string;
}

export const BLANK_CONTACT_FORM: ContactForm = {
  ...{ result: null, lostReason: null, note: '', channel: null, completesPlanned: null, links: null },
  ...{ wantsNext: null, plan: null, purpose: null, assignedUserId: null, otherPhone: '', otherPhoneName: '' },
};

function hasPassed(when: DueTimeChoice, now: Date): boolean {
  if (when.kind === 'picked') return new Date(when.at) <= now;
  return when.kind === 'day' && (when.day < asDay(now) || (when.day === asDay(now) && (when.hour ?? 24) < now.getHours()));
}

const areOpen = ({ projectId, quotationId }: Links, { projects, quotations }: InquiryWork): boolean =>
  quotationId ? quotations.some(({ id }) => id === quotationId) : !projectId || projects.some(({ id }) => id === projectId);

/** Where the sheet was opened from. Without a follow-up, the contact was not planned. */
export interface ContactOrigin {
  customer: Customer;
  followUp?: FollowUp;
  links?: Partial<Links>;
  /** The call or message that the user has just come back from. */
  channel?: Channel;
}

/** A sheet that was left unsaved keeps its text, but not a time that has passed, a closed link or an earlier contact's channel. */
export const restoredContactForm = (form: ContactForm, origin: ContactOrigin, work: InquiryWork, now: Date): ContactForm => ({
  ...form,
  channel: origin.channel ? null : form.channel,
  plan: form.plan && !hasPassed(form.plan.when, now) ? form.plan : null,
  links: form.links && areOpen(form.links, work) ? form.links : null,
});

export interface Contact {
  /** The pending follow-up that an unplanned contact can stand in for. */
  planned: FollowUp | undefined;
  /** Without one, the contact is logged by itself. */
  completes: FollowUp | undefined;
  channel: Channel;
  links: Links;
  wantsNext: boolean;
  plan: FollowUpPlan;
  purpose: string;
  assignedUserId: string;
}

export function contactOf(form: ContactForm, origin: ContactOrigin, work: InquiryWork, userId: string, today: string): Contact {
  const { customer, followUp, links = {} } = origin;
  const planned = followUp ? undefined : plannedFollowUp(work.pending, userId, links.quotationId);
  const completes = followUp ?? ((form.completesPlanned ?? planned?.assignedUserId === userId) ? planned : undefined);
  // A planned follow-up that stays is the next step already.
  const hasNextStep = !!planned && !completes;
  const isExpectedVisit = planned?.channel === 'visit' && asDay(planned.dueAt) === today;
  return {
    planned,
    completes,
    channel: form.channel ?? origin.channel ?? followUp?.channel ?? (isExpectedVisit ? 'visit' : 'call'),
    links: form.links ?? (completes && hasLinks(completes) ? linksOf(completes) : linksOrDefault(links, work)),
    wantsNext: form.wantsNext ?? (!closesInquiry(form.result) && !hasNextStep),
    plan: form.plan ?? planAfter(form.result, customer.noAnswerRun) ?? DEFAULT_PLAN,
    purpose: form.purpose ?? completes?.purpose ?? '',
    assignedUserId: form.assignedUserId ?? (completes ?? customer).assignedUserId,
  };
}

interface ContactStamps {
  completedAt: string;
  /** Of the next follow-up, if there is to be one. */
  dueAt: string | null;
  newId: () => string;
}

/** The contact comes first, and is the one to undo. */
export function contactWrites(form: ContactForm, contact: Contact, customerId: string, stamps: ContactStamps): [Write, ...Write[]] {
  const { completes, channel, links, plan, purpose, assignedUserId } = contact;
  const { completedAt, dueAt, newId } = stamps;
  const next = dueAt ? { id: newId(), dueAt, channel: plan.channel, purpose, assignedUserId } : null;
  const lostReason = form.result === 'not_interested' ? form.lostReason : null;
  const body = { result: form.result, outcome: form.note, lostReason, completedAt, channel, next };
  // Links that the follow-up has are left out, so that a revision made meanwhile keeps it.
  const keepsLinks = completes && hasLinks(completes) && !form.links;
  const recorded: Write = completes
    ? { kind: 'followUps', action: 'complete', id: completes.id, body: { ...body, ...(!keepsLinks && links) } }
    : { kind: 'followUps', action: 'log', id: newId(), body: { ...body, ...links, customerId } };
  const { otherPhone, otherPhoneName } = form;
  return otherPhone.trim()
    ? [recorded, { kind: 'customers', action: 'patch', id: customerId, body: { otherPhone, otherPhoneName } }]
    : [recorded];
}
