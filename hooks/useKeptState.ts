import { useState } from 'react';
import { useDrafts } from './useDrafts';

/** State that survives closing its sheet and restarting the app, until `forget`. The key must not change. */
export function useKeptState<State extends object>(
  key: string,
  initial: State
): [State, (change: Partial<State>) => void, forget: () => void] {
  const drafts = useDrafts();
  const [state, setState] = useState(() => ({ ...initial, ...drafts.read<Partial<State>>(key) }));
  const change = (changed: Partial<State>): void => {
    setState(before => ({ ...before, ...changed }));
    // Only what the user set is kept, so the rest follows the record.
    drafts.write(key, { ...drafts.read<Partial<State>>(key), ...changed });
  };
  return [state, change, () => drafts.clear(key)];
}
