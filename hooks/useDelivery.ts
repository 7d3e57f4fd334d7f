import { useWorkspace } from './useWorkspace';

/** Resolves once the server has the record's queued writes, and the showroom has their effect. */
export const useDelivery = (): ((recordId: string) => Promise<void>) => useWorkspace().delivery;
