import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { wastageField } from '../../domain/requests/quotationRequests';
import { countTiles, DEFAULT_WASTAGE_PERCENT, type Packing } from '../../domain/tiles';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { asTypedMeasurement, blankMeasurement, typedMeasurement } from '../../utils/measurement';
import { asTyped, typedPercent } from '../../utils/typedFields';
import { asTypedPacking, typedPacking } from '../../utils/typedPacking';

export const calculation = typedPacking
  .extend({ measurement: typedMeasurement, wastagePercent: typedPercent(fieldNames.wastage).pipe(wastageField) })
  .transform(({ measurement: { areaSqm }, ...job }) => ({
    line: { ...job, areaSqm },
    count: countTiles({ ...job, area: areaSqm, unit: 'sqm' }),
  }));

export type CalculationForm = UseFormReturn<z.input<typeof calculation>, unknown, z.output<typeof calculation>>;

export interface CalculationStart {
  areaSqm?: string | null;
  wastagePercent?: string | null;
  packing?: Packing;
}

export function useCalculationForm(start: CalculationStart): CalculationForm {
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  const { areaSqm, wastagePercent, packing } = start;
  return useForm({
    resolver: zodResolver(calculation),
    // A half-typed number is not yet a mistake.
    mode: 'onTouched',
    defaultValues: {
      ...asTypedPacking(packing),
      measurement: areaSqm ? asTypedMeasurement({ areaSqm, lengthM: null, widthM: null }, unit) : blankMeasurement(unit, 'area'),
      wastagePercent: asTyped(wastagePercent ?? DEFAULT_WASTAGE_PERCENT),
    },
  });
}
