import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { Activity, ActivityEvent } from '../../domain/activity';
import type { Tone } from '../../utils/designTokens';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';
import { channelName } from '../../utils/followUpText';

const LOOKS = {
  scheduled: ['event', 'muted'],
  moved: ['update', 'muted'],
  edited: ['edit', 'muted'],
  reassigned: ['swap-horiz', 'muted'],
  completed: ['check', 'success'],
  logged: ['check', 'success'],
  cancelled: ['event-busy', 'muted'],
  reopened: ['undo', 'warning'],
  shared: ['send', 'primary'],
  revised: ['content-copy', 'primary'],
  accepted: ['thumb-up', 'success'],
  rejected: ['thumb-down', 'danger'],
} satisfies Partial<Record<ActivityEvent, [IconName, Tone]>>;

const hasLook = (event: ActivityEvent): event is keyof typeof LOOKS => event in LOOKS;

export function TimelineEntry({ entry, onUndo }: { entry: Activity; onUndo?: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const { channel, dueAt, fromDueAt, label: number = '', version = 1, result, note, purpose, assigneeName = '' } = entry.detail;
  const event = hasLook(entry.detail.event) ? entry.detail.event : 'edited';
  const [icon, tone] = LOOKS[event];
  const title = t(`timeline.${event}`, {
    channel: channel ? channelName(channel) : t('timeline.followUp'),
    due: dueAt ? showDayAndTime(dueAt) : '',
    assignee: assigneeName,
    quotation: t(version > 1 ? 'timeline.quotationVersion' : 'timeline.quotation', { number, version }),
  });
  const about = event === 'moved' && fromDueAt ? t('timeline.movedFrom', { due: showDayAndTime(fromDueAt) }) : purpose;
  return (
    <Row top gap="ms" role="listitem">
      <Avatar icon={icon} tone={tone} />
      <Column fill gap="none">
        <AppText variant="label">{joinWithDots(title, result && t(`common:result.${result}`))}</AppText>
        {!!note && (
          <AppText variant="detail" selectable>
            {t('row.note', { note })}
          </AppText>
        )}
        {!!about && (
          <AppText variant="detail" color="muted">
            {about}
          </AppText>
        )}
        <AppText variant="detail" color="muted">
          {joinWithDots(entry.userName, showDayAndTime(entry.detail.completedAt ?? entry.at))}
        </AppText>
      </Column>
      {onUndo && <ActionButton small variant="quiet" label={t('common:undo')} onPress={onUndo} />}
    </Row>
  );
}
