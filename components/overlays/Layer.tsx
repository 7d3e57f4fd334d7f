// Sheets and dialogs are drawn in the app's own tree, not in native modals: iOS presents only one of those at a time,
// and they would hide toasts and reminders. A layer's content sees only the contexts above OverlayHost.
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

interface LayerProps {
  children: ReactNode;
  onClose: () => void;
}

interface OpenLayer extends LayerProps {
  /** Its React key. A layer that opens as another closes gets the same one, and so takes over its views. */
  viewKey: number;
}

type OpenLayers = ReadonlyMap<string, OpenLayer>;

/** The open layers by id, in the order opened. */
export const useLayers = create<{ open: OpenLayers }>(() => ({ open: new Map() }));

export const topLayer = (): LayerProps | undefined => [...useLayers.getState().open.values()].at(-1);

function firstFreeKey(open: OpenLayers): number {
  const taken = new Set([...open.values()].map(({ viewKey }) => viewKey));
  let key = 0;
  while (taken.has(key)) key++;
  return key;
}

const withLayer = (open: OpenLayers, id: string, layer: LayerProps): OpenLayers =>
  new Map(open).set(id, { ...layer, viewKey: open.get(id)?.viewKey ?? firstFreeKey(open) });

export function Layer(layer: LayerProps): null {
  const id = useId();
  useLayoutEffect(() => useLayers.setState(({ open }) => ({ open: withLayer(open, id, layer) })), [id, layer]);
  useLayoutEffect(() => () => useLayers.setState(({ open }) => ({ open: new Map([...open].filter(([key]) => key !== id)) })), [id]);
  return null;
}
