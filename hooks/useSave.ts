import type { Write } from '../domain/writes';
import { useWorkspace } from './useWorkspace';

/** Stores all the writes or none, shows them at once, and sends them in order. */
export const useSave = (): ((writes: Write[]) => Promise<void>) => useWorkspace().save;
