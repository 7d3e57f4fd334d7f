import type { ReactElement, ReactNode } from 'react';
import { useAccountLink } from '../hooks/account/useAccountLink';
import { useSession } from '../hooks/account/useSession';
import { useReopenInterruptedForm } from '../hooks/photos/useInterruptedForm';
import { AcceptLinkScreen } from '../screens/account/AcceptLinkScreen';
import { AccessRemovedScreen } from '../screens/account/AccessRemovedScreen';
import { BusinessSetupScreen } from '../screens/account/BusinessSetupScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { StartFailedScreen } from '../screens/account/StartFailedScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';

/** Draws its children only for a signed-in user whose business is set up and on the device. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { phase, hasStartFailed } = useSession();
  const [link, setLink] = useAccountLink();
  useReopenInterruptedForm();
  const orLink = (screen: ReactElement): ReactElement =>
    link ? <AcceptLinkScreen key={link.token} link={link} onClose={() => setLink(null)} /> : screen;
  switch (phase) {
    case 'starting':
      return hasStartFailed && <StartFailedScreen />;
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
