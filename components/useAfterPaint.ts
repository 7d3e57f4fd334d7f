import { useEffect, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** Follows `value` a frame later, so that the answer to a tap is painted before the work that hangs on it. */
export function useAfterPaint<Value>(value: Value, atFirst = value): Value {
  const [painted, setPainted] = useState(atFirst);
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}
