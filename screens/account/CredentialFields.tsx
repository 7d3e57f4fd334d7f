import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { LIMITS } from '../../domain/limits';
import { fieldNames } from '../../locales/en/validation';
import { SPACE } from '../../utils/designTokens';

/** For text that the keyboard must not "correct". */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT = { ...VERBATIM, label: fieldNames.email, inputMode: 'email' } as const;

interface PasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isNew?: boolean;
  onSubmit?: () => void;
}

/** Can be shown, so a new password is typed only once. */
export function PasswordField<Values extends FieldValues, Output>(props: PasswordFieldProps<Values, Output>): ReactElement {
  const { isNew, onSubmit, ...field } = props;
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  const action = shown ? 'hide' : 'show';
  return (
    <View>
      <FormText
        {...field}
        {...VERBATIM}
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? t('password.hint', { min: LIMITS.passwordMin }) : undefined}
        onSubmitEditing={onSubmit}
      />
      <View style={styles.toggle}>
        <ActionButton small variant="quiet" label={t(`password.${action}`)} onPress={() => setShown(!shown)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { position: 'absolute', top: -SPACE.ms, right: -SPACE.sm } });
