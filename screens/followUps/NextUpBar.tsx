import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../contexts/appearance';
import { nextDueFollowUp } from '../../domain/followUps/lists';
import { useDayBounds } from '../../hooks/app/useClock';
import { useOnScreenChange } from '../../hooks/app/useOnScreenChange';
import { useCallOrMessage } from '../../hooks/followUps/useCallOrMessage';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useUndoCompletion } from '../../hooks/followUps/useUndoCompletion';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { setJustSaved, useOpenSheets, type JustSaved } from '../../stores/followUpSheets';
import { READABLE, SPACE } from '../../utils/designTokens';
import { joinWithDots, withWholeTimes } from '../../utils/displayFormats';
import { channelName } from '../../utils/followUpText';
import { CHANNEL_ICONS } from './channelIcons';

const dismiss = (): void => setJustSaved(null);

/** After a completion: Undo, and the next follow-up due. */
export function NextUpBar(): ReactElement | null {
  const justSaved = useOpenSheets(state => state.justSaved);
  return justSaved && <NextUpContent {...justSaved} />;
}

function NextUpContent({ followUp: finished, completedAt, message }: JustSaved): ReactElement | null {
  const { t } = useTranslation(['followUps', 'common']);
  const styles = useStyles();
  const undo = useUndoCompletion();
  const { show } = useFollowUpSheets();
  const contact = useCallOrMessage();
  const day = useDayBounds();
  const followUps = useLocalRecords(localRecords => localRecords.followUps);
  const next = useMemo(() => nextDueFollowUp(followUps, finished, day), [followUps, finished, day]);
  const name = useLocalRecords(({ customers }) => customers.get(next?.followUp.customerId ?? '')?.name);
  useOnScreenChange(dismiss);
  if (!next) return null;
  const { followUp, position, total } = next;
  const way = followUp.channel === 'message' ? 'message' : 'call';
  return (
    <View role="region" aria-label={t('nextUp.label')} style={styles.bar}>
      <Row gap="none" style={styles.line}>
        <AppText variant="detail" color="muted" aria-live="polite" numberOfLines={2} style={styles.fill}>
          {withWholeTimes(message)}
        </AppText>
        <ActionButton small variant="quiet" label={t('common:undo')} onPress={() => undo(finished.id, completedAt)} />
        <IconButton icon="close" color="muted" label={t('nextUp.close')} onPress={dismiss} />
      </Row>
      <Row style={[styles.line, styles.next]}>
        <Tappable onPress={() => show(followUp.id)} style={styles.fill}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="detail" numberOfLines={1}>
            {joinWithDots(t('nextUp.progress', { position, total }), followUp.purpose ?? channelName(followUp.channel))}
          </AppText>
        </Tappable>
        <ActionButton
          icon={CHANNEL_ICONS[way]}
          label={t(`contact.${way}`)}
          onPress={() => contact({ customerId: followUp.customerId, followUpId: followUp.id }, way)}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.primaryTint },
  line: { ...READABLE, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  next: { paddingRight: SPACE.md, paddingBottom: SPACE.ms },
  fill: { flex: 1, justifyContent: 'center' },
}));
