import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Row } from '../../components/Stack';
import type { SharedNumber } from './customerForm';

interface SharedNumberSheetProps extends SharedNumber {
  onOpenExisting: () => void;
  onSaveAnyway: () => void;
  onClose: () => void;
}

/** Only a main phone has to be unique, so a number that is someone's second can still be saved. */
export function SharedNumberSheet({ holder, phoneE164, onOpenExisting, onSaveAnyway, onClose }: SharedNumberSheetProps): ReactElement {
  const { t } = useTranslation('customers');
  const { name, phone, otherPhone, otherPhoneName } = holder;
  const second = otherPhoneName ? `${otherPhone} (${otherPhoneName})` : (otherPhone ?? '');
  return (
    <BottomSheet
      title={t('duplicate.title')}
      onClose={onClose}
      footer={
        <Row wrap>
          <ActionButton grow variant="tonal" label={t('duplicate.saveAnyway')} onPress={onSaveAnyway} />
          <ActionButton grow label={t('duplicate.open')} onPress={onOpenExisting} />
        </Row>
      }
    >
      <AppText>
        {holder.phoneE164 === phoneE164 ? t('duplicate.main', { name, phone }) : t('duplicate.second', { name, phone: second })}
      </AppText>
    </BottomSheet>
  );
}
