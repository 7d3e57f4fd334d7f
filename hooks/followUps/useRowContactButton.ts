import { useQuery } from '@tanstack/react-query';
import { canOpenURL } from 'expo-linking';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import type { FollowUp } from '../../domain/records';
import { useCallOrMessage } from './useCallOrMessage';
import { useFollowUpSheets } from './useFollowUpSheets';

// A browser says yes to every link.
const IS_PHONE = Platform.OS !== 'web';
const findWhatsApp = async (): Promise<boolean> => IS_PHONE && canOpenURL('whatsapp://send');

export const useHasWhatsApp = (): boolean => !!useQuery({ queryKey: ['whatsApp'], queryFn: findWhatsApp, enabled: IS_PHONE }).data;

/** A row's one contact button: dials, or messages, letting the user choose the app where there are two. */
export function useRowContactButton(): (followUp: FollowUp) => void {
  const contact = useCallOrMessage();
  const { show } = useFollowUpSheets();
  return useCallback(
    async ({ id, customerId, channel }) => {
      if (channel === 'message' && (await findWhatsApp().catch(() => false))) show(id);
      else contact({ customerId, followUpId: id }, channel === 'message' ? 'sms' : 'call');
    },
    [contact, show]
  );
}
