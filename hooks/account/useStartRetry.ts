import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const RETRY_MS = 3_000;

/** Keeps trying to open the stored session while mounted. Returns the way to try at once. */
export function useStartRetry(): () => Promise<void> {
  const { session, adapters } = useServices();
  useEffect(() => {
    let isMounted = true;
    const wait = (): (() => void) =>
      adapters.clock.after(RETRY_MS, () => void session.restore().then(() => isMounted && (cancel = wait())));
    let cancel = wait();
    return () => {
      isMounted = false;
      cancel();
    };
  }, [session, adapters]);
  return () => session.restore();
}
