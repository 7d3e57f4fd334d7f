// The phrases that rows, sheets and toasts share.
import { daysSince } from '../domain/followUps/lists';
import { statusOn } from '../domain/quotationStatus';
import type { Customer, FollowUp, Quotation } from '../domain/records';
import type { Channel } from '../domain/vocabulary';
import { i18next } from '../locales/i18n';
import { joinWithDots, showDay, showDayAndTime } from './displayFormats';

export const channelName = (channel: Channel): string => i18next.t(`channel.${channel}`);

/** Call · Thu 7 Jan, 10:15 */
export const planText = ({ channel, dueAt }: Pick<FollowUp, 'channel' | 'dueAt'>): string =>
  joinWithDots(channelName(channel), showDayAndTime(dueAt));

export function agoText(moment: string, now: Date): string {
  const count = daysSince(moment, now);
  return count > 0 ? i18next.t('followUps:ago.days', { count }) : i18next.t('followUps:ago.today');
}

/** Last: Needs time, 4 days ago */
export function lastContactText({ lastResult, lastContactAt, noAnswerRun }: Customer, now: Date): string | null {
  if (!lastContactAt) return null;
  const result = lastResult ? i18next.t(`result.${lastResult}`) : i18next.t('followUps:row.contacted');
  const what = noAnswerRun > 1 ? i18next.t('followUps:row.noAnswerRun', { count: noAnswerRun }) : result;
  return i18next.t('followUps:row.last', { what, when: agoText(lastContactAt, now) });
}

function validityText(quotation: Quotation, today: string): string {
  const status = statusOn(quotation, today);
  const day = showDay(quotation.validUntil);
  if (status === 'expired') return i18next.t('followUps:row.ended', { day });
  if (status !== 'sent') return i18next.t(`quotationStatus.${status}`);
  return quotation.validUntil === today ? i18next.t('followUps:row.endsToday') : i18next.t('followUps:row.ends', { day });
}

/** Q-0042 · ₹16,992.00 · ends Fri 8 Jan */
export const quotationText = (quotation: Quotation, today: string, showMoney: (amount: string) => string): string =>
  joinWithDots(quotation.number, showMoney(quotation.total), validityText(quotation, today));
