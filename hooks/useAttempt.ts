import { useCallback, useRef, useState } from 'react';
import { failureMessage } from '../utils/failures';

export interface Attempt {
  /** Runs the work unless some is already running, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, for a Notice. */
  failure: string | null;
}

export function useAttempt(): Attempt {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Attempt, 'run'>>({ busy: false, failure: null });
  const run = useCallback(async (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await work().then(() => null, failureMessage);
    running.current = false;
    setState({ busy: false, failure });
  }, []);
  return { run, ...state };
}
