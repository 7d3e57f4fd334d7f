// Android may end the app while the camera or the gallery is in front. The form that asked for the photo is stored until they return.
import { NavigationRouteContext, StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import type { Services } from '../../services/createServices';
import { appLog } from '../../utils/appLog';
import { useSession } from '../account/useSession';

export type PhotoForm<Values extends FieldValues> = Pick<UseFormReturn<Values, unknown, unknown>, 'getValues' | 'setValue' | 'formState'>;

interface InterruptedForm {
  /** Null for Business Setup, which comes before the tabs. */
  screen: { name: string; params?: object } | null;
  /** Only the fields that the user changed, so that the rest follow the record. */
  typed: FieldValues;
}

const KEY = 'form';
const useFormToResume = create<{ form: InterruptedForm | null }>(() => ({ form: null }));

const storageOf = ({ adapters, session }: Services): NamespacedStorage =>
  new NamespacedStorage(adapters.storage, `${session.current?.userId}/camera`);
const isSameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
const warn = (error: unknown): void => appLog.warn('The form behind the camera could not be stored or read', error);

/** Mounted once. Reopens the screen that the app was ended on. */
export function useReopenInterruptedForm(): void {
  const services = useServices();
  const navigation = useNavigation();
  const { phase } = useSession();
  useEffect(() => {
    if (Platform.OS !== 'android' || (phase !== 'ready' && phase !== 'needsSetup')) return undefined;
    const storage = storageOf(services);
    const reopen = async (): Promise<void> => {
      const text = await storage.get(KEY);
      if (!text) return;
      await storage.remove([KEY]);
      const form = JSON.parse(text) as InterruptedForm;
      useFormToResume.setState({ form });
      if (form.screen) navigation.dispatch(StackActions.push(form.screen.name, form.screen.params));
    };
    reopen().catch(warn);
    return () => useFormToResume.setState({ form: null });
  }, [phase, services, navigation]);
}

/** Refills a reopened form and calls `onResume`. Returns the wrapper that keeps the form while a picker is open. */
export function useInterruptedForm<Values extends FieldValues>(
  form: PhotoForm<Values> | undefined,
  onResume: () => void
): <Result>(openPicker: () => Promise<Result>) => Promise<Result> {
  const services = useServices();
  const route = useContext(NavigationRouteContext);
  const screen = route ? { name: route.name, params: route.params } : null;
  const typed = useFormToResume(({ form: waiting }) => (waiting && isSameJson(waiting.screen, screen) ? waiting.typed : null));

  const resume = useEffectEvent((values: FieldValues) => {
    useFormToResume.setState({ form: null });
    for (const [name, value] of Object.entries(values)) form?.setValue(name as Path<Values>, value, { shouldDirty: true });
    onResume();
  });
  useEffect(() => {
    if (typed) resume(typed);
  }, [typed]);

  return async openPicker => {
    if (Platform.OS !== 'android' || !form) return openPicker();
    const storage = storageOf(services);
    const defaults: FieldValues = form.formState.defaultValues ?? {};
    const changed = Object.entries(form.getValues()).filter(([name, value]) => !isSameJson(value, defaults[name]));
    await storage.set(KEY, JSON.stringify({ screen, typed: Object.fromEntries(changed) } satisfies InterruptedForm)).catch(warn);
    return openPicker().finally(() => storage.remove([KEY]).catch(warn));
  };
}
