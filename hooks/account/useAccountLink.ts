import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { appLinkFor, readAccountLink, type AccountLink } from '../../domain/accountLinks';
import { Refusal } from '../../domain/Refusal';
import { toastFailure } from '../../stores/feedback';
import { useArrivingLink, type ArrivedLink } from './useArrivingLink';
import { useSession } from './useSession';
import { useSignOut } from './useSignOut';

type LinkState = [AccountLink | null, (link: AccountLink | null) => void];

const OPEN_LINK_KEY = 'openLink';

/** The address no longer holds the link, so the browser's tab keeps it over a reload until its form is closed. */
function useOpenLink(): LinkState {
  const [link, setLink] = useState(() => (Platform.OS === 'web' ? readAccountLink(sessionStorage.getItem(OPEN_LINK_KEY) ?? '') : null));
  useEffect(() => {
    if (Platform.OS === 'web') sessionStorage.setItem(OPEN_LINK_KEY, link ? appLinkFor(link) : '');
  }, [link]);
  return [link, setLink];
}

/** The invite or reset link to act on. A signed-in user is asked first. */
export function useAccountLink(): LinkState {
  const { t } = useTranslation('account');
  const { phase, inspectLink, signOut } = useSession();
  const { confirmSignOut } = useSignOut();
  const [arrived, forgetArrived] = useArrivingLink();
  const [link, setLink] = useOpenLink();

  const signOutFor = async ({ serverUrl, token }: AccountLink): Promise<boolean> => {
    const message = t('link.signedIn.message', { server: serverUrl });
    if (!(await confirmSignOut({ title: t('link.signedIn.question'), message, confirmLabel: t('link.signedIn.action') }))) return false;
    // A link that no longer works should not cost the user their sign-in.
    await inspectLink(serverUrl, token);
    await signOut();
    return true;
  };

  const isUnused = ({ serverUrl, token }: AccountLink): Promise<boolean> =>
    inspectLink(serverUrl, token).then(
      () => true,
      (error: unknown) => !(error instanceof Refusal)
    );

  // A replayed link matters only to someone who left its form unfinished, such as to fetch a password.
  const shouldOpen = async ({ link: opened, isReplay }: ArrivedLink): Promise<boolean> =>
    phase === 'signedOut' || phase === 'accessRemoved' ? !isReplay || isUnused(opened) : !isReplay && signOutFor(opened);

  const take = useEffectEvent(async (opened: ArrivedLink) => {
    forgetArrived();
    try {
      if (await shouldOpen(opened)) setLink(opened.link);
    } catch (error) {
      toastFailure(error);
    }
  });

  // Until the stored session has been read, it is not known whether there is anyone to ask.
  const started = phase !== 'starting';
  useEffect(() => {
    if (started && arrived) void take(arrived);
  }, [started, arrived]);

  return [link, setLink];
}
