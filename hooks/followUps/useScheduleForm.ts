import { z } from 'zod';
import { hasLinks, linksOf, linksOrDefault, plannedFollowUp, type InquiryWork, type Links } from '../../domain/followUps/inquiryWork';
import type { PlanFields } from '../../domain/followUps/moves';
import { DEFAULT_PLAN, PLAN_AFTER_SHARING, type FollowUpPlan } from '../../domain/followUps/proposals';
import { changedFields } from '../../domain/recordChanges';
import type { Customer, FollowUp } from '../../domain/records';
import { followUpCreate } from '../../domain/requests/followUpRequests';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import { planText } from '../../utils/followUpText';
import { newId } from '../../utils/newId';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';
import { futureDueAt, useDueTime, useCalendar, useWorkAtOpening, type ExplainedDueTime } from './useDueTime';
import { stillPending, useFollowUpSaves, useIsFinished, useSaveWithHaptic } from './useFollowUpSaves';
import { useSheetForm, type SheetForm } from './useSheetForm';

const TEXTS = z.object({ purpose: followUpCreate.shape.purpose });

export interface ScheduleOrigin {
  customer: Customer;
  links: Partial<Links>;
  /** The follow-up to edit; a new one is made without it. */
  editing?: FollowUp;
  afterSharing?: boolean;
}

interface ScheduleValues extends FollowUpPlan {
  purpose: string;
  assignedUserId: string;
  links: Links;
}

interface ScheduleFormState extends Pick<SheetForm<ScheduleValues>, 'values' | 'change' | 'text'> {
  work: InquiryWork;
  dueTime: ExplainedDueTime;
  /** One that the customer has already, which can be moved in place of adding another. */
  existing: FollowUp | undefined;
  /** The one being edited has been completed or cancelled meanwhile, so Save schedules what the sheet shows anew. */
  isFinished: boolean;
  isRefused: boolean;
  submit: () => void;
  moveExisting: () => void;
  failure: string | null;
}

function startingValues({ customer, links, editing, afterSharing }: ScheduleOrigin, work: InquiryWork): ScheduleValues {
  if (editing) {
    const { channel, dueAt, purpose, assignedUserId } = editing;
    return { channel, when: { kind: 'unchanged', at: dueAt }, purpose: purpose ?? '', assignedUserId, links: linksOf(editing) };
  }
  const plan = afterSharing ? PLAN_AFTER_SHARING : DEFAULT_PLAN;
  return { ...plan, purpose: '', assignedUserId: customer.assignedUserId, links: linksOrDefault(links, work) };
}

/** The scheduling sheet's state, and its saves. */
export function useScheduleForm(origin: ScheduleOrigin, onSaved: () => void): ScheduleFormState {
  const { customer, editing } = origin;
  const [save, read, { move }] = [useSaveWithHaptic(), useLocalRecordsReader(), useFollowUpSaves()];
  const userId = useLocalRecords(({ me }) => me.id);
  const work = useWorkAtOpening(customer.id);
  const start = startingValues(origin, work);
  // An edit that is closed unsaved is gone. A new one keeps only what was typed.
  const persist = editing ? undefined : { key: `purpose:${customer.id}`, only: ['purpose'] };
  const { form, forget, hasErrors, values, ...fields } = useSheetForm(TEXTS, start, persist);
  const isFinished = useIsFinished(editing?.id);
  const planned = useDueTime(values, useCalendar(values.assignedUserId, editing?.id), values.links.quotationId);
  const dueTime = isFinished ? { ...planned, isPast: planned.at <= planned.calendar.now } : planned;
  const existing = editing ? undefined : plannedFollowUp(work.pending, userId, values.links.quotationId);

  const shownFields = (): PlanFields => ({
    dueAt: values.when.kind === 'unchanged' ? values.when.at : futureDueAt(dueTime),
    channel: values.channel,
    purpose: TEXTS.parse(values).purpose ?? null,
    assignedUserId: values.assignedUserId,
    ...values.links,
  });

  async function create(shown: PlanFields): Promise<void> {
    await save([{ kind: 'followUps', action: 'create', id: newId(), body: { ...shown, customerId: customer.id } }]);
    showToast({ message: i18next.t('followUps:scheduling.saved', { what: planText(shown) }) });
  }

  async function edit(before: FollowUp, shown: PlanFields): Promise<void> {
    const body = changedFields<PlanFields>(before, shown);
    if (!Object.keys(body).length) return;
    stillPending(read(), [before]);
    await save([{ kind: 'followUps', action: 'patch', id: before.id, body: { ...body, updatedAt: before.updatedAt } }]);
    showToast({ message: i18next.t('followUps:scheduling.edited', { what: planText(read().followUps.get(before.id) ?? shown) }) });
  }

  // Where the sheet shows no purpose or links, the follow-up keeps its own.
  function moveTo(followUp: FollowUp, { purpose, projectId, quotationId, ...shown }: PlanFields): Promise<void> {
    const showsLinks = hasLinks(values.links) || hasLinks(start.links);
    return move([{ followUp, ...shown, ...(purpose && { purpose }), ...(showsLinks && { projectId, quotationId }) }]);
  }

  const saving = useFormSubmit(form, () =>
    (editing && !isFinished ? edit(editing, shownFields()) : create(shownFields())).then(forget).then(onSaved)
  );
  const moving = useFormSubmit(form, async () => existing && moveTo(existing, shownFields()).then(forget).then(onSaved));
  return {
    ...{ ...fields, values, work, dueTime, existing, isFinished },
    isRefused: hasErrors || dueTime.isPast,
    submit: saving.submit,
    moveExisting: moving.submit,
    failure: saving.failure ?? moving.failure,
  };
}
