// The kit's fields, bound to react-hook-form.
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../ChipGroup';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return <TextField {...props} ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={fieldState.error?.message} />;
}

export function FormChoice<Values extends FieldValues, Output, Value>(props: Bound<ChipGroupProps<Value>, Values, Output>): ReactElement {
  const { control, name, ...rest } = props;
  const { field } = useController({ control, name });
  return <ChipGroup {...rest} value={field.value} onChange={field.onChange} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={!!field.value} onChange={field.onChange} />;
}
