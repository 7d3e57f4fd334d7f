import { useEffect, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** False until the first frame is on screen, so that the answer to a tap is painted before what can wait. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return isPainted;
}
