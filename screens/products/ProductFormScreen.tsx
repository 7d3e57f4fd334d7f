import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwner } from '../../domain/access';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { RecordGone } from '../shared/RecordGone';
import { ProductDetails } from './ProductDetails';
import { ProductEditor } from './ProductEditor';

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation('products');
  const id = useScreenParams('ProductForm')?.id;
  const owner = useLocalRecords(localRecords => isOwner(localRecords.me));
  const product = useLocalRecords(localRecords => (id ? localRecords.products.get(id) : undefined));
  const [opened] = useState(product);
  if (owner && (opened || !id)) return <ProductEditor product={opened} />;
  return product ? <ProductDetails product={product} /> : <RecordGone title={t('one')} message={t('gone')} />;
}
