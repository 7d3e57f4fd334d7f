import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { TextField } from '../../../components/TextField';
import { isOwner, mayTakeFollowUp } from '../../../domain/access';
import { DEFAULT_PLAN, PLAN_AFTER_SHARING, type FollowUpPlan } from '../../../domain/followUps/proposals';
import { changedFields } from '../../../domain/recordChanges';
import type { Customer, FollowUp } from '../../../domain/records';
import { followUpCreate } from '../../../domain/requests/followUpRequests';
import { futureDueAt, useAppointment, useCalendar, usePendingAtOpening } from '../../../hooks/followUps/useAppointment';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { usePersistedForm } from '../../../hooks/forms/usePersistedForm';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { useSave } from '../../../hooks/records/useUserData';
import { showToast } from '../../../stores/feedback';
import type { Links } from '../../../stores/followUpSheets';
import { joinWithDots } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { newId } from '../../../utils/newId';
import { checkedText } from './checkedText';
import { PlanFields, PlanSummary } from './PlanFields';
import { useLinkNames } from './useLinkNames';

interface ScheduleSheetProps {
  customer: Customer;
  links: Links;
  /** The follow-up to edit; a new one is made without it. */
  editing?: FollowUp;
  afterSharing?: boolean;
  onClose: () => void;
}

function AssigneeChips({
  customer,
  value,
  onChange,
}: {
  customer: Customer;
  value: string;
  onChange: (id: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('followUps');
  const staff = useLocalRecords(localRecords => (isOwner(localRecords.me) ? localRecords.staff : null));
  const able = [...(staff?.values() ?? [])].filter(person => mayTakeFollowUp(person, customer));
  if (able.length < 2) return null;
  return (
    <ChipGroup
      label={t('plan.assignee')}
      options={able.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function ScheduleSheet({ customer, links, editing, afterSharing, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const save = useSave();
  const { move } = useFollowUpSaves();
  const { run, failure } = useLocalAction();
  const proposed = afterSharing ? PLAN_AFTER_SHARING : DEFAULT_PLAN;
  const [plan, setPlan] = useState<FollowUpPlan>(
    editing ? { channel: editing.channel, when: { kind: 'picked', at: editing.dueAt } } : proposed
  );
  const [assignedUserId, setAssignee] = useState((editing ?? customer).assignedUserId);
  const [typed, type, forget] = usePersistedForm(`purpose:${(editing ?? customer).id}`, { purpose: editing?.purpose ?? '' });
  const purpose = checkedText(followUpCreate.shape.purpose, typed.purpose);
  const planned = useAppointment(plan, useCalendar(assignedUserId, editing?.id), links.quotationId);
  // An overdue follow-up can be edited without moving it.
  const keepsTime = planned.at.toISOString() === editing?.dueAt;
  const appointment = { ...planned, isPast: planned.isPast && !keepsTime };
  const existing = usePendingAtOpening().find(({ customerId }) => !editing && customerId === customer.id);
  const refused = appointment.isPast || !!purpose.error;

  const finish = (work: () => Promise<void>): void => {
    if (refused) return;
    void run(async () => {
      await work();
      forget();
      onClose();
    });
  };

  const savePlan = async (): Promise<void> => {
    const fields = {
      dueAt: keepsTime ? editing.dueAt : futureDueAt(appointment),
      channel: plan.channel,
      purpose: purpose.value,
      assignedUserId,
    };
    if (editing) await save([{ kind: 'followUps', action: 'patch', id: editing.id, body: changedFields(editing, fields) }]);
    else await save([{ kind: 'followUps', action: 'create', id: newId(), body: { ...fields, ...links, customerId: customer.id } }]);
    showToast({ message: t(editing ? 'scheduling.edited' : 'scheduling.saved', { what: planText(fields) }) });
  };

  const moveExisting = async (followUp: FollowUp): Promise<void> => {
    const typedPurpose = purpose.value ? { purpose: purpose.value } : {};
    await move([{ followUp, dueAt: futureDueAt(appointment) }], typedPurpose);
  };

  const newTitle = afterSharing ? 'scheduling.afterShareTitle' : 'scheduling.title';
  return (
    <BottomSheet
      title={t(editing ? 'scheduling.editTitle' : newTitle)}
      subtitle={joinWithDots(customer.name, useLinkNames(links))}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          <PlanSummary plan={plan} appointment={appointment} />
          <ActionButton label={t('common:save')} disabled={refused} onPress={() => finish(savePlan)} />
        </>
      }
    >
      {existing && (
        <Notice
          icon="event-repeat"
          message={t('scheduling.existing', { what: joinWithDots(planText(existing), existing.purpose) })}
          action={{ label: t('scheduling.moveExisting'), onPress: () => finish(() => moveExisting(existing)) }}
        />
      )}
      <PlanFields plan={plan} appointment={appointment} onChange={setPlan} />
      <TextField
        label={t('plan.purpose')}
        placeholder={t('plan.purposeExample')}
        value={typed.purpose}
        error={purpose.error}
        onChangeText={text => type({ purpose: text })}
      />
      <AssigneeChips customer={customer} value={assignedUserId} onChange={setAssignee} />
    </BottomSheet>
  );
}
