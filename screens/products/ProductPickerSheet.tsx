import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/overlays/BottomSheet';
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

interface ChoicesProps {
  onPick: (product: Product) => void;
  /** Products packed like this come first. */
  packing?: Packing;
}

function Choices({ onPick, packing }: ChoicesProps): ReactElement {
  const { t } = useTranslation('products');
  const [search, setSearch] = useState('');
  const matches = useProductMatches(search);
  const choices = useMemo(() => {
    const fits = (product: Product): number => Number(!!packing && samePacking(product, packing));
    return matches.filter(product => product.active).sort((one, other) => fits(other) - fits(one));
  }, [matches, packing]);
  const renderRow = useCallback((product: Product) => <ProductRow product={product} onPress={onPick} />, [onPick]);
  return (
    <>
      <Column style={styles.top}>
        <SearchField label={t('search')} onSearch={setSearch} />
        <Notice message={packing && t('fitting', { size: showTileSize(packing), perBox: packing.tilesPerBox })} />
      </Column>
      <RecordList listKey={search} items={choices} renderRow={renderRow} empty={<NoProducts searching={!!search.trim()} />} />
    </>
  );
}

/** The caller closes it after a pick. */
export function ProductPickerSheet({
  visible,
  onClose,
  ...choices
}: ChoicesProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <BottomSheet fixed visible={visible} title={useTranslation('products').t('choose')} onClose={onClose}>
      <Choices {...choices} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
