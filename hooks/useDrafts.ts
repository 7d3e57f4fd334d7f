import type { Drafts } from '../services/storage/Drafts';
import { useWorkspace } from './useWorkspace';

/** This user's half-typed forms. They survive a restart and a sign-out, and writing one re-renders nothing. */
export const useDrafts = (): Pick<Drafts, 'read' | 'write' | 'clear'> => useWorkspace().drafts;
