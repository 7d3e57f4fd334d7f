import { parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FormPage } from '../../components/FormPage';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useBusinessEdit } from '../../hooks/team/useBusinessEdit';
import { fieldNames } from '../../locales/en/validation';
import { asClockTime } from '../../utils/displayFormats';
import { WEEK } from './week';

/** A day on which no zone changed its clocks, so that every time exists. */
const PLAIN_DAY = new Date(2025, 0, 15);

export function OpeningHoursScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { back } = useAppNavigation();
  const { seen, saveChanges } = useBusinessEdit();
  const saved = { opensAt: seen.opensAt, closesAt: seen.closesAt, closedDays: seen.closedDays };
  const [hours, setHours] = useState(saved);
  const allowLeaving = useLeaveGuard(JSON.stringify(hours) !== JSON.stringify(saved));
  const { run, ...saving } = useAsyncAction();
  const toggle = (day: number): void => {
    const others = hours.closedDays.filter(other => other !== day);
    setHours({ ...hours, closedDays: hours.closedDays.includes(day) ? others : [...others, day].sort() });
  };
  return (
    <FormPage title={t('hours.title')} {...saving} submit={() => run(() => saveChanges(hours).then(allowLeaving).then(back))}>
      <AppText color="muted">{t('hours.message')}</AppText>
      <Panel>
        <Row top gap="ms">
          {(['opensAt', 'closesAt'] as const).map(field => (
            <DateTimeField
              key={field}
              mode="time"
              label={fieldNames[field]}
              value={parse(hours[field], 'HH:mm', PLAIN_DAY)}
              onChange={time => setHours({ ...hours, [field]: asClockTime(time) })}
            />
          ))}
        </Row>
        <AppText variant="label">{fieldNames.closedDays}</AppText>
        <Row wrap role="group" aria-label={fieldNames.closedDays}>
          {WEEK.map(({ day, name }) => (
            <Chip key={day} label={name} chosen={hours.closedDays.includes(day)} onPress={() => toggle(day)} />
          ))}
        </Row>
      </Panel>
    </FormPage>
  );
}
