import { useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useServices } from '../contexts/ServicesContext';
import type { Overlay } from '../services/sync/overlay/overlaid';
import type { Workspace } from '../services/sync/Workspace';

export type ReadyWorkspace = Workspace & { view: StoreApi<Overlay> };

/** For the data hooks. A screen keeps the workspace that it mounted in, so sign-out cannot pull it away mid-render. */
export function useWorkspace(): ReadyWorkspace {
  const { session } = useServices();
  const [workspace] = useState(session.current);
  if (!workspace?.view) throw new Error('The data hooks work only in the phase “ready”');
  return workspace as ReadyWorkspace;
}
