import { memo, useEffect, type ReactElement } from 'react';
import { useReturnFromContact } from '../../../hooks/followUps/useReturnFromContact';
import { closeAllSheets, closeSheet, useOpenSheets, type SheetEntry } from '../../../stores/followUpSheets';
import { SheetByKind } from './SheetByKind';

const OpenSheet = memo(function OpenSheet({ entry: { key, sheet } }: { entry: SheetEntry }): ReactElement {
  return <SheetByKind sheet={sheet} onClose={() => closeSheet(key)} />;
});

/** Mounted once while someone is signed in. */
export function FollowUpSheetHost(): ReactElement[] {
  useReturnFromContact();
  useEffect(() => closeAllSheets, []);
  return useOpenSheets(({ sheets }) => sheets).map(entry => <OpenSheet key={entry.key} entry={entry} />);
}
