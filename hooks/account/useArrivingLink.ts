import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { v5 as hashedId } from 'uuid';
import { useServices } from '../../contexts/ServicesContext';
import { readAccountLink, type AccountLink } from '../../domain/accountLinks';
import { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';

export interface ArrivedLink {
  link: AccountLink;
  /** A phone hands over the link that first started the app again at every restart, exactly as if it had been tapped. */
  isReplay: boolean;
}

const LAUNCH_LINK_KEY = 'launch';

/** Only a hash is stored, since the token is as good as a password. */
async function hasLaunchedBefore({ token }: AccountLink, storage: NamespacedStorage): Promise<boolean> {
  const hash = hashedId(token, hashedId.URL);
  const former = await storage.get(LAUNCH_LINK_KEY).catch(() => undefined);
  await storage.set(LAUNCH_LINK_KEY, hash).catch(() => undefined);
  return hash === former;
}

/** The link that started the app, or reached it while running, and the way to forget it. */
export function useArrivingLink(): [ArrivedLink | null, forget: () => void] {
  const { storage } = useServices().adapters;
  const [arrived, setArrived] = useState<ArrivedLink | null>(null);
  useEffect(() => {
    const read = async (url: string | null, isAtLaunch: boolean): Promise<void> => {
      const link = readAccountLink(url ?? '');
      if (!link) return;
      const isInBrowser = Platform.OS === 'web';
      // The token leaves the address bar and the Back button's history, so a reload does not bring it again.
      if (isInBrowser) window.history.replaceState(null, '', '/app/');
      setArrived({
        link,
        isReplay: isAtLaunch && !isInBrowser && (await hasLaunchedBefore(link, new NamespacedStorage(storage, 'links'))),
      });
    };
    void Linking.getInitialURL().then(url => read(url, true));
    const subscription = Linking.addEventListener('url', ({ url }) => void read(url, false));
    return () => subscription.remove();
  }, [storage]);
  return [arrived, () => setArrived(null)];
}
