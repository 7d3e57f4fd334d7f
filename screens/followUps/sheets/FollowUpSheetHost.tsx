import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { KeptLayer } from '../../../components/overlays/Layer';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { useReturnFromContact } from '../../../hooks/followUps/useCallOrMessage';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { closeAllSheets, closeSheet, useOpenSheets, type FollowUpSheet, type PlacedSheet } from '../../../stores/followUpSheets';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { BLANK_SUBJECT } from './blankSubject';
import { CancelSheet } from './CancelSheet';
import { CompletionSheet } from './CompletionSheet';
import { DetailSheet } from './DetailSheet';
import { MoveManySheet } from './MoveManySheet';
import { MoveSheet } from './MoveSheet';
import { ScheduleSheet } from './ScheduleSheet';

function OpenSheet({ sheet, onClose }: { sheet: FollowUpSheet; onClose: () => void }): ReactElement {
  const { schedule } = useFollowUpSheets();
  switch (sheet.kind) {
    case 'pickCustomer':
      return (
        <CustomerPickerSheet
          visible
          onClose={onClose}
          onPick={({ id }) => {
            onClose();
            schedule({ customerId: id });
          }}
        />
      );
    case 'schedule':
      return <ScheduleSheet {...sheet} onClose={onClose} />;
    case 'edit':
      return <ScheduleSheet customer={sheet.customer} links={sheet.followUp} editing={sheet.followUp} onClose={onClose} />;
    case 'complete':
    case 'log':
      return <CompletionSheet {...sheet} onClose={onClose} />;
    case 'move':
      return <MoveSheet {...sheet} onClose={onClose} />;
    case 'moveMany':
      return <MoveManySheet {...sheet} onClose={onClose} />;
    case 'cancel':
      return <CancelSheet {...sheet} onClose={onClose} />;
    case 'detail':
      return <DetailSheet {...sheet} onClose={onClose} />;
  }
}

const Placed = memo(function Placed({ placed: { key, sheet } }: { placed: PlacedSheet }): ReactElement {
  return <OpenSheet key={key} sheet={sheet} onClose={() => closeSheet(key)} />;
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
  const hasTime = useDeferredValue(useAfterPaint(!placed), false);
  return (
    <KeptLayer isOpen={!!placed}>{placed ? <Placed placed={placed} /> : hasTime && <OpenSheet sheet={blank} onClose={ignore} />}</KeptLayer>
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
