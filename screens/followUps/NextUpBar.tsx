import type { ReactElement } from 'react';
import { useOpenSheets } from '../../stores/followUpSheets';
import { NextUpOffer } from './NextUpOffer';

/** After a completion: Undo, and the next one due, so that the day's calls run as one pass. */
export function NextUpBar(): ReactElement | null {
  const justSaved = useOpenSheets(state => state.justSaved);
  return justSaved && <NextUpOffer {...justSaved} />;
}
