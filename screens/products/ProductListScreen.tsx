import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '../../components/FloatingAction';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { isOwner } from '../../domain/access';
import type { Product } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useProductMatches } from '../../hooks/search/useProductMatches';
import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';

export function ProductListScreen(): ReactElement {
  const { t } = useTranslation('products');
  const { open } = useAppNavigation();
  const owner = useLocalRecords(localRecords => isOwner(localRecords.me));
  const [search, setSearch] = useState('');
  const products = useProductMatches(search);
  const openProduct = useCallback(({ id }: Product) => open('ProductForm', { id }), [open]);
  const renderRow = useCallback((product: Product) => <ProductRow product={product} onPress={openProduct} />, [openProduct]);
  return (
    <Page fixed title={t('title')} top={<SearchField label={t('search')} onSearch={setSearch} />}>
      <RecordList listKey={search} items={products} renderRow={renderRow} empty={<NoProducts searching={!!search.trim()} />} />
      {owner && <FloatingAction label={t('add')} onPress={() => open('ProductForm')} />}
    </Page>
  );
}
