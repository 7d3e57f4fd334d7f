import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Channel } from '../../domain/vocabulary';
import { openSheet } from '../../stores/followUpSheets';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSavedForms } from '../records/useUserData';

/** Stored on the device, because the system may end the app during the call. */
export interface OngoingContact {
  customerId?: string;
  followUpId?: string;
  quotationId?: string;
  channel?: Channel;
  startedAt: number;
  left: boolean;
}

export const ONGOING_CONTACT_KEY = 'contact-errand';
// iOS asks before it dials. If the app is still in view after this long, the user said no.
const LEAVE_WITHIN_MS = 60_000;
const RETURN_WITHIN_MS = 4 * 3_600_000;

/** Mounted once. Opens the completion sheet when the user comes back from a call or message. */
export function useReturnFromContact(): void {
  const read = useLocalRecordsReader();
  const savedForms = useSavedForms();
  useEffect(() => {
    const askForOutcome = ({ customerId, followUpId, quotationId, channel }: OngoingContact): void => {
      const { customers, followUps, quotations } = read();
      const followUp = followUps.get(followUpId ?? '');
      const customer = customers.get(customerId ?? followUp?.customerId ?? '');
      if (!customer) return;
      const links = { quotationId, projectId: quotations.get(quotationId ?? '')?.projectId };
      openSheet({ kind: 'complete', customer, channel, ...(followUp?.status === 'pending' ? { followUp } : { links }) });
    };
    const onChange = (state: string): void => {
      const ongoing = savedForms.read<OngoingContact>(ONGOING_CONTACT_KEY);
      if (!ongoing) return;
      const age = Date.now() - ongoing.startedAt;
      if (state === 'background' && age < LEAVE_WITHIN_MS) savedForms.write(ONGOING_CONTACT_KEY, { ...ongoing, left: true });
      if (state !== 'active' || !ongoing.left) return;
      savedForms.clear(ONGOING_CONTACT_KEY);
      if (age < RETURN_WITHIN_MS) askForOutcome(ongoing);
    };
    onChange('active');
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  }, [read, savedForms]);
}
