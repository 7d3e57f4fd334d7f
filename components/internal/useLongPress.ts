import { useState } from 'react';
import type { GestureResponderEvent, PressableProps, Role } from 'react-native';
import { shieldTap } from './doubleTap';

interface LongPress {
  /** The role to keep until the finger lifts. A browser replaces an element whose role changes, and would never hear it lift. */
  heldRole: Role | null;
  handlers: Pick<PressableProps, 'onLongPress' | 'onPressOut'> | undefined;
}

export function useLongPress(role: Role, onLongPress: (() => void) | undefined): LongPress {
  const [heldRole, setHeldRole] = useState<Role | null>(null);
  const handlers = onLongPress && {
    onLongPress() {
      setHeldRole(role);
      onLongPress();
    },
    onPressOut(event: GestureResponderEvent) {
      // A browser may go on to click whatever the long press has moved under the finger.
      if (heldRole) shieldTap(event);
      setHeldRole(null);
    },
  };
  return { heldRole, handlers };
}
