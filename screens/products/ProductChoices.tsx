import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import type { Product } from '../../domain/records';
import { samePacking, type Packing } from '../../domain/tiles';
import { useProductMatches } from '../../hooks/search/useProductMatches';
import { SPACE } from '../../utils/designTokens';
import { showTileSize } from '../../utils/displayFormats';
import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';

export interface ProductChoicesProps {
  onPick: (product: Product) => void;
  /** A project's selected products, which come first. */
  selectedIds?: readonly string[];
  /** Products packed like this come next. */
  packing?: Packing;
}

export function ProductChoices({ onPick, selectedIds, packing }: ProductChoicesProps): ReactElement {
  const { t } = useTranslation('products');
  const [search, setSearch] = useState('');
  const matches = useProductMatches(search);
  const choices = useMemo(() => {
    const rank = (product: Product): number =>
      (selectedIds?.includes(product.id) ? 2 : 0) + Number(!!packing && samePacking(product, packing));
    return matches.filter(product => product.active).sort((one, other) => rank(other) - rank(one));
  }, [matches, selectedIds, packing]);
  const renderRow = useCallback(
    (product: Product) => <ProductRow product={product} isSelected={selectedIds?.includes(product.id)} onPress={onPick} />,
    [selectedIds, onPick]
  );
  return (
    <>
      <Column style={styles.top}>
        <SearchField label={t('search')} onSearch={setSearch} />
        <Banner message={packing && t('fitting', { size: showTileSize(packing), perBox: packing.tilesPerBox })} />
      </Column>
      <RecordList listKey={search} items={choices} renderRow={renderRow} empty={<NoProducts searching={!!search.trim()} />} />
    </>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
