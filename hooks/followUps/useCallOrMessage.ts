import { canOpenURL, openURL } from 'expo-linking';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Customer } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import { openSheet, type PhoneChoice } from '../../stores/followUpSheets';
import { callLink, messageLink, type MessageApp } from '../../utils/contactLinks';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSavedForms } from '../records/useUserData';
import { useMessageText } from './useMessageText';
import { ONGOING_CONTACT_KEY, type OngoingContact } from './useReturnFromContact';

export interface ContactTarget {
  customerId: string;
  followUpId?: string;
  /** Given on the quotation's own page. */
  quotationId?: string;
}

/** 'message' is whichever app was chosen last. */
type ContactWay = 'call' | 'message' | MessageApp;

const MESSAGE_APP_KEY = 'message-app';

// A browser says yes to every link, so it starts with the app that every phone has.
const firstMessageApp = async (): Promise<MessageApp> =>
  Platform.OS !== 'web' && (await canOpenURL('whatsapp://send').catch(() => false)) ? 'whatsapp' : 'sms';

/** Opens the phone's own app, after asking which number where there are two. */
export function useCallOrMessage(): (target: ContactTarget, way: ContactWay) => void {
  const read = useLocalRecordsReader();
  const savedForms = useSavedForms();
  const textFor = useMessageText();
  return useMemo(() => {
    async function openPhoneApp(target: ContactTarget, customer: Customer, number: PhoneChoice, way: ContactWay): Promise<void> {
      const lastApp = savedForms.read<MessageApp>(MESSAGE_APP_KEY);
      const app = way === 'message' ? (lastApp ?? (await firstMessageApp())) : way;
      if (app !== 'call') savedForms.write(MESSAGE_APP_KEY, app);
      const channel = app === 'call' ? 'call' : 'message';
      savedForms.write(ONGOING_CONTACT_KEY, { ...target, channel, startedAt: Date.now(), left: false } satisfies OngoingContact);
      try {
        await openURL(app === 'call' ? callLink(number.e164) : messageLink(app, number.e164, textFor(customer, target)));
      } catch {
        savedForms.write(MESSAGE_APP_KEY, lastApp === app ? undefined : lastApp);
        savedForms.clear(ONGOING_CONTACT_KEY);
        const bySms = { label: i18next.t('followUps:contact.bySms'), onPress: () => void openPhoneApp(target, customer, number, 'sms') };
        showToast({ message: i18next.t('followUps:contact.failed', number), action: app === 'whatsapp' ? bySms : undefined });
      }
    }
    return (target, way) => {
      const customer = read().customers.get(target.customerId);
      if (!customer) return;
      const onPick = (number: PhoneChoice): void => void openPhoneApp(target, customer, number, way);
      if (customer.otherPhoneE164) openSheet({ kind: 'pickNumber', customer, isCall: way === 'call', onPick });
      else onPick({ phone: customer.phone, e164: customer.phoneE164 });
    };
  }, [read, savedForms, textFor]);
}
