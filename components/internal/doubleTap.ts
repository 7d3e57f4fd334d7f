// The first tap of a pair often puts something new under the finger: a sheet, a screen, the next row. So for a moment
// after each tap, that spot takes no other. Taps anywhere else count at once.
import { Platform, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 400;
/** How far the second tap may stray, in points. The centres of two targets are always further apart. */
export const DOUBLE_TAP_SLOP = 28;

interface Tap {
  x: number;
  y: number;
  at: number;
}

/** The spot that TapShield covers. */
export const useShieldedTap = create<Tap | null>(() => null);

let lastTap: Tap | null = null;

/** A press by keyboard or screen reader has no place. The time is the touch's own, since a busy app hears of it late. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  return event && x && y ? { x, y, at: timestamp ?? event.timeStamp } : null;
}

function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const tap = tapOf(event);
  if (!tap || !lastTap) return false;
  return Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_MS && Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_SLOP;
}

/** A browser moves the focus at any tap, and a busy one can hear of the second after the shield has gone. */
export const KEEP_FOCUS: object | null =
  Platform.OS === 'web' ? { onMouseDown: (event: GestureResponderEvent) => isSecondTap(event) && event.preventDefault() } : null;

/** For a text field, which needs its own double taps, but whose keyboard can lift a button under the finger. */
export function noteTap(event: GestureResponderEvent): void {
  lastTap = tapOf(event);
}

export function shieldTap(event: GestureResponderEvent | undefined): void {
  lastTap = tapOf(event);
  if (lastTap) useShieldedTap.setState(lastTap, true);
}

/** Wraps a press handler. It checks for itself, because a second tap can land before the shield is drawn. */
export const ignoringSecondTap =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    if (isSecondTap(event)) return;
    shieldTap(event);
    onPress();
  };
