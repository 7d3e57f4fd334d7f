import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useAssigneeText, useLinksText } from '../../../hooks/followUps/useFollowUpLabels';
import { useScheduleForm, type ScheduleOrigin } from '../../../hooks/followUps/useScheduleForm';
import { joinWithDots, withWholeTimes } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { PlanDetails } from '../plan/PlanDetails';
import { PlanSummary } from '../plan/PlanSummary';
import { TimeControl } from '../plan/TimeControl';

export function ScheduleSheet({ onClose, ...origin }: ScheduleOrigin & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const { customer, editing, afterSharing } = origin;
  const { values, change, text, work, dueTime, existing, isFinished, isRefused, submit, moveExisting, failure } = useScheduleForm(
    origin,
    onClose
  );
  const { when, channel, links, assignedUserId } = values;
  // An edit is seldom about the time, which Move is for.
  const [isUnfolded, setIsUnfolded] = useState(!!editing);
  const purpose = text('purpose');
  const showsDetails = isUnfolded || !!purpose.error;
  const assignee = useAssigneeText(assignedUserId);
  const existingFor = useAssigneeText(existing?.assignedUserId);
  const newTitle = afterSharing ? 'scheduling.afterShareTitle' : 'scheduling.title';
  return (
    <BottomSheet
      title={t(editing ? 'scheduling.editTitle' : newTitle)}
      subtitle={joinWithDots(customer.name, useLinksText(links))}
      onClose={onClose}
      showsEnd={showsDetails && !editing}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          {isFinished && <Banner tone="warning" message={t('scheduling.finished')} />}
          <PlanSummary
            channel={channel}
            dueTime={dueTime}
            details={joinWithDots(assignee, values.purpose.trim())}
            fold={{ isOpen: showsDetails, onToggle: () => setIsUnfolded(!showsDetails) }}
          />
          <ActionButton label={t(isFinished ? 'scheduling.anew' : 'common:save')} disabled={isRefused} onPress={submit} />
        </>
      }
    >
      {existing && (
        <Banner
          icon="event-repeat"
          message={t('scheduling.existing', { what: joinWithDots(withWholeTimes(planText(existing)), existing.purpose, existingFor) })}
          action={isRefused ? undefined : { label: t('scheduling.moveExisting'), onPress: moveExisting }}
        />
      )}
      <TimeControl when={when} dueTime={dueTime} onChange={chosen => change({ when: chosen })} />
      {showsDetails && (
        <PlanDetails
          {...{ customer, work, channel, purpose, links, assignedUserId }}
          onChannel={chosen => change({ channel: chosen })}
          onChange={change}
        />
      )}
    </BottomSheet>
  );
}
