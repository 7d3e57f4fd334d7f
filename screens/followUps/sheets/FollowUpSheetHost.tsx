import { useEffect, type ReactElement } from 'react';
import { closeAllSheets, closeSheet, useOpenSheets, type FollowUpSheet } from '../../../contexts/followUpSheets';
import { useReturnFromContact } from '../../../hooks/useContact';
import { useFollowUpSheets } from '../../../hooks/useFollowUpSheets';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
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

/** Mounted once while someone is signed in. */
export function FollowUpSheetHost(): ReactElement[] {
  useReturnFromContact();
  useEffect(() => closeAllSheets, []);
  return useOpenSheets(state => state.sheets).map(({ key, ...sheet }) => (
    <OpenSheet key={key} sheet={sheet} onClose={() => closeSheet(key)} />
  ));
}
