import { useCallback, useRef, useState } from 'react';
import { failureMessage } from '../../utils/failures';

export interface AsyncAction {
  /** Runs the work unless some is already running, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, for a Notice. */
  failure: string | null;
}

/** For a save on the device, which is too quick for a spinner and so redraws nothing unless it fails. */
export function useLocalAction(): Omit<AsyncAction, 'busy'> {
  const running = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);
  const hasFailed = useRef(false);
  const run = useCallback(async (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    if (hasFailed.current) setFailure(null);
    const message = await work().then(() => null, failureMessage);
    hasFailed.current = message !== null;
    if (hasFailed.current) setFailure(message);
    running.current = false;
  }, []);
  return { run, failure };
}

export function useAsyncAction(): AsyncAction {
  const { run: runOnce, failure } = useLocalAction();
  const [busy, setBusy] = useState(false);
  const run = useCallback(
    (work: () => Promise<unknown>) =>
      runOnce(() => {
        setBusy(true);
        return work().finally(() => setBusy(false));
      }),
    [runOnce]
  );
  return { run, busy, failure };
}
