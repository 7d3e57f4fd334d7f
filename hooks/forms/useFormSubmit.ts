import type { FieldPath, FieldValues, FormState, UseFormReturn } from 'react-hook-form';
import { fieldProblems } from '../../utils/failures';
import { useLocalAction, type AsyncAction } from './useAsyncAction';

/** What `useForm` and `createFormControl` both give. */
export type FormMethods<Values extends FieldValues, Output = Values> = Omit<UseFormReturn<Values, unknown, Output>, 'formState'>;

/** Validates, then saves. A failure goes beside the fields that it names, or else into `failure`; nothing typed is cleared. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: FormMethods<Values, Output> & { formState?: FormState<Values> },
  save: (values: Output) => Promise<unknown>
): Omit<AsyncAction, 'run'> & { submit: () => Promise<void> } {
  const { run, failure } = useLocalAction();
  const saveOrShowErrors = async (values: Output): Promise<void> => {
    try {
      await save(values);
    } catch (error) {
      const problems = Object.entries(fieldProblems(error)) as [FieldPath<Values>, string][];
      const shown = problems.filter(([name]) => typeof form.getValues(name) === 'string');
      shown.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
      if (!shown.length || shown.length < problems.length) throw error;
    }
  };
  return {
    submit: () => run(form.handleSubmit(saveOrShowErrors)),
    failure,
    // A getter, because react-hook-form redraws a form only for the state that it has read.
    get busy() {
      return !!form.formState?.isSubmitting;
    },
  };
}
