import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ChipGroup, type ChipGroupProps } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { steady } from '../../../components/steady';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { DEFAULT_PLAN, planAfter, type FollowUpPlan } from '../../../domain/followUps/proposals';
import type { Customer, FollowUp } from '../../../domain/records';
import { completionRequest, followUpCreate } from '../../../domain/requests/followUpRequests';
import { CONTACT_RESULTS, type Channel, type ContactResult } from '../../../domain/vocabulary';
import { useAfterCompletion } from '../../../hooks/followUps/useAfterCompletion';
import { futureDueAt, useAppointment, useCalendar } from '../../../hooks/followUps/useAppointment';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { usePersistedForm } from '../../../hooks/forms/usePersistedForm';
import { useSave } from '../../../hooks/records/useUserData';
import { afterPaint } from '../../../utils/afterPaint';
import { joinWithDots } from '../../../utils/displayFormats';
import { channelName } from '../../../utils/followUpText';
import { newId } from '../../../utils/newId';
import { checkedText } from './checkedText';
import { ChannelChips, PlanFields, PlanSummary } from './PlanFields';
import { useLinkNames } from './useLinkNames';

interface CompletionForm {
  result: ContactResult | null;
  note: string;
  /** How a logged contact was made. */
  channel: Channel;
  purpose: string;
  /** These two are null until the user sets them; till then the outcome decides. */
  wantsNext: boolean | null;
  plan: FollowUpPlan | null;
}

const OutcomeChips = steady('onChange', function OutcomeChips(props: Omit<ChipGroupProps<ContactResult>, 'options'>): ReactElement {
  const { t } = useTranslation();
  return <ChipGroup grow options={CONTACT_RESULTS.map(value => ({ value, label: t(`result.${value}`) }))} {...props} />;
});

interface CompletionSheetProps {
  customer: Customer;
  /** Without one, the sheet logs a contact that was never scheduled. */
  followUp?: FollowUp;
  onClose: () => void;
}

export function CompletionSheet({ customer, followUp, onClose }: CompletionSheetProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const save = useSave();
  const afterCompletion = useAfterCompletion();
  const { run, failure } = useLocalAction();
  const blank: CompletionForm = { result: null, note: '', channel: 'call', purpose: followUp?.purpose ?? '', wantsNext: null, plan: null };
  const [draft, change, forget] = usePersistedForm(`completion:${(followUp ?? customer).id}`, blank);
  const proposed = planAfter(draft.result, customer.noAnswerRun);
  const plan = draft.plan ?? proposed ?? DEFAULT_PLAN;
  const wantsNext = draft.wantsNext ?? !!(draft.plan ?? proposed);
  const appointment = useAppointment(plan, useCalendar((followUp ?? customer).assignedUserId, followUp?.id), followUp?.quotationId);
  const note = checkedText(completionRequest.shape.outcome, draft.note);
  const purpose = checkedText(followUpCreate.shape.purpose, draft.purpose);
  const refused = !!note.error || (wantsNext && (appointment.isPast || !!purpose.error));

  const saveCompletion = async (): Promise<void> => {
    const id = followUp?.id ?? newId();
    const next = wantsNext ? { id: newId(), dueAt: futureDueAt(appointment), channel: plan.channel, purpose: purpose.value } : null;
    const body = { result: draft.result, outcome: note.value, completedAt: new Date().toISOString(), next };
    if (followUp) await save([{ kind: 'followUps', action: 'complete', id, body }]);
    else await save([{ kind: 'followUps', action: 'log', id, body: { ...body, customerId: customer.id, channel: draft.channel } }]);
    forget();
    onClose();
    afterPaint(() => afterCompletion(id, next));
  };

  const switchesToMessage = !draft.plan && proposed?.channel === 'message';
  const remarks = switchesToMessage ? [t('completion.thirdUnanswered', { count: customer.noAnswerRun + 1 })] : [];
  return (
    <BottomSheet
      title={t(followUp ? 'completion.title' : 'logContact')}
      subtitle={joinWithDots(customer.name, followUp && channelName(followUp.channel), useLinkNames(followUp ?? {}))}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          {wantsNext ? (
            <PlanSummary plan={plan} appointment={{ ...appointment, remarks: [...remarks, ...appointment.remarks] }} />
          ) : (
            <AppText color="muted">{t('completion.noNext')}</AppText>
          )}
          <ActionButton label={t('common:save')} disabled={refused} onPress={() => run(saveCompletion)} />
        </>
      }
    >
      {!followUp && <ChannelChips label={t('completion.how')} value={draft.channel} onChange={channel => change({ channel })} />}
      <OutcomeChips
        hideLabel={!!followUp}
        label={t('completion.outcome')}
        value={draft.result}
        onChange={result => change({ result: result === draft.result ? null : result })}
      />
      <TextField
        multiline
        label={t('completion.note')}
        value={draft.note}
        error={note.error}
        onChangeText={text => change({ note: text })}
      />
      <SwitchRow label={t('completion.next')} value={wantsNext} onChange={value => change({ wantsNext: value })} />
      {wantsNext && <PlanFields plan={plan} appointment={appointment} onChange={chosen => change({ plan: chosen })} />}
      {wantsNext && (
        <TextField label={t('plan.purpose')} value={draft.purpose} error={purpose.error} onChangeText={text => change({ purpose: text })} />
      )}
    </BottomSheet>
  );
}
