import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../hooks/account/useSession';
import { useNotificationResponses } from '../../hooks/reminders/useNotificationResponses';
import { useReminderLifecycle } from '../../hooks/reminders/useReminderLifecycle';
import { useReminderState } from '../../hooks/reminders/useReminders';
import { PermissionQuestion } from './PermissionQuestion';
import { ReminderCards } from './ReminderCards';

function TrayResponses(): null {
  useNotificationResponses();
  return null;
}

function StripContent(): ReactElement | null {
  const cards = useReminderState(state => state.cards);
  const shouldAsk = useReminderState(
    state => state.permission === 'askable' && state.isSwitchedOn && !state.wasAsked && state.nextAt !== null
  );
  const newest = cards.at(-1);
  if (newest) return <ReminderCards cards={cards} newest={newest} />;
  return shouldAsk ? <PermissionQuestion /> : null;
}

/**
 * Shows reminders above its children. To them the strip is part of the top safe area, so screens, sheets and toasts
 * move below it: nothing is covered, nothing is remounted, and their keyboard handling keeps its measurements.
 */
export function ReminderHost({ children }: { children: ReactNode }): ReactElement {
  useReminderLifecycle();
  const isReady = useSession().phase === 'ready';
  const insets = useSafeAreaInsets();
  const [stripHeight, setStripHeight] = useState(0);
  const loweredInsets = useMemo(() => ({ ...insets, top: Math.max(insets.top, stripHeight) }), [insets, stripHeight]);
  return (
    <View style={styles.fill}>
      <View aria-live="polite" style={styles.strip} onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}>
        {isReady && <StripContent />}
      </View>
      <SafeAreaInsetsContext value={loweredInsets}>{children}</SafeAreaInsetsContext>
      {isReady && <TrayResponses />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, strip: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } });
