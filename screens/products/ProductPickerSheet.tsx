import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { ProductChoices, type ProductChoicesProps } from './ProductChoices';

/** The caller closes it after a pick. */
export function ProductPickerSheet({
  visible,
  onClose,
  ...choices
}: ProductChoicesProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <BottomSheet fixed visible={visible} title={useTranslation('products').t('choose')} onClose={onClose}>
      <ProductChoices {...choices} />
    </BottomSheet>
  );
}
