import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import type { Product } from '../../domain/records';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { fieldNames } from '../../locales/en/validation';
import { showTileSize } from '../../utils/displayFormats';
import { ServerImage } from './ServerImage';

/** A product as sales staff see it: to read, not to edit. */
export function ProductDetails({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const amount = useAmountFormat();
  return (
    <Page title={t('one')}>
      <Panel>
        <Column style={styles.head}>
          <ServerImage url={product.imageUrl} size={product.imageUrl ? 240 : 96} label={fieldNames.photo} />
          <AppText variant="title" heading={2} centered>
            {product.name}
          </AppText>
          {!product.active && <StatusPill tone="muted" label={t('inactive')} />}
        </Column>
        <DetailRow label={fieldNames.code} value={product.code} />
        <DetailRow label={t('size')} value={t('sizeInMm', { size: showTileSize(product) })} />
        <DetailRow label={fieldNames.finish} value={product.finish} />
        <DetailRow label={fieldNames.tilesPerBox} value={String(product.tilesPerBox)} />
        <DetailRow
          strong
          label={fieldNames.rate}
          value={`${amount(product.rate)} ${t('per', { unit: t(`common:unit.${product.rateBasis}`) })}`}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
