import { useRef, useState } from 'react';
import { useSavedForms } from '../records/useUserData';

/** State that survives closing its sheet and restarting the app, until `forget`. The key must not change. */
export function usePersistedForm<State extends object>(
  key: string,
  initial: State
): [State, (change: Partial<State>) => void, forget: () => void] {
  const savedForms = useSavedForms();
  const [state, setState] = useState(() => ({ ...initial, ...savedForms.read<Partial<State>>(key) }));
  const isForgotten = useRef(false);
  const change = (changed: Partial<State>): void => {
    // An iPhone applies a pending autocorrection as the keyboard closes, which is after the save.
    if (isForgotten.current) return;
    setState(before => ({ ...before, ...changed }));
    // Only what the user set is kept, so the rest follows the record.
    savedForms.write(key, { ...savedForms.read<Partial<State>>(key), ...changed });
  };
  const forget = (): void => {
    isForgotten.current = true;
    savedForms.clear(key);
  };
  return [state, change, forget];
}
