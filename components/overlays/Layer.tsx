// Sheets and dialogs are drawn in the app's own tree, not in native modals: iOS presents only one of those at a time,
// and they would hide toasts and reminders. A layer's content sees only the contexts above OverlayHost.
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

interface OpenLayer {
  content: ReactNode;
  onClose: () => void;
}

/** In the order opened. */
export const useLayers = create<{ layers: ReadonlyMap<string, OpenLayer> }>(() => ({ layers: new Map() }));

export function Layer({ children, onClose }: { children: ReactNode; onClose: () => void }): null {
  const id = useId();
  useLayoutEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: new Map(layers).set(id, { content: children, onClose }) }));
  });
  useLayoutEffect(() => () => useLayers.setState(({ layers }) => ({ layers: new Map([...layers].filter(([key]) => key !== id)) })), [id]);
  return null;
}
