// Links into the phone's own apps. No service is called.
import { Platform } from 'react-native';

export type MessageApp = 'whatsapp' | 'sms';

// iOS wants the body after "&" and Android after "?". A browser may be on either, and both read "?&".
const BEFORE_SMS_BODY = Platform.select({ ios: '&', android: '?', default: '?&' });

export const callLink = (phoneE164: string): string => `tel:${phoneE164}`;

export function messageLink(app: MessageApp, phoneE164: string, text: string): string {
  const encoded = encodeURIComponent(text);
  return app === 'sms'
    ? `sms:${phoneE164}${BEFORE_SMS_BODY}body=${encoded}`
    : `whatsapp://send?phone=${phoneE164.slice(1)}&text=${encoded}`;
}

export const directionsLink = (address: string): string =>
  (Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=') + encodeURIComponent(address);
