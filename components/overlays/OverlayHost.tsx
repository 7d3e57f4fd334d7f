import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { captureBack } from '../internal/captureBack';
import { KEEP_FOCUS } from '../internal/doubleTap';
import { ConfirmDialog } from './ConfirmDialog';
import { topLayer, useLayers } from './Layer';
import { ToastStack } from './ToastStack';

function Layers(): ReactElement[] {
  const { open } = useLayers();
  const topId = [...open.keys()].at(-1);
  useEffect(() => (topId ? captureBack(() => topLayer()?.onClose()) : undefined), [topId]);
  // Not collapsable, or a phone would move a layer to another native parent as it is covered.
  return [...open].map(([id, { children, viewKey }]) => (
    <View key={viewKey} collapsable={false} aria-hidden={id !== topId} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ));
}

/** Draws sheets, dialogs and toasts over its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useLayers(state => state.open.size > 0);
  // The field that had the keyboard is now covered or closed.
  useEffect(() => useLayers.subscribe((now, before) => now.open.size !== before.open.size && Keyboard.dismiss()), []);
  return (
    <View {...KEEP_FOCUS} style={styles.fill}>
      <View role="main" style={styles.fill} aria-hidden={covered}>
        {children}
      </View>
      <ConfirmDialog />
      <Layers />
      <ToastStack atTop={covered} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
