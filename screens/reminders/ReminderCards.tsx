import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, Vibration } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminderControls, type ReminderCard } from '../../hooks/reminders/useReminders';
import { SPACE } from '../../utils/designTokens';
import { TopStrip } from './TopStrip';

const BUTTONS = {
  call: { icon: 'call', variant: 'outlined' },
  message: { icon: 'chat', variant: 'outlined' },
  inOneHour: { icon: 'snooze', variant: 'outlined' },
  done: { icon: 'check', variant: 'primary' },
} as const;

/** The newest reminder, which stays until it is answered. Earlier ones wait behind it. */
export function ReminderCards({ cards, newest }: { cards: readonly ReminderCard[]; newest: ReminderCard }): ReactElement {
  const { t } = useTranslation('reminders');
  const controls = useReminderControls();
  const act = useReminderActions();
  const { title, text, kind, contact } = newest;
  const answer = (action: 'open' | keyof typeof BUTTONS): void => {
    controls.dismiss([newest]);
    act({ reminder: newest, action });
  };

  // Only a card's arrival alerts: not a change of its words, nor its turn after the one in front is answered.
  const alerted = useRef(new Set<string>());
  useEffect(() => {
    if (alerted.current.has(newest.occasion)) return;
    for (const { occasion } of cards) alerted.current.add(occasion);
    // A browser refuses to vibrate unasked, and iOS has no live regions.
    if (Platform.OS !== 'web') Vibration.vibrate();
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(newest.title);
  }, [cards, newest]);

  return (
    <TopStrip label={t('card.region')}>
      <Row gap="xs" top>
        <Tappable onPress={() => answer('open')} style={styles.summary}>
          <Icon name="notifications-active" color="primary" />
          <Column fill gap="none">
            <AppText variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText variant="detail" numberOfLines={kind === 'followUp' ? 1 : 3} maxFontSizeMultiplier={1.5}>
              {text}
            </AppText>
          </Column>
        </Tappable>
        <IconButton icon="close" color="muted" label={t('card.dismiss')} onPress={() => controls.dismiss([newest])} />
      </Row>
      {kind === 'followUp' && (
        <Row wrap style={styles.buttons}>
          {([contact ?? 'call', 'inOneHour', 'done'] as const).map(action => (
            <ActionButton key={action} small grow {...BUTTONS[action]} label={t(`action.${action}`)} onPress={() => answer(action)} />
          ))}
        </Row>
      )}
      {cards.length > 1 && (
        <Row style={styles.others}>
          <AppText variant="detail" style={styles.count}>
            {t('card.more', { count: cards.length - 1 })}
          </AppText>
          <ActionButton small variant="quiet" label={t('card.dismissAll')} onPress={() => controls.dismiss(cards)} />
        </Row>
      )}
    </TopStrip>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  buttons: { paddingRight: SPACE.ms },
  others: { paddingRight: SPACE.xs, marginVertical: -SPACE.sm },
  count: { flex: 1 },
});
