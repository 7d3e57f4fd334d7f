import type { FetchProgress } from '../../repositories/api/ChangeFetcher';

export interface SyncProgressState extends FetchProgress {
  online: boolean;
  /** The user asked for this sync, or it is taking long. A quick poll never shows. */
  syncing: boolean;
  /** Every write that the server does not have, those that need attention included. */
  unsentCount: number;
  attentionCount: number;
  error: Error | null;
}

export const IDLE: SyncProgressState = {
  online: true,
  syncing: false,
  isStalled: false,
  unsentCount: 0,
  attentionCount: 0,
  progress: null,
  error: null,
};

export type ReportSyncState = (changes: Partial<SyncProgressState>) => void;
