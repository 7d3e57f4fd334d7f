import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormText } from '../../../components/forms/FormFields';
import { Row } from '../../../components/Stack';
import { countFor, type MeasuredRoom } from '../../../domain/lineQuantity';
import type { ProjectArea } from '../../../domain/records';
import { DEFAULT_WASTAGE_PERCENT } from '../../../domain/tiles';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { fieldNames } from '../../../locales/en/validation';
import { joinWithDots } from '../../../utils/displayFormats';
import { showArea } from '../../../utils/measurement';
import { showBoxes } from '../../../utils/quotationLabels';
import { CalculatorSheet } from '../../calculator/CalculatorSheet';
import { measuredRoom, type LineForm } from './lineForm';

/** A line's boxes and room: typed, taken from one of the project's areas, or calculated. */
export function LineQuantityFields({ form, areas }: { form: LineForm; areas: ProjectArea[] }): ReactElement {
  const { t } = useTranslation('quotations');
  const { control, setValue } = form;
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  const [calculating, setCalculating] = useState(false);
  const [tile, filledFrom, areaLabel, boxes] = useWatch({ control, name: ['tile', 'room', 'areaLabel', 'boxes'] });
  const room = measuredRoom({ tile, room: filledFrom, areaLabel, boxes });
  const wastagePercent = filledFrom?.wastagePercent ?? DEFAULT_WASTAGE_PERCENT;
  const needed = room && countFor(tile, room);

  const fill = (measured: MeasuredRoom): void => {
    setValue('areaLabel', measured.areaLabel ?? '', { shouldDirty: true });
    setValue('room', measured, { shouldDirty: true });
    setValue('boxes', String(countFor(tile, measured).boxes), { shouldDirty: true, shouldValidate: true });
    setCalculating(false);
  };
  const fillFromProject = (areaId: string): void => {
    const area = areas.find(({ id }) => id === areaId);
    if (area) fill({ areaLabel: area.label, areaSqm: area.areaSqm, wastagePercent });
  };

  return (
    <>
      {areas.length > 0 && (
        <ChipGroup
          scrolls
          label={t('line.projectAreas')}
          options={areas.map(area => ({ value: area.id, label: joinWithDots(area.label, showArea(area.areaSqm, unit)) }))}
          value={areas.find(area => area.label === areaLabel && area.areaSqm === room?.areaSqm)?.id}
          onChange={fillFromProject}
        />
      )}
      <Row top gap="ms">
        <FormText fill control={control} name="boxes" label={fieldNames.boxes} inputMode="numeric" />
        <FormText fill control={control} name="areaLabel" label={t('line.room')} />
      </Row>
      {room && needed && (
        <AppText variant="detail" color="muted">
          {t('line.needs', {
            area: showArea(room.areaSqm, unit),
            wastage: wastagePercent,
            tiles: needed.tiles,
            boxes: showBoxes(needed.boxes),
          })}
        </AppText>
      )}
      <ActionButton variant="tonal" icon="calculate" label={t('line.calculate')} onPress={() => setCalculating(true)} />
      {calculating && (
        <CalculatorSheet
          packing={tile}
          initial={{ areaSqm: room?.areaSqm ?? null, areaLabel: areaLabel?.trim() || null, wastagePercent }}
          onUse={fill}
          onClose={() => setCalculating(false)}
        />
      )}
    </>
  );
}
