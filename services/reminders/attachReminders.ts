import type { LocalRecords } from '../../domain/LocalRecords';
import { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { AFTER_PAINT_MS } from '../../utils/Clock';
import type { Services } from '../createServices';
import { Reminders } from './Reminders';
import { createSystemChannel } from './systemChannel';

/** Reconciles after every sync, save, sign-in and sign-out. */
export function attachReminders({ adapters, session, localRecords }: Services): Reminders {
  function readLocalRecords(): LocalRecords | null | undefined {
    const { phase } = session.state.getState();
    if (phase === 'starting' || phase === 'firstSync') return undefined;
    // The local records also empty when the services stop, which must leave the reminders waiting.
    return phase === 'ready' ? (localRecords.getState() ?? undefined) : null;
  }
  const { clock, storage } = adapters;
  const reminders = new Reminders({
    channel: createSystemChannel(clock),
    storage: new NamespacedStorage(storage, 'reminders'),
    clock,
    readLocalRecords,
  });
  const reconcile = (): void => void reminders.reconcile();
  let cancelWait: (() => void) | undefined;
  session.state.subscribe(reconcile);
  localRecords.subscribe(current => {
    cancelWait?.();
    // Leaving the app does not wait for this.
    if (current?.unsentIds.size) cancelWait = clock.after(AFTER_PAINT_MS, reconcile);
    else reconcile();
  });
  return reminders;
}
