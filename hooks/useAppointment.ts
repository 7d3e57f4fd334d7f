import { useMemo, useState } from 'react';
import { pendingFollowUps } from '../domain/followUps/lists';
import { appointmentFor, type Appointment, type Step } from '../domain/followUps/proposals';
import { clashesAt, diaryOf, isOpenOn, type Calendar } from '../domain/followUps/slots';
import { statusOn } from '../domain/quotationStatus';
import type { FollowUp } from '../domain/records';
import { RuleError } from '../domain/RuleError';
import { i18next } from '../locales/i18n';
import { showDay, showTime, showWeekday } from '../utils/displayFormats';
import { useNow, useToday } from './useClock';
import { useShowroom } from './useShowroom';
import { useShowroomReader } from './useShowroomReader';

/** The pending follow-ups when a sheet or form opened. Its proposed time then holds still, and its own save does not redraw it. */
export function usePendingAtOpening(): readonly FollowUp[] {
  const read = useShowroomReader();
  return useState(() => pendingFollowUps(read().followUps))[0];
}

/** `exceptId` is the follow-up being moved or completed, which no longer takes up its slot. */
export function useCalendar(assigneeId: string, exceptId?: string): Calendar {
  const pending = usePendingAtOpening();
  const hours = useShowroom(({ business }) => business);
  const diary = useMemo(() => diaryOf(pending, assigneeId, new Set(exceptId ? [exceptId] : [])), [pending, assigneeId, exceptId]);
  return { now: useNow(), hours, diary };
}

export const closedDayRemark = ({ at, closedDay }: Appointment): string | undefined =>
  closedDay && i18next.t('followUps:when.closed', { closed: showWeekday(closedDay), open: showWeekday(at) });

export interface ExplainedAppointment extends Appointment {
  /** Why the time is not the one asked for, or what it runs into. */
  remarks: string[];
  isPast: boolean;
}

export function useAppointment(step: Step, calendar: Calendar, quotationId?: string | null): ExplainedAppointment {
  const read = useShowroomReader();
  const today = useToday();
  const quotation = useShowroom(({ quotations }) => quotations.get(quotationId ?? ''));
  const validUntil = quotation && statusOn(quotation, today) === 'sent' ? quotation.validUntil : undefined;
  const appointment = appointmentFor(step, calendar, validUntil);
  const { at, broughtForward } = appointment;
  const clashes = step.when.kind === 'days' ? [] : clashesAt(at, calendar.diary);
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
