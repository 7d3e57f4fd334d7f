import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import type { Product } from '../../domain/records';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots, showTileSize } from '../../utils/displayFormats';
import { ServerImage } from './ServerImage';

interface ProductRowProps {
  product: Product;
  /** It is among the selected products of the project being quoted. */
  isSelected?: boolean;
  onPress?: (product: Product) => void;
}

export const ProductRow = memo(function ProductRow({ product, isSelected, onPress }: ProductRowProps): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const amount = useAmountFormat();
  const unsent = useLocalRecords(localRecords => localRecords.unsentIds.has(product.id));
  return (
    <ListRow
      title={product.name}
      subtitle={joinWithDots(product.code, showTileSize(product), product.finish)}
      leading={<ServerImage url={product.imageUrl} size={48} />}
      pills={
        (unsent || isSelected || !product.active) && (
          <>
            {isSelected && <StatusPill tone="primary" label={t('inProject')} />}
            {!product.active && <StatusPill tone="muted" label={t('inactive')} />}
            {unsent && <UnsentPill />}
          </>
        )
      }
      trailing={
        <>
          <AppText variant="label">{amount(product.rate)}</AppText>
          <AppText variant="detail" color="muted">
            {t('per', { unit: t(`common:unit.${product.rateBasis}`) })}
          </AppText>
        </>
      }
      onPress={onPress && (() => onPress(product))}
    />
  );
});
