import { openURL } from 'expo-linking';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../contexts/feedback';
import { i18next } from '../locales/i18n';
import { useDrafts } from './useDrafts';
import { useFollowUpSheets } from './useFollowUpSheets';
import { useShowroomReader } from './useShowroomReader';

const LINKS = {
  call: (phoneE164: string) => `tel:${phoneE164}`,
  sms: (phoneE164: string) => `sms:${phoneE164}`,
  whatsapp: (phoneE164: string) => `whatsapp://send?phone=${phoneE164.slice(1)}`,
};

type ContactWay = keyof typeof LINKS;

/** Kept as a draft, because the system may end the app during the call. */
interface Errand {
  followUpId: string;
  startedAt: number;
  left: boolean;
}

const ERRAND = 'contact-errand';
// iOS asks before it dials. If the app is still in view after this long, the user said no.
const LEAVE_WITHIN_MS = 60_000;
const RETURN_WITHIN_MS = 4 * 3_600_000;

export function useContact(): (target: { customerId: string; followUpId?: string }, way: ContactWay) => void {
  const read = useShowroomReader();
  const drafts = useDrafts();
  return useCallback(
    ({ customerId, followUpId }, way) => {
      const customer = read().customers.get(customerId);
      if (!customer) return;
      if (followUpId) drafts.write(ERRAND, { followUpId, startedAt: Date.now(), left: false } satisfies Errand);
      openURL(LINKS[way](customer.phoneE164)).catch(() => {
        drafts.clear(ERRAND);
        showToast({ message: i18next.t('followUps:contact.failed', { phone: customer.phone }) });
      });
    },
    [read, drafts]
  );
}

/** Mounted once. Opens the completion sheet when the user comes back from a call or message. */
export function useReturnFromContact(): void {
  const read = useShowroomReader();
  const drafts = useDrafts();
  const { complete } = useFollowUpSheets();
  useEffect(() => {
    const onChange = (state: string): void => {
      const errand = drafts.read<Errand>(ERRAND);
      if (!errand) return;
      const age = Date.now() - errand.startedAt;
      if (state === 'background' && age < LEAVE_WITHIN_MS) drafts.write(ERRAND, { ...errand, left: true });
      if (state !== 'active' || !errand.left) return;
      drafts.clear(ERRAND);
      if (age < RETURN_WITHIN_MS && read().followUps.get(errand.followUpId)?.status === 'pending') complete(errand.followUpId);
    };
    onChange('active');
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  }, [read, drafts, complete]);
}
