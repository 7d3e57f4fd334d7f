import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Row } from '../../components/Stack';
import type { ProjectArea } from '../../domain/records';
import { areaRequest } from '../../domain/requests/projectRequests';
import { SURFACES } from '../../domain/vocabulary';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { asTypedMeasurement, blankMeasurement, typedMeasurement } from '../../utils/measurement';
import { MeasurementFields } from '../calculator/MeasurementFields';

const areaForm = z.object({ label: areaRequest.shape.label, surface: areaRequest.shape.surface, measurement: typedMeasurement });

interface AreaSheetProps {
  /** Left out for a new one. */
  area?: ProjectArea;
  onDone: (area: Omit<ProjectArea, 'id'>) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function AreaSheet({ area, onDone, onRemove, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation('projects');
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  const form = useForm({
    resolver: zodResolver(areaForm),
    defaultValues: {
      label: area?.label ?? '',
      surface: area?.surface ?? 'floor',
      measurement: area ? asTypedMeasurement(area, unit) : blankMeasurement(unit, 'sides'),
    },
  });
  const { control } = form;
  const close = useCloseGuard(form.formState.isDirty, onClose);
  const { submit } = useFormSubmit(form, async ({ label, surface, measurement: { lengthM, widthM, areaSqm } }) =>
    onDone({ label, surface, lengthM, widthM, areaSqm })
  );
  return (
    <BottomSheet
      title={t(area ? 'areas.edit' : 'areas.add')}
      onClose={close}
      footer={
        <Row wrap>
          {area && <ActionButton variant="danger" label={t('areas.remove')} onPress={onRemove} />}
          <ActionButton grow label={t('areas.done')} onPress={submit} />
        </Row>
      }
    >
      <FormText control={control} name="label" label={fieldNames.room} autoCapitalize="sentences" autoFocus={!area} />
      <FormChoice
        control={control}
        name="surface"
        label={fieldNames.surface}
        options={SURFACES.map(value => ({ value, label: t(`surface.${value}`) }))}
      />
      <FormProvider {...form}>
        <MeasurementFields />
      </FormProvider>
    </BottomSheet>
  );
}
