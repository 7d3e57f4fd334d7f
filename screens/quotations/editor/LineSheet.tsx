import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { DetailRow } from '../../../components/DetailRow';
import { FormChoice, FormText } from '../../../components/forms/FormFields';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import type { QuotationLine } from '../../../domain/records';
import { countTiles, DEFAULT_WASTAGE_PERCENT, type TileCount } from '../../../domain/tiles';
import { RATE_BASES } from '../../../domain/vocabulary';
import { confirmDiscard } from '../../../hooks/forms/useLeaveGuard';
import { useUnsavedText } from '../../../hooks/forms/useUnsavedText';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { fieldNames } from '../../../locales/en/validation';
import { joinWithDots, showTileSize } from '../../../utils/displayFormats';
import { showArea } from '../../../utils/measurement';
import { NO_AMOUNT, showBoxes } from '../../../utils/quotationLabels';
import { CalculatorSheet } from '../../calculator/CalculatorSheet';
import { editedLine, lineForm, typedLine } from './lineForm';

interface LineSheetProps {
  line: QuotationLine;
  projectId: string | null;
  onSave: (line: QuotationLine) => void;
  /** Left out for a line that is being added. */
  onRemove?: (line: QuotationLine) => void;
  onClose: () => void;
}

export function LineSheet({ line, projectId, onSave, onRemove, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const show = useAmountFormat();
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  const areas = useLocalRecords(localRecords => localRecords.projects.get(projectId ?? '')?.areas) ?? [];
  const [calculating, setCalculating] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({ resolver: zodResolver(lineForm), defaultValues: typedLine(line) });
  const { isDirty } = formState;
  useUnsavedText(isDirty);
  const typed = useWatch({ control });
  const { data: fields } = lineForm.safeParse(typed);
  const { areaLabel = null, areaSqm } = typed;
  const wastagePercent = typed.wastagePercent ?? DEFAULT_WASTAGE_PERCENT;

  const countFor = (area: string, wastage: string): TileCount => countTiles({ ...line, area, unit: 'sqm', wastagePercent: wastage });
  const fill = (label: string | null, area: string, wastage: string): void => {
    if (label) setValue('areaLabel', label);
    setValue('areaSqm', area, { shouldDirty: true });
    setValue('wastagePercent', wastage);
    setValue('boxes', String(countFor(area, wastage).boxes), { shouldDirty: true, shouldValidate: true });
    setCalculating(false);
  };
  const fillFromProject = (areaId: string): void => {
    const area = areas.find(({ id }) => id === areaId);
    if (area) fill(area.label, area.areaSqm, wastagePercent);
  };
  const needed = areaSqm && countFor(areaSqm, wastagePercent);

  const footer = (
    <>
      <DetailRow strong label={t('line.amount')} value={fields ? show(editedLine(line, fields).amount) : NO_AMOUNT} />
      <Row wrap>
        {onRemove && <ActionButton grow variant="danger" label={t('line.remove')} onPress={() => onRemove(line)} />}
        <ActionButton
          grow
          label={t(onRemove ? 'line.update' : 'line.add')}
          onPress={handleSubmit(read => onSave(editedLine(line, read)))}
        />
      </Row>
    </>
  );

  return (
    <>
      <BottomSheet
        title={line.name}
        subtitle={joinWithDots(line.code, showTileSize(line), line.finish, t('document.perBox', { count: line.tilesPerBox }))}
        onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
        footer={footer}
      >
        {areas.length > 0 && (
          <ChipGroup
            scrolls
            label={t('line.projectAreas')}
            options={areas.map(area => ({ value: area.id, label: joinWithDots(area.label, showArea(area.areaSqm, unit)) }))}
            value={areas.find(area => area.label === areaLabel && area.areaSqm === areaSqm)?.id}
            onChange={fillFromProject}
          />
        )}
        <Row top gap="ms">
          <FormText fill control={control} name="boxes" label={fieldNames.boxes} inputMode="numeric" />
          <FormText fill control={control} name="areaLabel" label={t('line.room')} />
        </Row>
        {!!needed && (
          <AppText variant="detail" color="muted">
            {t('line.needs', {
              area: showArea(areaSqm, unit),
              wastage: wastagePercent,
              tiles: needed.tiles,
              boxes: showBoxes(needed.boxes),
            })}
          </AppText>
        )}
        <ActionButton variant="tonal" icon="calculate" label={t('line.calculate')} onPress={() => setCalculating(true)} />
        <FormText control={control} name="rate" label={fieldNames.rate} inputMode="decimal" />
        <FormChoice
          control={control}
          name="rateBasis"
          label={fieldNames.rateBasis}
          hideLabel
          options={RATE_BASES.map(value => ({ value, label: t('line.per', { unit: t(`common:unit.${value}`) }) }))}
        />
      </BottomSheet>
      {calculating && (
        <CalculatorSheet
          packing={line}
          initial={areaSqm ? { areaSqm, areaLabel, wastagePercent } : undefined}
          onUse={calculated => fill(calculated.areaLabel, calculated.areaSqm, calculated.wastagePercent)}
          onClose={() => setCalculating(false)}
        />
      )}
    </>
  );
}
