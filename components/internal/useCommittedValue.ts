import { useLayoutEffect, useState } from 'react';

/** Follows `value` before the next paint, in a render that cannot be interrupted. */
export function useCommittedValue<Value>(value: Value): Value {
  const [committed, setCommitted] = useState(value);
  useLayoutEffect(() => setCommitted(value), [value]);
  return committed;
}
