import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Row } from '../../../components/Stack';
import type { FollowUp } from '../../../domain/records';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useRowContactButton } from '../../../hooks/followUps/useRowContactButton';
import { SPACE } from '../../../utils/designTokens';
import { CHANNEL_ICONS } from '../channelIcons';

export const RowButtons = memo(function RowButtons({ followUp, name }: { followUp: FollowUp; name: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const { move, complete } = useFollowUpSheets();
  const reachOut = useRowContactButton();
  const reach = followUp.channel === 'message' ? 'message' : 'call';
  const action = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: t('actionOn', { action: label, name }),
  });
  return (
    <Row wrap style={styles.buttons}>
      <ActionButton
        small
        grow
        variant="outlined"
        icon={CHANNEL_ICONS[reach]}
        {...action(t(`contact.${reach}`))}
        onPress={() => reachOut(followUp)}
      />
      <ActionButton small grow variant="outlined" icon="update" {...action(t('move'))} onPress={() => move(followUp.id)} />
      <ActionButton small grow variant="tonal" icon="check" {...action(t('done'))} onPress={() => complete(followUp.id)} />
    </Row>
  );
});

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACE.ms, paddingBottom: SPACE.ms } });
