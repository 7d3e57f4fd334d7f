import type { Showroom } from '../../domain/Showroom';
import { Shelf } from '../../repositories/Shelf';
import { AFTER_PAINT_MS } from '../../utils/Clock';
import type { Services } from '../createServices';
import { Reminders } from './Reminders';
import { createSystemChannel } from './systemChannel';

/** Reconciles after every sync, save, sign-in and sign-out. */
export function attachReminders({ ports, session, showroom }: Services): Reminders {
  function readShowroom(): Showroom | null | undefined {
    const { phase } = session.state.getState();
    if (phase === 'starting' || phase === 'firstSync') return undefined;
    // The showroom also empties when the services stop, which must leave the reminders waiting.
    return phase === 'ready' ? (showroom.getState() ?? undefined) : null;
  }
  const { clock, storage } = ports;
  const reminders = new Reminders({ channel: createSystemChannel(clock), storage: new Shelf(storage, 'reminders'), clock, readShowroom });
  const reconcile = (): void => void reminders.reconcile();
  let callOff: (() => void) | undefined;
  session.state.subscribe(reconcile);
  showroom.subscribe(current => {
    callOff?.();
    // Leaving the app does not wait for this.
    if (current?.unsentIds.size) callOff = clock.after(AFTER_PAINT_MS, reconcile);
    else reconcile();
  });
  return reminders;
}
