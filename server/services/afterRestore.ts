import type { Business } from '../../domain/records';
import type { Store } from '../database/tables';
import { allBusinesses, findBusiness, lockLatestStamp, updateBusiness } from '../repositories/businesses';
import { rebuildSearchIndex } from '../repositories/customerSearchIndex';
import { renewEpoch } from '../repositories/serverState';
import { skipNumbersSinceBackup, type ReplacedNumbering } from './quotationNumbers';

export interface RestoredBusiness {
  /** As the backup had it. */
  business: Business;
  nextQuoteNo: number;
  /** Whether the replaced data told which numbers had been given out. */
  isExact: boolean;
}

/** Makes restored data safe to serve: devices sync afresh, and no quotation number is given twice. `replaced` is by business id. */
export const prepareRestoredData = (store: Store, replaced: Map<string, ReplacedNumbering>): Promise<RestoredBusiness[]> =>
  store.write(async sql => {
    await renewEpoch(sql);
    await rebuildSearchIndex(sql);
    const restored: RestoredBusiness[] = [];
    for (const { id } of await allBusinesses(sql)) {
      // After a failover, servers may be saving meanwhile.
      await lockLatestStamp(sql, id);
      const business = await findBusiness(sql, id);
      const nextQuoteNo = await skipNumbersSinceBackup(sql, business, replaced.get(id));
      await updateBusiness(sql, { ...business, nextQuoteNo });
      restored.push({ business, nextQuoteNo, isExact: replaced.has(id) });
    }
    return restored;
  });
