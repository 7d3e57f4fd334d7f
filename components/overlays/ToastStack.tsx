import { memo, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/appearance';
import { dismissToast, useFeedback, type ToastRequest } from '../../stores/feedback';
import { ACTION_CLEARANCE, RADIUS, READABLE, SPACE, TAB_BAR_HEIGHT } from '../../utils/designTokens';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';

const SHORTEST_MS = 4_000;
const WITH_ACTION_MS = 8_000;
const MS_PER_CHARACTER = 70;
const OVER_ANY_LAYER = 1_000;

const ToastBar = memo(function ToastBar({ id, message, action }: ToastRequest & { id: number }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), Math.max(action ? WITH_ACTION_MS : SHORTEST_MS, message.length * MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [id, message, action]);
  const act = (): void => {
    dismissToast(id);
    action?.onPress();
  };
  return (
    <Row style={[styles.toast, !action && styles.untouchable]}>
      <AppText variant="detail" color="onInverse" numberOfLines={5} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <AppText variant="label" color="inverseAccent">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
});

const noteHeight = ({ nativeEvent }: LayoutChangeEvent): void => useFeedback.setState({ toastsHeight: nativeEvent.layout.height });

/** Clear of the screen's main action, or at the top while a sheet is open. */
export function ToastStack({ atTop }: { atTop: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useFeedback(state => state.toasts);
  const lift = useFeedback(state => state.toastLift);
  const place = atTop ? { top: insets.top + SPACE.sm } : { bottom: insets.bottom + TAB_BAR_HEIGHT + lift + ACTION_CLEARANCE };
  return (
    <View role="status" aria-live="polite" onLayout={noteHeight} style={[styles.stack, place]}>
      {toasts.map(toast => (
        <ToastBar key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stack: { position: 'absolute', zIndex: OVER_ANY_LAYER, left: SPACE.md, right: SPACE.md, gap: SPACE.sm, pointerEvents: 'box-none' },
  toast: {
    ...READABLE,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: palette.inverse,
    boxShadow: `0 3px 10px ${palette.shadow}`,
  },
  untouchable: { pointerEvents: 'none', paddingRight: SPACE.md },
  message: { flex: 1, paddingVertical: SPACE.ms },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.md },
}));
