import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { holdInput } from './holdInput';
import { useLayers } from './Layer';
import { QuestionDialog } from './QuestionDialog';
import { ToastStack } from './ToastStack';

function Layers(): ReactElement[] {
  const layers = [...useLayers(state => state.layers)];
  const [topId] = layers.at(-1) ?? [];
  useEffect(() => {
    if (!topId) return undefined;
    return holdInput(() => useLayers.getState().layers.get(topId)?.onClose());
  }, [topId]);
  // Not collapsable, or a phone would move a sheet to another native parent when a second one covers it.
  return layers.map(([id, { content }]) => (
    <View key={id} collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={id !== topId}>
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
      <View role="main" style={styles.fill} aria-hidden={covered}>
        {children}
      </View>
      <QuestionDialog />
      <Layers />
      <ToastStack atTop={covered} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
