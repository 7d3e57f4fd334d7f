import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { ROLES, type Role } from '../../domain/vocabulary';
import { fieldNames } from '../../locales/en/validation';

interface RoleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Role>;
}

export function RoleField<Values extends FieldValues, Output>({ control, name }: RoleFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { field } = useController({ control, name });
  const role: Role = field.value;
  const roles = ROLES.map(value => ({ value, label: t(`common:role.${value}`) }));
  return (
    <>
      <ChipGroup label={fieldNames.role} options={roles} value={role} onChange={field.onChange} />
      <AppText variant="detail" color="muted">
        {t(`may.${role}`)}
      </AppText>
    </>
  );
}
