// Sheets and dialogs are drawn in the app's own tree, not in native modals: iOS presents only one of those at a time,
// and they would hide toasts and reminders. A layer's content sees only the contexts above OverlayHost.
import { createContext, useContext, useId, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';
import { afterPaint } from '../../utils/afterPaint';

interface Layers {
  /** What is drawn, by layer. A kept layer stays here, out of sight, after it closes. */
  contents: ReadonlyMap<string, ReactNode>;
  /** The way to close each open layer, in the order opened. */
  open: ReadonlyMap<string, () => void>;
}

export const useLayers = create<Layers>(() => ({ contents: new Map(), open: new Map() }));

/** Tells a layer's content whether it is open, or only kept. */
export const LayerIsOpen = createContext(true);

const KeptLayerContext = createContext<{ id: string; isOpen: boolean } | null>(null);

const without = <Value,>(map: ReadonlyMap<string, Value>, id: string): ReadonlyMap<string, Value> =>
  map.has(id) ? new Map([...map].filter(([key]) => key !== id)) : map;

const close = (id: string): void => useLayers.setState(({ open }) => ({ open: without(open, id) }));
const discard = (id: string): void =>
  useLayers.setState(({ open, contents }) => ({ open: without(open, id), contents: without(contents, id) }));

export function Layer({ children, onClose }: { children: ReactNode; onClose: () => void }): null {
  const ownId = useId();
  const { id, isOpen } = useContext(KeptLayerContext) ?? { id: ownId, isOpen: true };
  useLayoutEffect(() => {
    useLayers.setState(({ contents, open }) => ({
      contents: new Map(contents).set(id, children),
      open: isOpen ? new Map(open).set(id, onClose) : open,
    }));
  });
  useLayoutEffect(
    () => () => {
      close(id);
      // Taking its views apart can wait until it is seen to have gone.
      if (id === ownId) afterPaint(() => useLayers.getState().open.has(id) || discard(id));
    },
    [id, ownId]
  );
  return null;
}

/**
 * The Layers that come and go beneath this, one at a time, share their views, so that opening one changes only what
 * differs from the last. While `isOpen` is false, the Layer is drawn out of sight.
 */
export function KeptLayer({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactElement {
  const id = useId();
  useLayoutEffect(() => () => discard(id), [id]);
  return <KeptLayerContext value={useMemo(() => ({ id, isOpen }), [id, isOpen])}>{children}</KeptLayerContext>;
}
