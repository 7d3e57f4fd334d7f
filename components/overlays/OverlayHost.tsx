import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { captureBack } from '../internal/captureBack';
import { HiddenView } from '../internal/HiddenView';
import { ConfirmDialog } from './ConfirmDialog';
import { LayerIsOpen, useLayers } from './Layer';
import { ToastStack } from './ToastStack';

/** `depth` counts from 1 in the order opened, and is 0 for a layer that has closed. */
const DrawnLayer = memo(function DrawnLayer(props: { depth: number; isTop: boolean; content: ReactNode }): ReactElement {
  const { depth, isTop, content } = props;
  return (
    <HiddenView hidden={!depth} covered={!isTop} depth={depth} dropsLayout>
      <LayerIsOpen value={depth > 0}>{content}</LayerIsOpen>
    </HiddenView>
  );
});

function Layers(): ReactElement[] {
  const { contents, open } = useLayers();
  const openIds = [...open.keys()];
  const topId = openIds.at(-1);
  useEffect(() => {
    if (!topId) return undefined;
    return captureBack(() => useLayers.getState().open.get(topId)?.());
  }, [topId]);
  return [...contents].map(([id, content]) => (
    <DrawnLayer key={id} depth={openIds.indexOf(id) + 1} isTop={id === topId} content={content} />
  ));
}

/** Draws sheets, dialogs and toasts over its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useLayers(state => state.open.size > 0);
  // The field that had the keyboard is now covered or closed.
  useEffect(() => useLayers.subscribe((now, before) => now.open.size !== before.open.size && Keyboard.dismiss()), []);
  return (
    <View style={styles.fill}>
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
