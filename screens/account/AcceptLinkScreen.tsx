import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { RemoteStatus } from '../../components/RemoteStatus';
import { appLinkFor, type AccountLink } from '../../domain/accountLinks';
import { Refusal } from '../../domain/Refusal';
import { useLinkDetails } from '../../hooks/account/useLinkDetails';
import { failureMessage } from '../../utils/failures';
import { AcceptLinkForm } from './AcceptLinkForm';
import { SignedOutPage } from './SignedOutPage';

/** Where an invite or a reset link leads. */
export function AcceptLinkScreen({ link, onClose }: { link: AccountLink; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { details, error, retry } = useLinkDetails(link);
  const isDead = error instanceof Refusal && error.status < 429;
  const back = <ActionButton variant={isDead ? 'primary' : 'quiet'} label={t('link.backToSignIn')} onPress={onClose} />;
  if (isDead) {
    return (
      <SignedOutPage title={t('link.dead')} message={failureMessage(error)}>
        {back}
      </SignedOutPage>
    );
  }
  if (!details) {
    return (
      <SignedOutPage title={t('link.checking')} message={link.serverUrl}>
        <RemoteStatus data={details} error={error} refetch={retry} />
        {back}
      </SignedOutPage>
    );
  }
  const welcome = details.businessName ? t('link.join', { business: details.businessName }) : t('link.welcome');
  return (
    <SignedOutPage title={details.purpose === 'reset' ? t('link.reset') : welcome} message={details.email ?? undefined}>
      <AcceptLinkForm link={link} details={details} onDone={onClose} />
      {Platform.OS === 'web' && (
        <ActionButton variant="outlined" icon="smartphone" label={t('link.openInApp')} onPress={() => Linking.openURL(appLinkFor(link))} />
      )}
      {back}
    </SignedOutPage>
  );
}
