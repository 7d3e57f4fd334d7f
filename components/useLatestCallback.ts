import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and calls the latest `handler`. */
export function useLatestCallback<Given extends unknown[], Result>(
  handler: ((...given: Given) => Result) | null | undefined
): (...given: Given) => Result | undefined {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...given) => latest.current?.(...given), []);
}
