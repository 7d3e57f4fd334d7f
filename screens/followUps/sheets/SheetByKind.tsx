import type { ReactElement } from 'react';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import type { FollowUpSheet } from '../../../stores/followUpSheets';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { CancelSheet } from './CancelSheet';
import { CompletionSheet } from './CompletionSheet';
import { CorrectNoteSheet } from './CorrectNoteSheet';
import { DetailSheet } from './DetailSheet';
import { MoveManySheet } from './MoveManySheet';
import { MoveSheet } from './MoveSheet';
import { PickNumberSheet } from './PickNumberSheet';
import { RejectSheet } from './RejectSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { CloseInquirySheet } from './CloseInquirySheet';

export function SheetByKind({ sheet, onClose }: { sheet: FollowUpSheet; onClose: () => void }): ReactElement {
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
      return <CompletionSheet {...sheet} onClose={onClose} />;
    case 'closeInquiry':
      return <CloseInquirySheet {...sheet} onClose={onClose} />;
    case 'reject':
      return <RejectSheet {...sheet} onClose={onClose} />;
    case 'move':
      return <MoveSheet {...sheet} onClose={onClose} />;
    case 'moveMany':
      return <MoveManySheet {...sheet} onClose={onClose} />;
    case 'cancel':
      return <CancelSheet {...sheet} onClose={onClose} />;
    case 'detail':
      return <DetailSheet {...sheet} onClose={onClose} />;
    case 'pickNumber':
      return <PickNumberSheet {...sheet} onClose={onClose} />;
    case 'correctNote':
      return <CorrectNoteSheet {...sheet} onClose={onClose} />;
  }
}
