import type { ReactElement, ReactNode } from 'react';
import { useAccountLink } from '../hooks/account/useAccountLink';
import { useSession } from '../hooks/account/useSession';
import { AcceptLinkScreen } from '../screens/account/AcceptLinkScreen';
import { AccessRemovedScreen } from '../screens/account/AccessRemovedScreen';
import { BusinessSetupScreen } from '../screens/account/BusinessSetupScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';

/** Draws its children only for a signed-in user whose business is set up and on the device. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { phase } = useSession();
  const [link, setLink] = useAccountLink();
  const orLink = (screen: ReactElement): ReactElement =>
    link ? <AcceptLinkScreen key={link.token} link={link} onClose={() => setLink(null)} /> : screen;
  switch (phase) {
    case 'starting':
      return null;
    case 'signedOut':
      return orLink(<SignInScreen onLink={setLink} />);
    case 'accessRemoved':
      return orLink(<AccessRemovedScreen />);
    case 'needsSetup':
      return <BusinessSetupScreen />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'ready':
      return children;
  }
}
