import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { Customer } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { CustomerPicker } from './CustomerPicker';

interface CustomerPickerSheetProps {
  visible: boolean;
  /** A customer who is added from here is handed back to the quotation editor. */
  forQuotation?: boolean;
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerPickerSheet({ visible, forQuotation, onPick, onClose }: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const add = (searched: string): void => {
    onClose();
    open('CustomerForm', { searched, forQuotation });
  };
  return (
    <BottomSheet fixed visible={visible} title={t('customerPicker.title')} onClose={onClose}>
      <CustomerPicker onPick={onPick} onAdd={add} />
    </BottomSheet>
  );
}
