import { takeNextStamp, allBusinesses, lockLatestStamp } from '../repositories/businesses';
import { addResyncRange } from '../repositories/resyncRanges';
import type { Backend } from './backend';

/**
 * For each start. This database gave out no stamp between a business's last write and now, so a device that holds one has
 * seen writes that were lost, as when a disk is rolled back. Noting the range keeps that visible after new writes.
 */
export async function noteUnusedStamps({ store, now }: Backend): Promise<void> {
  for (const { id: businessId } of await allBusinesses(store.sql)) {
    await store.write(async sql => {
      const after = await lockLatestStamp(sql, businessId);
      const { latestStamp: before } = await takeNextStamp(sql, businessId, now());
      await addResyncRange(sql, { businessId, after, before });
    });
  }
}
