// Sheets and dialogs are drawn in the app's own tree, not in native modals: iOS presents only one of those at a time,
// and they would hide toasts and reminders. A layer's content sees only the contexts above OverlayHost.
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

interface LayerProps {
  children: ReactNode;
  onClose: () => void;
}

/** The open layers by id, in the order opened. */
export const useLayers = create<{ open: ReadonlyMap<string, LayerProps> }>(() => ({ open: new Map() }));

export const topLayer = (): LayerProps | undefined => [...useLayers.getState().open.values()].at(-1);

export function Layer(layer: LayerProps): null {
  const id = useId();
  useLayoutEffect(() => useLayers.setState(({ open }) => ({ open: new Map(open).set(id, layer) })), [id, layer]);
  useLayoutEffect(() => () => useLayers.setState(({ open }) => ({ open: new Map([...open].filter(([key]) => key !== id)) })), [id]);
  return null;
}
