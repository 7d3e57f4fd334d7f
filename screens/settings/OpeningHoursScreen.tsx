import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/FormPage';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { businessPatch } from '../../domain/requests/businessRequests';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useBusinessEdit } from '../../hooks/team/useBusinessEdit';
import { fieldNames } from '../../locales/en/validation';
import { asClockTime, fromClockTime } from '../../utils/displayFormats';
import { ClosedDatesPanel } from './ClosedDatesPanel';
import { ClosedDaysField } from './ClosedDaysField';

const resolver = zodResolver(businessPatch.pick({ opensAt: true, closesAt: true, closedDays: true, closedDates: true }).required());
const EDITED = { shouldDirty: true, shouldValidate: true };

export function OpeningHoursScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { back } = useAppNavigation();
  const { seen, saveChanges } = useBusinessEdit();
  const today = useToday();
  // Dates that have passed close nothing, and go with the next save.
  const comingDates = seen.closedDates.filter(day => day >= today);
  const form = useForm({
    resolver,
    defaultValues: { opensAt: seen.opensAt, closesAt: seen.closesAt, closedDays: seen.closedDays, closedDates: comingDates },
  });
  const [opensAt, closesAt, closedDays, closedDates] = useWatch({
    control: form.control,
    name: ['opensAt', 'closesAt', 'closedDays', 'closedDates'],
  });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const { failure, ...saving } = useFormSubmit(form, values => saveChanges(values).then(allowLeaving).then(back));
  const setTime = (field: 'opensAt' | 'closesAt', time: Date): void => {
    form.clearErrors(['opensAt', 'closesAt']);
    form.setValue(field, asClockTime(time), EDITED);
  };
  return (
    <FormPage title={t('hours.title')} {...saving} failure={Object.values(errors)[0]?.message ?? failure}>
      <AppText color="muted">{t('hours.message')}</AppText>
      <Panel>
        <Row top gap="ms">
          <DateTimeField
            mode="time"
            label={fieldNames.opensAt}
            value={fromClockTime(opensAt)}
            onChange={time => setTime('opensAt', time)}
          />
          <DateTimeField
            mode="time"
            label={fieldNames.closesAt}
            value={fromClockTime(closesAt)}
            onChange={time => setTime('closesAt', time)}
          />
        </Row>
        <ClosedDaysField value={closedDays} onChange={days => form.setValue('closedDays', days, EDITED)} />
      </Panel>
      <ClosedDatesPanel value={closedDates} onChange={dates => form.setValue('closedDates', dates, EDITED)} />
    </FormPage>
  );
}
