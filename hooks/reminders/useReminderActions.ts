import { useCallback } from 'react';
import { inOneHour } from '../../domain/followUps/slots';
import { i18next } from '../../locales/i18n';
import type { ReminderResponse } from '../../services/reminders/ReminderChannel';
import { showToast, toastFailure } from '../../stores/feedback';
import { useAppNavigation } from '../app/useAppNavigation';
import { useCallOrMessage } from '../followUps/useCallOrMessage';
import { useFollowUpSaves } from '../followUps/useFollowUpSaves';
import { useFollowUpSheets } from '../followUps/useFollowUpSheets';
import { useLocalRecordsReader } from '../records/useLocalRecords';

/** Does what a tap on a reminder, or one of its buttons, asks for. */
export function useReminderActions(): (response: ReminderResponse) => void {
  const read = useLocalRecordsReader();
  const sheets = useFollowUpSheets();
  const saves = useFollowUpSaves();
  const contact = useCallOrMessage();
  const { openTab } = useAppNavigation();
  return useCallback(
    ({ reminder: { id, kind }, action }) => {
      if (kind === 'test') return;
      const { me, followUps } = read();
      // An owner's lists hold everyone's follow-ups, and the reminder counted only their own.
      const staffId = me.role === 'owner' ? me.id : undefined;
      if (kind !== 'followUp') return openTab('FollowUps', { list: kind === 'morning' ? 'overdue' : 'today', staffId });
      const followUp = followUps.get(id);
      if (followUp?.status !== 'pending') return showToast({ message: i18next.t('followUps:completion.notPending') });
      switch (action) {
        case 'open':
          return sheets.show(id);
        case 'done':
          return sheets.complete(id);
        case 'call':
        case 'message':
          // The tray keeps the button that it was given, though the follow-up may since have become "Message: do not call".
          if (action === 'call' && followUp.channel === 'message') return sheets.show(id);
          return contact({ customerId: followUp.customerId, followUpId: id }, action);
        case 'inOneHour':
          return void saves.move([{ followUp, dueAt: inOneHour(new Date()).toISOString() }]).catch(toastFailure);
      }
    },
    [read, sheets, saves, contact, openTab]
  );
}
