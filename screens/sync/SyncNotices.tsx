/** Notices now show in `SyncStrip`. */
export const SyncNotices = (): null => null;
