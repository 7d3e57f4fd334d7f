import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { KeptLayer } from '../../../components/overlays/Layer';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { useReturnFromContact } from '../../../hooks/followUps/useReturnFromContact';
import { closeAllSheets, closeSheet, useOpenSheets, type FollowUpSheet, type SheetEntry } from '../../../stores/followUpSheets';
import { AnySheet } from './AnySheet';
import { BLANK_FOLLOW_UP } from './blankFollowUp';

const OpenSheet = memo(function OpenSheet({ entry: { key, sheet } }: { entry: SheetEntry }): ReactElement {
  return <AnySheet key={key} sheet={sheet} onClose={() => closeSheet(key)} />;
});

/** The sheets of a day's calls, as they are drawn while they wait. */
const KEPT: readonly FollowUpSheet[] = [
  { kind: 'complete', ...BLANK_FOLLOW_UP },
  { kind: 'move', ...BLANK_FOLLOW_UP },
  { kind: 'detail', ...BLANK_FOLLOW_UP },
  { kind: 'schedule', customer: BLANK_FOLLOW_UP.customer, links: {} },
];

const ignore = (): void => undefined;

/** Drawn blank and hidden at low priority, before and after each use, so that a tap only has to fill it in. */
const KeptSheet = memo(function KeptSheet({ blank }: { blank: FollowUpSheet }): ReactElement {
  const entry = useOpenSheets(({ sheets }) => sheets.find(({ sheet, isFirstOfKind }) => isFirstOfKind && sheet.kind === blank.kind));
  // The frame after a save belongs to the list.
  const drawsBlank = useDeferredValue(useAfterPaint(useAfterPaint(!entry)), false);
  return (
    <KeptLayer isOpen={!!entry}>
      {entry ? <OpenSheet entry={entry} /> : drawsBlank && <AnySheet sheet={blank} onClose={ignore} />}
    </KeptLayer>
  );
});

const isKept = ({ sheet, isFirstOfKind }: SheetEntry): boolean => isFirstOfKind && KEPT.some(({ kind }) => kind === sheet.kind);

/** Mounted once while someone is signed in. */
export function FollowUpSheetHost(): ReactElement[] {
  useReturnFromContact();
  useEffect(() => closeAllSheets, []);
  const others = useOpenSheets(useShallow(({ sheets }) => sheets.filter(entry => !isKept(entry))));
  return [
    ...KEPT.map(blank => <KeptSheet key={blank.kind} blank={blank} />),
    ...others.map(entry => <OpenSheet key={entry.key} entry={entry} />),
  ];
}
