import { openURL } from 'expo-linking';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSavedForms } from '../records/useUserData';
import { useFollowUpSheets } from './useFollowUpSheets';

const LINKS = {
  call: (phoneE164: string) => `tel:${phoneE164}`,
  sms: (phoneE164: string) => `sms:${phoneE164}`,
  whatsapp: (phoneE164: string) => `whatsapp://send?phone=${phoneE164.slice(1)}`,
};

export interface ContactTarget {
  customerId: string;
  followUpId?: string;
  quotationId?: string;
}

type ContactWay = keyof typeof LINKS;

/** Kept as a draft, because the system may end the app during the call. */
interface OngoingContact {
  followUpId: string;
  startedAt: number;
  left: boolean;
}

const ONGOING_CONTACT_KEY = 'contact-errand';
// iOS asks before it dials. If the app is still in view after this long, the user said no.
const LEAVE_WITHIN_MS = 60_000;
const RETURN_WITHIN_MS = 4 * 3_600_000;

export function useCallOrMessage(): (target: ContactTarget, way: ContactWay) => void {
  const read = useLocalRecordsReader();
  const savedForms = useSavedForms();
  return useCallback(
    ({ customerId, followUpId }, way) => {
      const customer = read().customers.get(customerId);
      if (!customer) return;
      if (followUpId) savedForms.write(ONGOING_CONTACT_KEY, { followUpId, startedAt: Date.now(), left: false } satisfies OngoingContact);
      openURL(LINKS[way](customer.phoneE164)).catch(() => {
        savedForms.clear(ONGOING_CONTACT_KEY);
        showToast({ message: i18next.t('followUps:contact.failed', { phone: customer.phone }) });
      });
    },
    [read, savedForms]
  );
}

/** Mounted once. Opens the completion sheet when the user comes back from a call or message. */
export function useReturnFromContact(): void {
  const read = useLocalRecordsReader();
  const savedForms = useSavedForms();
  const { complete } = useFollowUpSheets();
  useEffect(() => {
    const onChange = (state: string): void => {
      const ongoing = savedForms.read<OngoingContact>(ONGOING_CONTACT_KEY);
      if (!ongoing) return;
      const age = Date.now() - ongoing.startedAt;
      if (state === 'background' && age < LEAVE_WITHIN_MS) savedForms.write(ONGOING_CONTACT_KEY, { ...ongoing, left: true });
      if (state !== 'active' || !ongoing.left) return;
      savedForms.clear(ONGOING_CONTACT_KEY);
      if (age < RETURN_WITHIN_MS && read().followUps.get(ongoing.followUpId)?.status === 'pending') complete(ongoing.followUpId);
    };
    onChange('active');
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  }, [read, savedForms, complete]);
}
