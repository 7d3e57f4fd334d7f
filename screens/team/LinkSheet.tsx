import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Stack';
import type { LinkDetails } from '../../domain/requests/accountRequests';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { showToast } from '../../stores/feedback';

interface LinkSheetProps {
  purpose: LinkDetails['purpose'];
  link: string;
  recipient: string;
  onClose: () => void;
}

/** The only time that a link can be seen: the server keeps just its hash. */
export function LinkSheet({ purpose, link, recipient, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'link' });
  const business = useLocalRecords(localRecords => localRecords.business.name);
  const canShare = Platform.OS !== 'web' || 'share' in navigator;
  const copy = async (): Promise<void> => showToast({ message: t((await Clipboard.setStringAsync(link)) ? 'copied' : 'notCopied') });
  // A browser rejects when its sheet is merely closed.
  const share = (): Promise<unknown> =>
    Share.share({ message: t(`${purpose}.message`, { business, link }) }).catch(
      (error: Error) => error.name !== 'AbortError' && showToast({ message: t('notShared') })
    );
  const footer = (
    <Row wrap>
      <ActionButton grow variant={canShare ? 'outlined' : 'primary'} icon="content-copy" label={t('copy')} onPress={copy} />
      {canShare && <ActionButton grow icon="share" label={t('share')} onPress={share} />}
    </Row>
  );
  return (
    <BottomSheet title={t(`${purpose}.title`)} subtitle={recipient} onClose={onClose} footer={footer}>
      <AppText color="muted">{t('rule')}</AppText>
      <Panel>
        <AppText variant="detail" selectable>
          {link}
        </AppText>
      </Panel>
    </BottomSheet>
  );
}
