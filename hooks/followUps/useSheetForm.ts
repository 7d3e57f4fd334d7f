import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  createFormControl,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type FormState,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import type { FormMethods } from '../forms/useFormSubmit';
import { useSavedForms } from '../records/useUserData';

export interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText: (typed: string) => void;
}

export interface SheetForm<Values extends FieldValues> {
  form: FormMethods<Values>;
  values: Values;
  change: (changed: Partial<Values>) => void;
  /** Props for a TextField. A `lenient` one, which is wrong until it is complete, is first checked on saving. */
  text: (name: Path<Values>, lenient?: boolean) => TextBinding;
  hasErrors: boolean;
  /** Call after a save. */
  forget: () => void;
}

/** By field. `formState.errors` would redraw the sheet at each check and on saving, also when nothing is wrong. */
function useErrorMessages<Values extends FieldValues>({ subscribe }: FormMethods<Values>): Partial<Record<string, string>> {
  const [messages, setMessages] = useState('{}');
  useEffect(() => {
    let latest = '{}';
    const callback = ({ errors = {} }: Partial<FormState<Values>>): void => {
      const found = JSON.stringify(Object.fromEntries(Object.entries(errors).map(([name, error]) => [name, error?.message])));
      // React may run a component once more even for a state that is set to what it was.
      if (found !== latest) setMessages((latest = found));
    };
    return subscribe({ formState: { errors: true }, callback });
  }, [subscribe]);
  return JSON.parse(messages);
}

/** Where what the user sets is kept, so that it survives closing the sheet and restarting the app. The key must not change. */
interface PersistOptions<Values> {
  key: string;
  /** Every field, unless given. */
  only?: readonly string[];
  /** Drops what has gone out of date since it was stored. */
  restore?: (stored: Values) => Values;
}

/** A sheet's form. `texts` checks the typed fields. */
export function useSheetForm<Values extends FieldValues>(
  texts: z.ZodType,
  initial: Values,
  persist?: PersistOptions<Values>
): SheetForm<Values> {
  const savedForms = useSavedForms();
  // `useForm` would draw the whole sheet a second time before its first paint, to report that it is ready.
  const [form] = useState(() => {
    const stored = { ...initial, ...(persist && savedForms.read<Partial<Values>>(persist.key)) };
    const resolver = zodResolver(texts as z.ZodType<Values, Values>, undefined, { raw: true });
    return createFormControl<Values>({ resolver, defaultValues: (persist?.restore?.(stored) ?? stored) as DefaultValues<Values> });
  });
  const { control, setValue, trigger } = form;
  const values = useWatch({ control }) as Values;
  const errors = useErrorMessages(form);
  const isForgotten = useRef(false);

  function change(changed: Partial<Values>): void {
    // An iPhone applies a pending autocorrection as the keyboard closes, which is after the save.
    if (isForgotten.current) return;
    for (const [name, value] of Object.entries(changed)) setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>);
    // Only what the user set is kept, so the rest follows the record.
    const persisted = Object.entries(changed).filter(([name]) => persist?.only?.includes(name) ?? true);
    if (persist && persisted.length)
      savedForms.write(persist.key, { ...savedForms.read<Partial<Values>>(persist.key), ...Object.fromEntries(persisted) });
  }

  return {
    form,
    values,
    change,
    text: (name, lenient) => ({
      value: values[name] ?? '',
      error: errors[name],
      onChangeText(typed) {
        change({ [name]: typed } as Partial<Values>);
        if (!lenient || errors[name]) void trigger(name);
      },
    }),
    hasErrors: Object.keys(errors).length > 0,
    forget() {
      isForgotten.current = true;
      if (persist) savedForms.clear(persist.key);
    },
  };
}
