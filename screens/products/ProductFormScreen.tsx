import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwner } from '../../domain/access';
import { useScreenParams } from '../../hooks/useAppNavigation';
import { useShowroom } from '../../hooks/useShowroom';
import { RecordGone } from '../shared/RecordGone';
import { ProductEditor } from './ProductEditor';
import { ProductFacts } from './ProductFacts';

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation('products');
  const id = useScreenParams('ProductForm')?.id;
  const owner = useShowroom(showroom => isOwner(showroom.me));
  const product = useShowroom(showroom => (id ? showroom.products.get(id) : undefined));
  const [opened] = useState(product);
  if (owner && (opened || !id)) return <ProductEditor product={opened} />;
  return product ? <ProductFacts product={product} /> : <RecordGone title={t('one')} message={t('gone')} />;
}
