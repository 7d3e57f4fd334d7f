import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Row } from '../../../components/Stack';
import type { FollowUp } from '../../../domain/records';
import { useCallOrMessage } from '../../../hooks/followUps/useCallOrMessage';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { SPACE } from '../../../utils/designTokens';
import { CHANNEL_ICONS } from '../channelIcons';

export const RowButtons = memo(function RowButtons({ followUp, name }: { followUp: FollowUp; name: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const { move, complete } = useFollowUpSheets();
  const contact = useCallOrMessage();
  const { id, customerId } = followUp;
  const way = followUp.channel === 'message' ? 'message' : 'call';
  const named = (label: string): { label: string; spokenLabel: string } => ({ label, spokenLabel: t('actionOn', { action: label, name }) });
  return (
    <Row wrap gap="none" style={styles.buttons}>
      <ActionButton
        small
        grow
        variant="quiet"
        icon={CHANNEL_ICONS[way]}
        {...named(t(`contact.${way}`))}
        onPress={() => contact({ customerId, followUpId: id }, way)}
      />
      <ActionButton small grow variant="quiet" icon="update" {...named(t('move'))} onPress={() => move(id)} />
      <ActionButton small grow variant="tonal" icon="check" {...named(t('done'))} onPress={() => complete(id)} />
    </Row>
  );
});

const styles = StyleSheet.create({ buttons: { padding: SPACE.xs, paddingTop: 0 } });
