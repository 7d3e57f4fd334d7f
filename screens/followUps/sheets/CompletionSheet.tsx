import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Column } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import type { ContactOrigin } from '../../../domain/followUps/contacts';
import type { FollowUpPlan } from '../../../domain/followUps/proposals';
import { useContactForm } from '../../../hooks/followUps/useContactForm';
import { useAssigneeText, useLinksText } from '../../../hooks/followUps/useFollowUpLabels';
import { joinWithDots, NO_BREAK } from '../../../utils/displayFormats';
import { agoText, channelName, planText, quoted } from '../../../utils/followUpText';
import { ChannelChips } from '../plan/ChannelChips';
import { PlanDetails } from '../plan/PlanDetails';
import { PlanSummary } from '../plan/PlanSummary';
import { TimeControl } from '../plan/TimeControl';
import { ChoiceRow } from './ChoiceRow';
import { ContactNote } from './ContactNote';
import { LostReasonChips } from './LostReasonChips';
import { OutcomeTiles } from './OutcomeTiles';

/** Records any contact: a follow-up that is done, or a call or visit that nobody planned. */
export function CompletionSheet({ onClose, ...origin }: ContactOrigin & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const { customer, followUp } = origin;
  const { values, change, text, hasErrors, work, contact, dueTime, submit, failure } = useContactForm(origin, onClose);
  const { planned, completes, plan, wantsNext, links, assignedUserId } = contact;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [isAddingNumber, setIsAddingNumber] = useState(false);
  const assignee = useAssigneeText(assignedUserId);
  const plannedFor = useAssigneeText(planned?.assignedUserId);
  const plannedText = planned && joinWithDots(planText(planned), plannedFor);
  const purpose = { ...text('purpose'), value: contact.purpose };
  const showsDetails = (wantsNext && isUnfolded) || !!purpose.error;
  const changePlan = (changed: Partial<FollowUpPlan>): void => change({ plan: { ...plan, ...changed } });

  const switchesToMessage = !values.plan && plan.channel === 'message';
  const remarks = [
    ...(switchesToMessage ? [t('completion.thirdUnanswered', { count: customer.noAnswerRun + 1 })] : []),
    ...dueTime.remarks,
  ];
  const { lastNote, lastNoteAt } = customer;
  return (
    <BottomSheet
      title={t(followUp || origin.channel ? 'completion.title' : 'logContact')}
      subtitle={joinWithDots(customer.name, followUp && channelName(contact.channel), useLinksText(links))}
      onClose={onClose}
      showsEnd={showsDetails}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          {wantsNext ? (
            <PlanSummary
              channel={plan.channel}
              dueTime={{ ...dueTime, remarks }}
              details={joinWithDots(assignee, contact.purpose)}
              fold={{ isOpen: showsDetails, onToggle: () => setIsUnfolded(!showsDetails) }}
            />
          ) : (
            <AppText color="muted">
              {plannedText && !completes ? t('completion.stillPlanned', { what: plannedText }) : t('completion.noNext')}
            </AppText>
          )}
          <ActionButton label={t('common:save')} disabled={hasErrors || (wantsNext && dueTime.isPast)} onPress={submit} />
        </>
      }
    >
      {!!lastNote && !!lastNoteAt && (
        <AppText variant="detail" numberOfLines={2}>
          {t('completion.lastNote', {
            note: quoted(lastNote),
            when: agoText(lastNoteAt, dueTime.calendar.now).replaceAll(' ', NO_BREAK),
          })}
        </AppText>
      )}
      <OutcomeTiles value={values.result} onChange={result => change({ result })} />
      {values.result === 'not_interested' && <LostReasonChips value={values.lostReason} onChange={lostReason => change({ lostReason })} />}
      <ContactNote
        isAdding={isAddingNumber}
        onAdd={() => setIsAddingNumber(true)}
        note={text('note')}
        hasOtherPhone={!!customer.otherPhone}
        otherPhone={text('otherPhone', true)}
        otherPhoneName={text('otherPhoneName')}
      />
      {!followUp && <ChannelChips label={t('completion.how')} value={contact.channel} onChange={channel => change({ channel })} />}
      <Column gap="xs">
        {planned && (
          <ChoiceRow
            role="checkbox"
            label={t('completion.alsoComplete')}
            hint={joinWithDots(plannedText, planned.purpose)}
            chosen={!!completes}
            onPress={() => change({ completesPlanned: !completes })}
          />
        )}
        <SwitchRow label={t('completion.next')} value={wantsNext} onChange={value => change({ wantsNext: value })} />
        {wantsNext && <TimeControl when={plan.when} dueTime={dueTime} onChange={when => changePlan({ when })} />}
      </Column>
      {showsDetails && (
        <PlanDetails
          {...{ customer, work, purpose, links, assignedUserId }}
          channel={plan.channel}
          onChannel={channel => changePlan({ channel })}
          onChange={change}
        />
      )}
    </BottomSheet>
  );
}
