import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { fieldProblems } from '../../utils/failures';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Validates, then saves. A failure goes beside the fields that it blames, or else into `failure`; nothing typed is cleared. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>
): Omit<AsyncAction, 'run'> & { submit: () => Promise<void> } {
  const { run, busy, failure } = useAsyncAction();
  const saveOrBlame = async (values: Output): Promise<void> => {
    try {
      await save(values);
    } catch (error) {
      const blamed = Object.entries(fieldProblems(error)) as [FieldPath<Values>, string][];
      const shown = blamed.filter(([name]) => typeof form.getValues(name) === 'string');
      shown.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
      if (!shown.length || shown.length < blamed.length) throw error;
    }
  };
  return { submit: () => run(form.handleSubmit(saveOrBlame)), busy, failure };
}
