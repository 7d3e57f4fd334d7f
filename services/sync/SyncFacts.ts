import type { SyncProgress } from '../../repositories/ChangeFeed';

export interface SyncFacts {
  online: boolean;
  /** The user asked for this sync, or it is taking long. A quick poll never shows. */
  syncing: boolean;
  /** Every write that the server does not have, those that need attention included. */
  unsentCount: number;
  attentionCount: number;
  progress: SyncProgress | null;
  error: Error | null;
}

export const IDLE: SyncFacts = { online: true, syncing: false, unsentCount: 0, attentionCount: 0, progress: null, error: null };

export type ReportFacts = (facts: Partial<SyncFacts>) => void;
