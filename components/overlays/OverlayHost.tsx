import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { onCloseGesture } from './closeGesture';
import { useLayers } from './Layer';
import { QuestionDialog } from './QuestionDialog';
import { ToastStack } from './ToastStack';

// `inert` is the browser's; the phones ignore it.
const COVERED = { 'aria-hidden': true, inert: true };

function Layers(): ReactElement[] {
  const layers = [...useLayers(state => state.layers)];
  const [topId] = layers.at(-1) ?? [];
  useEffect(() => {
    if (!topId) return undefined;
    return onCloseGesture(() => useLayers.getState().layers.get(topId)?.onClose());
  }, [topId]);
  return layers.map(([id, { content }]) => (
    <View key={id} style={StyleSheet.absoluteFill} {...(id !== topId && COVERED)}>
      {content}
    </View>
  ));
}

/** Draws sheets, dialogs and toasts over its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useLayers(state => state.layers.size > 0);
  // KeyboardAvoidingView only hears of a keyboard that opens after it mounts.
  useEffect(() => useLayers.subscribe((now, before) => now.layers.size > before.layers.size && Keyboard.dismiss()), []);
  return (
    <View style={styles.fill}>
      <View role="main" style={styles.fill} {...(covered && COVERED)}>
        {children}
      </View>
      <QuestionDialog />
      <Layers />
      <ToastStack atTop={covered} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
