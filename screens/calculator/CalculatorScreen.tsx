import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Stack';
import type { Product } from '../../domain/records';
import { samePacking } from '../../domain/tiles';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';
import { asTypedPacking, typedPacking } from '../../utils/typedPacking';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import { ProductRow } from '../products/ProductRow';
import { AddToQuotation } from './AddToQuotation';
import { useCalculationForm } from './calculation';
import { MeasurementFields } from './MeasurementFields';
import { TileResult } from './TileResult';

const PACKING = ['widthMm', 'heightMm', 'tilesPerBox'] as const;

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation('calculator');
  const { areaLabel = null, projectId, ...start } = useScreenParams('Calculator') ?? {};
  const project = useLocalRecords(localRecords => localRecords.projects.get(projectId ?? ''));
  const form = useCalculationForm(start);
  const { control } = form;
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Product>();

  // Typing another size deselects the product, whose boxes would no longer be the ones counted.
  const [widthMm, heightMm, tilesPerBox] = useWatch({ control, name: PACKING });
  const packing = typedPacking.safeParse({ widthMm, heightMm, tilesPerBox }).data;
  const product = picked && packing && samePacking(picked, packing) ? picked : undefined;

  const pick = (chosen: Product): void => {
    PACKING.forEach(name => form.setValue(name, asTypedPacking(chosen)[name], { shouldValidate: true }));
    setPicked(chosen);
    setPicking(false);
  };

  return (
    <Page
      title={joinWithDots(t('title'), areaLabel)}
      footer={
        <>
          <TileResult control={control} />
          <AddToQuotation form={form} project={project} productId={product?.id ?? null} areaLabel={areaLabel} />
        </>
      }
    >
      <Panel>
        <FormProvider {...form}>
          <MeasurementFields />
        </FormProvider>
      </Panel>
      {product ? (
        <ProductRow product={product} onPress={() => setPicking(true)} />
      ) : (
        <ActionButton variant="tonal" icon="grid-view" label={t('chooseProduct')} onPress={() => setPicking(true)} />
      )}
      <Panel>
        <Row top>
          <FormText fill control={control} name="widthMm" label={t('tileWidth')} inputMode="numeric" />
          <FormText fill control={control} name="heightMm" label={t('tileHeight')} inputMode="numeric" />
        </Row>
        <Row top>
          <FormText fill control={control} name="tilesPerBox" label={t('tilesPerBox')} inputMode="numeric" />
          <FormText fill control={control} name="wastagePercent" label={t('wastage')} inputMode="decimal" />
        </Row>
      </Panel>
      <ProductPickerSheet visible={picking} selectedIds={project?.productIds} onPick={pick} onClose={() => setPicking(false)} />
    </Page>
  );
}
