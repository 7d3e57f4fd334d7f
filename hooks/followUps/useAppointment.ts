import { useMemo, useState } from 'react';
import { pendingFollowUps } from '../../domain/followUps/lists';
import { appointmentFor, type Appointment, type FollowUpPlan } from '../../domain/followUps/proposals';
import { bookingsOf, clashesAt, isOpenOn, type Calendar } from '../../domain/followUps/slots';
import { statusOn } from '../../domain/quotationStatus';
import type { FollowUp } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { i18next } from '../../locales/i18n';
import { showDay, showTime, showWeekday } from '../../utils/displayFormats';
import { useNow, useToday } from '../app/useClock';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';

/** The pending follow-ups when a sheet or form opened. Its proposed time then holds still, and its own save does not redraw it. */
export function usePendingAtOpening(): readonly FollowUp[] {
  const read = useLocalRecordsReader();
  return useState(() => pendingFollowUps(read().followUps))[0];
}

/** `exceptId` is the follow-up being moved or completed, which no longer takes up its slot. */
export function useCalendar(assigneeId: string, exceptId?: string): Calendar {
  const pending = usePendingAtOpening();
  const hours = useLocalRecords(({ business }) => business);
  const bookings = useMemo(() => bookingsOf(pending, assigneeId, new Set(exceptId ? [exceptId] : [])), [pending, assigneeId, exceptId]);
  return { now: useNow(), hours, bookings };
}

export const closedDayRemark = ({ at, closedDay }: Appointment): string | undefined =>
  closedDay && i18next.t('followUps:when.closed', { closed: showWeekday(closedDay), open: showWeekday(at) });

export interface ExplainedAppointment extends Appointment {
  /** Why the time is not the one asked for, or what it runs into. */
  remarks: string[];
  isPast: boolean;
}

export function useAppointment(plan: FollowUpPlan, calendar: Calendar, quotationId?: string | null): ExplainedAppointment {
  const read = useLocalRecordsReader();
  const today = useToday();
  const quotation = useLocalRecords(({ quotations }) => quotations.get(quotationId ?? ''));
  const validUntil = quotation && statusOn(quotation, today) === 'sent' ? quotation.validUntil : undefined;
  const appointment = appointmentFor(plan, calendar, validUntil);
  const { at, broughtForward } = appointment;
  const clashes = plan.when.kind === 'days' ? [] : clashesAt(at, calendar.bookings);
  const [clash] = clashes;
  const name = read().customers.get(clash?.customerId ?? '')?.name ?? '';
  const remarks = [
    closedDayRemark(appointment),
    broughtForward && validUntil && i18next.t('followUps:when.broughtForward', { day: showDay(validUntil) }),
    !isOpenOn(at, calendar.hours) && i18next.t('followUps:when.closedAnyway', { day: showWeekday(at) }),
    clash && i18next.t('followUps:when.clash', { count: clashes.length, name, time: showTime(clash.dueAt) }),
  ];
  return { ...appointment, remarks: remarks.filter(remark => typeof remark === 'string'), isPast: at <= calendar.now };
}

/** Checked again on saving, since the minute may have turned. */
export function futureDueAt({ at }: Appointment): string {
  if (at.getTime() <= Date.now()) throw new RuleError('dueAt', i18next.t('followUps:when.past'));
  return at.toISOString();
}
