import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import type { Product } from '../../domain/records';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import { ProductRow } from '../products/ProductRow';

export function ProductsField({ value, onChange }: { value: string[]; onChange: (productIds: string[]) => void }): ReactElement {
  const { t } = useTranslation('projects');
  const products = useLocalRecords(localRecords => localRecords.products);
  const [picking, setPicking] = useState(false);
  const add = ({ id }: Product): void => {
    onChange([...new Set([...value, id])]);
    setPicking(false);
  };
  return (
    <Section title={t('products.title')}>
      {value
        .flatMap(id => products.get(id) ?? [])
        .map(product => (
          <Row key={product.id} gap="none">
            <Column fill>
              <ProductRow product={product} />
            </Column>
            <IconButton
              icon="close"
              color="muted"
              label={t('products.remove', { name: product.name })}
              onPress={() => onChange(value.filter(id => id !== product.id))}
            />
          </Row>
        ))}
      <ActionButton variant="tonal" icon="add" label={t('products.add')} onPress={() => setPicking(true)} />
      <ProductPickerSheet visible={picking} onPick={add} onClose={() => setPicking(false)} />
    </Section>
  );
}
