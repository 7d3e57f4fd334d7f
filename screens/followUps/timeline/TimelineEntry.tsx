import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import type { IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { isCompletion, type TimelineItem } from '../../../domain/followUps/timeline';
import { SPACE, type Tone } from '../../../utils/designTokens';
import { joinWithDots, showDayAndTime, withWholeTimes } from '../../../utils/displayFormats';
import { quoted } from '../../../utils/followUpText';
import { entryLines, entryTitle, titledEvent, type TitledEvent } from './entryText';

const LOOKS: Record<TitledEvent | 'undone' | 'tooLate', [IconName, Tone]> = {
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
  undone: ['remove-done', 'muted'],
  tooLate: ['block', 'warning'],
};

interface TimelineEntryProps extends TimelineItem {
  onUndo?: () => void;
  onCorrect?: () => void;
}

export function TimelineEntry({ entry, note, isNoteEdited, isUndone, onUndo, onCorrect }: TimelineEntryProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const [icon, tone] = LOOKS[isUndone ? 'undone' : entry.detail.notApplied ? 'tooLate' : titledEvent(entry)];
  // On other entries, `completedAt` names the completion that they are about.
  const at = (isCompletion(entry) && entry.detail.completedAt) || entry.at;
  return (
    <Row top gap="ms" role="listitem">
      <Avatar icon={icon} tone={tone} />
      <Column fill gap="none">
        <AppText variant="label" color={isUndone ? 'muted' : 'text'} style={isUndone && styles.struck}>
          {entryTitle(entry)}
        </AppText>
        {!!note && (
          <AppText variant="detail" color={isUndone ? 'muted' : 'text'} selectable>
            {quoted(note)}
          </AppText>
        )}
        {entryLines(entry).map(line => (
          <AppText key={line} variant="detail" color="muted" selectable>
            {line}
          </AppText>
        ))}
        <AppText variant="detail" color="muted">
          {joinWithDots(
            entry.userName,
            withWholeTimes(showDayAndTime(at)),
            isNoteEdited && t('timeline.noteEdited'),
            isUndone && t('timeline.undone')
          )}
        </AppText>
        {(onUndo ?? onCorrect) && (
          <Row wrap style={styles.actions}>
            {onCorrect && <ActionButton small variant="quiet" label={t('timeline.correct')} onPress={onCorrect} />}
            {onUndo && <ActionButton small variant="quiet" label={t('common:undo')} onPress={onUndo} />}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  // Lines the buttons' words up with the text above them.
  actions: { marginLeft: -SPACE.sm, marginBottom: -SPACE.sm },
});
