import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { Column, Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import type { Customer } from '../../domain/records';
import { compareText } from '../../domain/sortedRecords';
import { CUSTOMER_TYPES } from '../../domain/vocabulary';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';
import type { CustomerControl } from './customerForm';

/** Everything in the customer form that a walk-in can do without. */
export function CustomerDetailsFields({ control, customer }: { control: CustomerControl; customer?: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const owner = useLocalRecords(localRecords => isOwner(localRecords.me));
  const staff = useLocalRecords(localRecords => localRecords.staff);
  const assignees = [...staff.values()]
    .filter(({ id, active }) => active || id === customer?.assignedUserId)
    .sort((one, other) => compareText(one.name, other.name));
  return (
    <>
      <Row top>
        <FormText fill control={control} name="otherPhone" label={writeFieldNames.otherPhone} inputMode="tel" />
        <FormText
          fill
          control={control}
          name="otherPhoneName"
          label={writeFieldNames.otherPhoneName}
          placeholder={t('otherPhoneExample')}
        />
      </Row>
      {owner && assignees.length > 1 && (
        <Column gap="xs">
          <FormChoice
            control={control}
            name="assignedUserId"
            label={t('assignedTo')}
            options={assignees.map(({ id, name }) => ({ value: id, label: name }))}
          />
          {customer && (
            <AppText variant="detail" color="muted">
              {t('reassignHint')}
            </AppText>
          )}
        </Column>
      )}
      <FormChoice
        control={control}
        name="type"
        label={fieldNames.type}
        options={CUSTOMER_TYPES.map(value => ({ value, label: t(`type.${value}`) }))}
      />
      <FormText control={control} name="email" label={fieldNames.email} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <FormText control={control} name="address" label={fieldNames.address} multiline />
      <FormText control={control} name="source" label={fieldNames.source} hint={t('sourceHint')} />
      <FormText control={control} name="notes" label={fieldNames.notes} multiline />
    </>
  );
}
