// The phrases that rows, sheets and toasts share.
import type { Links } from '../domain/followUps/inquiryWork';
import { daysSince } from '../domain/followUps/lists';
import type { RecordTables } from '../domain/LocalRecords';
import { statusOn } from '../domain/quotationStatus';
import type { Customer, FollowUp, Quotation } from '../domain/records';
import type { Channel } from '../domain/vocabulary';
import { i18next } from '../locales/i18n';
import { joinWithDots, showDay, showDayAndTime, withWholeTimes } from './displayFormats';
import { quotationReference } from './quotationLabels';

export const channelName = (channel: Channel): string => i18next.t(`channel.${channel}`);

/** Call · Thu 7 Jan, 10:15 */
export const planText = ({ channel, dueAt }: Pick<FollowUp, 'channel' | 'dueAt'>): string =>
  joinWithDots(channelName(channel), showDayAndTime(dueAt));

export function agoText(moment: string, now: Date): string {
  const count = daysSince(moment, now);
  return count > 0 ? i18next.t('followUps:ago.days', { count }) : i18next.t('followUps:ago.today');
}

/** Needs time, or No answer ×2 */
export function lastOutcomeText({ lastResult, noAnswerRun }: Customer): string {
  if (noAnswerRun > 1) return i18next.t('followUps:row.noAnswerRun', { count: noAnswerRun });
  return lastResult ? i18next.t(`result.${lastResult}`) : i18next.t('followUps:row.contacted');
}

/** Last: Needs time, 4 days ago */
export const lastContactText = (customer: Customer, now: Date): string | null =>
  customer.lastContactAt &&
  i18next.t('followUps:row.last', { what: lastOutcomeText(customer), when: agoText(customer.lastContactAt, now) });

export const quoted = (note: string): string => i18next.t('followUps:row.note', { note });

export function validityText(quotation: Quotation, today: string): string {
  const status = statusOn(quotation, today);
  const day = withWholeTimes(showDay(quotation.validUntil));
  if (status === 'expired') return i18next.t('followUps:row.ended', { day });
  if (status !== 'sent') return i18next.t(`quotationStatus.${status}`);
  return quotation.validUntil === today ? i18next.t('followUps:row.endsToday') : i18next.t('followUps:row.ends', { day });
}

/** Q-0042 · ₹16,992.00 · ends Fri 8 Jan */
export const quotationText = (quotation: Quotation, today: string, showMoney: (amount: string) => string): string =>
  joinWithDots(quotationReference(quotation), showMoney(quotation.total), validityText(quotation, today));

/** Q-0042 · Kitchen */
export function linksText({ quotations, projects }: RecordTables, { projectId, quotationId }: Links): string {
  const quotation = quotations.get(quotationId ?? '');
  return joinWithDots(quotation && quotationReference(quotation), projects.get(projectId ?? '')?.name);
}
