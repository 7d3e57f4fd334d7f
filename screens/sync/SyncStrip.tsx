import type { ReactElement } from 'react';
import { NoticeBar } from './NoticeBar';
import { SyncStatusBar } from './SyncStatusBar';

/** All that the sync has to say, above the tabs. */
export function SyncStrip(): ReactElement {
  return (
    <>
      <NoticeBar />
      <SyncStatusBar />
    </>
  );
}
