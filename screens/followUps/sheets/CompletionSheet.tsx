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
import { DEFAULT_STEP, stepAfter, type Step } from '../../../domain/followUps/proposals';
import type { Customer, FollowUp } from '../../../domain/records';
import { completionRequest, followUpCreate } from '../../../domain/requests/followUpRequests';
import { CONTACT_RESULTS, type Channel, type ContactResult } from '../../../domain/vocabulary';
import { useAfterCompletion } from '../../../hooks/useAfterCompletion';
import { futureDueAt, useAppointment, useCalendar } from '../../../hooks/useAppointment';
import { useLocalAttempt } from '../../../hooks/useAttempt';
import { useKeptState } from '../../../hooks/useKeptState';
import { useSave } from '../../../hooks/useSave';
import { afterPaint } from '../../../utils/afterPaint';
import { dotted } from '../../../utils/displayFormats';
import { channelName } from '../../../utils/followUpText';
import { newId } from '../../../utils/newId';
import { ChannelChips, StepFields, StepSummary } from '../StepFields';
import { checkedText } from './checkedText';
import { useLinkNames } from './useLinkNames';

interface CompletionDraft {
  result: ContactResult | null;
  note: string;
  /** How a logged contact was made. */
  channel: Channel;
  purpose: string;
  /** These two are null until the user sets them; till then the outcome decides. */
  wantsNext: boolean | null;
  step: Step | null;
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
  const { run, failure } = useLocalAttempt();
  const blank: CompletionDraft = { result: null, note: '', channel: 'call', purpose: followUp?.purpose ?? '', wantsNext: null, step: null };
  const [draft, change, forget] = useKeptState(`completion:${(followUp ?? customer).id}`, blank);
  const proposed = stepAfter(draft.result, customer.noAnswerRun);
  const step = draft.step ?? proposed ?? DEFAULT_STEP;
  const wantsNext = draft.wantsNext ?? !!(draft.step ?? proposed);
  const appointment = useAppointment(step, useCalendar((followUp ?? customer).assignedUserId, followUp?.id), followUp?.quotationId);
  const note = checkedText(completionRequest.shape.outcome, draft.note);
  const purpose = checkedText(followUpCreate.shape.purpose, draft.purpose);
  const refused = !!note.error || (wantsNext && (appointment.isPast || !!purpose.error));

  const saveCompletion = async (): Promise<void> => {
    const id = followUp?.id ?? newId();
    const next = wantsNext ? { id: newId(), dueAt: futureDueAt(appointment), channel: step.channel, purpose: purpose.value } : null;
    const body = { result: draft.result, outcome: note.value, completedAt: new Date().toISOString(), next };
    if (followUp) await save([{ kind: 'followUps', action: 'complete', id, body }]);
    else await save([{ kind: 'followUps', action: 'log', id, body: { ...body, customerId: customer.id, channel: draft.channel } }]);
    forget();
    onClose();
    afterPaint(() => afterCompletion(id, next));
  };

  const switchesToMessage = !draft.step && proposed?.channel === 'message';
  const remarks = switchesToMessage ? [t('completion.thirdUnanswered', { count: customer.noAnswerRun + 1 })] : [];
  return (
    <BottomSheet
      title={t(followUp ? 'completion.title' : 'logContact')}
      subtitle={dotted(customer.name, followUp && channelName(followUp.channel), useLinkNames(followUp ?? {}))}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          {wantsNext ? (
            <StepSummary step={step} appointment={{ ...appointment, remarks: [...remarks, ...appointment.remarks] }} />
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
      {wantsNext && <StepFields step={step} appointment={appointment} onChange={chosen => change({ step: chosen })} />}
      {wantsNext && (
        <TextField label={t('plan.purpose')} value={draft.purpose} error={purpose.error} onChangeText={text => change({ purpose: text })} />
      )}
    </BottomSheet>
  );
}
