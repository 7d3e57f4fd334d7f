import { useRef, useState } from 'react';
import { useDrafts } from './useDrafts';

/** State that survives closing its sheet and restarting the app, until `forget`. The key must not change. */
export function useKeptState<State extends object>(
  key: string,
  initial: State
): [State, (change: Partial<State>) => void, forget: () => void] {
  const drafts = useDrafts();
  const [state, setState] = useState(() => ({ ...initial, ...drafts.read<Partial<State>>(key) }));
  const isForgotten = useRef(false);
  const change = (changed: Partial<State>): void => {
    // An iPhone applies a pending autocorrection as the keyboard closes, which is after the save.
    if (isForgotten.current) return;
    setState(before => ({ ...before, ...changed }));
    // Only what the user set is kept, so the rest follows the record.
    drafts.write(key, { ...drafts.read<Partial<State>>(key), ...changed });
  };
  const forget = (): void => {
    isForgotten.current = true;
    drafts.clear(key);
  };
  return [state, change, forget];
}
