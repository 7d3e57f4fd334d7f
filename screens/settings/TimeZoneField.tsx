import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { fieldNames } from '../../locales/en/validation';
import type { BusinessControl } from '../account/businessForm';
import { showTimeZone } from '../account/businessTimeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

export function TimeZoneField({ control }: { control: BusinessControl }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'timeZone' });
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const country = useWatch({ control, name: 'country' });
  const [choosing, setChoosing] = useState(false);
  const shown = showTimeZone(field.value) || t('choose');
  const error = fieldState.error?.message;
  const pick = (timeZone: string): void => {
    setChoosing(false);
    field.onChange(timeZone);
  };
  return (
    <Column gap="xs">
      <AppText variant="label">{fieldNames.timeZone}</AppText>
      <ActionButton
        variant="outlined"
        icon="public"
        label={shown}
        spokenLabel={`${fieldNames.timeZone}, ${shown}`}
        onPress={() => setChoosing(true)}
      />
      <AppText variant="detail" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? t('hint')}
      </AppText>
      {choosing && <TimeZoneSheet value={field.value} country={country} onPick={pick} onClose={() => setChoosing(false)} />}
    </Column>
  );
}
