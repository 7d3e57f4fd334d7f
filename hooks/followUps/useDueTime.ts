import { useMemo, useState } from 'react';
import { asDay } from '../../domain/days';
import { inquiryWorkOf, isUndecided, type InquiryWork } from '../../domain/followUps/inquiryWork';
import { pendingFollowUps } from '../../domain/followUps/lists';
import { resolveDueTime, type ResolvedDueTime, type FollowUpPlan } from '../../domain/followUps/proposals';
import { bookingsOf, clashesAt, isOpenOn, isWithinHours, type Calendar } from '../../domain/followUps/slots';
import type { FollowUp, Quotation } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { i18next } from '../../locales/i18n';
import { showDay, showTime, showWeekday } from '../../utils/displayFormats';
import { quotationReference } from '../../utils/quotationLabels';
import { useNow } from '../app/useClock';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';

/** The pending follow-ups when a sheet or form opened. Its proposed time then holds still, and its own save does not redraw it. */
export function usePendingAtOpening(): readonly FollowUp[] {
  const read = useLocalRecordsReader();
  return useState(() => pendingFollowUps(read().followUps))[0];
}

/** What was open with a customer when a sheet opened, so that a sync changes nothing under the user's finger. */
export function useWorkAtOpening(customerId: string): InquiryWork {
  const read = useLocalRecordsReader();
  return useState(() => inquiryWorkOf(read(), customerId))[0];
}

/** The calendar of one person or several. `exceptId` is the follow-up being moved or completed, which no longer takes up its slot. */
export function useCalendar(assignees: string | ReadonlySet<string>, exceptId?: string): Calendar {
  const pending = usePendingAtOpening();
  const hours = useLocalRecords(({ business }) => business);
  const now = useNow();
  const bookings = useMemo(() => bookingsOf(pending, assignees, new Set(exceptId ? [exceptId] : [])), [pending, assignees, exceptId]);
  return useMemo(() => ({ now, hours, bookings }), [now, hours, bookings]);
}

export const closedDayRemark = ({ at, closedDay }: ResolvedDueTime): string | undefined =>
  closedDay && i18next.t('followUps:when.closed', { closed: showWeekday(closedDay), open: showWeekday(at) });

function hoursRemark(at: Date, { hours }: Calendar): string | undefined {
  if (!isOpenOn(at, hours)) return i18next.t('followUps:when.closedAnyway', { day: showWeekday(at) });
  return isWithinHours(at, hours) ? undefined : i18next.t('followUps:when.outsideHours');
}

function quotationRemark({ at, broughtForward }: ResolvedDueTime, quotation: Quotation, now: Date): string | undefined {
  const words = { quotation: quotationReference(quotation), day: showDay(quotation.validUntil) };
  if (broughtForward) return i18next.t('followUps:when.broughtForward', words);
  if (asDay(at) <= quotation.validUntil) return undefined;
  return i18next.t(quotation.validUntil < asDay(now) ? 'followUps:when.ended' : 'followUps:when.afterEnd', words);
}

/** The warnings under a chosen time: a closed day, the quotation's end, opening hours. */
export function timeRemarks(dueTime: ResolvedDueTime, calendar: Calendar, quotation?: Quotation): string[] {
  const remarks = [
    closedDayRemark(dueTime),
    quotation && quotationRemark(dueTime, quotation, calendar.now),
    hoursRemark(dueTime.at, calendar),
  ];
  return remarks.filter(remark => remark !== undefined);
}

export interface ExplainedDueTime extends ResolvedDueTime {
  calendar: Calendar;
  /** The linked quotation, while it is undecided. */
  quotation: Quotation | undefined;
  remarks: string[];
  isPast: boolean;
}

export function useDueTime(plan: FollowUpPlan, calendar: Calendar, quotationId?: string | null): ExplainedDueTime {
  const linked = useLocalRecords(({ quotations }) => quotations.get(quotationId ?? ''));
  const quotation = linked && isUndecided(linked) ? linked : undefined;
  const dueTime = resolveDueTime(plan, calendar, quotation?.validUntil);
  // A day's own slot is the best that it has, so only a time that the user named can be said to clash.
  const { when } = plan;
  const isNamed = when.kind === 'hour' || when.kind === 'picked' || (when.kind === 'day' && when.hour !== undefined);
  const clashes = isNamed ? clashesAt(dueTime.at, calendar.bookings) : [];
  const [clash] = clashes;
  const name = useLocalRecords(({ customers }) => customers.get(clash?.customerId ?? '')?.name ?? '');
  const remarks = timeRemarks(dueTime, calendar, quotation);
  if (clash) remarks.push(i18next.t('followUps:when.clash', { count: clashes.length, name, time: showTime(clash.dueAt) }));
  return { ...dueTime, calendar, quotation, remarks, isPast: when.kind !== 'unchanged' && dueTime.at <= calendar.now };
}

/** Checked again on saving, since the minute may have turned. */
export function futureDueAt({ at }: ResolvedDueTime): string {
  if (at.getTime() <= Date.now()) throw new RuleError('dueAt', i18next.t('followUps:when.past'));
  return at.toISOString();
}
