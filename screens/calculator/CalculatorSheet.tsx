import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { MeasuredRoom } from '../../domain/lineQuantity';
import type { Packing } from '../../domain/tiles';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { joinWithDots, showTileSize } from '../../utils/displayFormats';
import { useCalculationForm } from './calculation';
import { MeasurementFields } from './MeasurementFields';
import { TileResult } from './TileResult';

interface CalculatorSheetProps {
  packing: Packing;
  initial: { areaSqm: string | null; areaLabel: string | null; wastagePercent: string | null };
  onUse: (room: MeasuredRoom) => void;
  onClose: () => void;
}

/** The calculator for a tile that is already chosen. */
export function CalculatorSheet({ packing, initial, onUse, onClose }: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation('calculator');
  const form = useCalculationForm({ ...initial, packing });
  const { areaLabel } = initial;
  const { submit } = useFormSubmit(form, async ({ line: { areaSqm, wastagePercent } }) => onUse({ areaLabel, areaSqm, wastagePercent }));
  return (
    <BottomSheet
      title={t('title')}
      subtitle={joinWithDots(areaLabel, t('packing', { size: showTileSize(packing), perBox: packing.tilesPerBox }))}
      onClose={onClose}
      footer={
        <>
          <TileResult control={form.control} />
          <ActionButton label={t('use')} onPress={submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <MeasurementFields />
      </FormProvider>
      <FormText control={form.control} name="wastagePercent" label={t('wastage')} inputMode="decimal" />
    </BottomSheet>
  );
}
