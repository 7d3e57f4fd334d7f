import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { KeptLayer } from '../../../components/overlays/Layer';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { useReturnFromContact } from '../../../hooks/followUps/useReturnFromContact';
import { closeAllSheets, closeSheet, useOpenSheets, type FollowUpSheet, type PlacedSheet } from '../../../stores/followUpSheets';
import { AnySheet } from './AnySheet';
import { BLANK_SUBJECT } from './blankSubject';

const Placed = memo(function Placed({ placed: { key, sheet } }: { placed: PlacedSheet }): ReactElement {
  return <AnySheet key={key} sheet={sheet} onClose={() => closeSheet(key)} />;
});

/** The sheets of a day's calls, as they are drawn while they wait. */
const KEPT: readonly FollowUpSheet[] = [
  { kind: 'complete', ...BLANK_SUBJECT },
  { kind: 'move', ...BLANK_SUBJECT },
  { kind: 'detail', ...BLANK_SUBJECT },
  { kind: 'schedule', customer: BLANK_SUBJECT.customer, links: {} },
];

const ignore = (): void => undefined;

/** Drawn out of sight when there is time, and wiped again after each use, so that a tap only has to fill it in. */
const KeptSheet = memo(function KeptSheet({ blank }: { blank: FollowUpSheet }): ReactElement {
  const placed = useOpenSheets(({ sheets }) => sheets.find(({ sheet, isFirstOfKind }) => isFirstOfKind && sheet.kind === blank.kind));
  // The frame after a save belongs to the list.
  const hasTime = useDeferredValue(useAfterPaint(useAfterPaint(!placed)), false);
  return (
    <KeptLayer isOpen={!!placed}>{placed ? <Placed placed={placed} /> : hasTime && <AnySheet sheet={blank} onClose={ignore} />}</KeptLayer>
  );
});

const isKept = ({ sheet, isFirstOfKind }: PlacedSheet): boolean => isFirstOfKind && KEPT.some(({ kind }) => kind === sheet.kind);

/** Mounted once while someone is signed in. */
export function FollowUpSheetHost(): ReactElement[] {
  useReturnFromContact();
  useEffect(() => closeAllSheets, []);
  const others = useOpenSheets(useShallow(({ sheets }) => sheets.filter(placed => !isKept(placed))));
  return [
    ...KEPT.map(blank => <KeptSheet key={blank.kind} blank={blank} />),
    ...others.map(placed => <Placed key={placed.key} placed={placed} />),
  ];
}
