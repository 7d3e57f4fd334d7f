import { advanceClock, allBusinesses, lockClock } from '../repositories/businesses';
import { addStaleStamps } from '../repositories/staleStamps';
import type { Backend } from './backend';

/**
 * For each start. This database gave out no stamp between a business's last write and now, so a device that holds one has
 * seen writes that were lost, as when a disk is rolled back. Noting the range keeps that visible after new writes.
 */
export async function noteUnusedStamps({ store, now }: Backend): Promise<void> {
  for (const { id: businessId } of await allBusinesses(store.sql)) {
    await store.write(async sql => {
      const after = await lockClock(sql, businessId);
      const { clock: before } = await advanceClock(sql, businessId, now());
      await addStaleStamps(sql, { businessId, after, before });
    });
  }
}
