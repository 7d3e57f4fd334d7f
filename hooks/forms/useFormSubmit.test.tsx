import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from './useFormSubmit';

test('a form is busy while it saves, saves once for two taps, and is free again after a failure', async () => {
  let fail;
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  const { result } = renderHook(() => ({ ...useFormSubmit(useForm({ defaultValues: { name: 'Anita' } }), save) }));
  await act(async () => void [result.current.submit(), result.current.submit()]);
  await waitFor(() => expect(save).toHaveBeenCalledTimes(1));
  expect(result.current.busy).toBe(true);

  await act(async () => fail(new Error('No space left on device')));
  await waitFor(() => expect(result.current).toMatchObject({ busy: false, failure: 'Something went wrong. Please try again.' }));
});
