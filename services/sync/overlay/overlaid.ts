import { replaceEqualDeep } from '@tanstack/react-query';
import type { RecordTable } from '../../../domain/RecordTable';
import { RuleError } from '../../../domain/RuleError';
import type { RecordTables, Showroom } from '../../../domain/Showroom';
import type { Account } from '../../../repositories/RecordCache';
import { recordTablesOf, type AnyRecord } from '../../../repositories/RecordDraft';
import type { QueuedWrite } from '../QueuedWrite';
import { settleInquiry } from './digests';
import { layWrite, type Writer } from './layWrite';
import { Ledger, type UnsentEvent } from './Ledger';

export interface OverlayInputs {
  account: Account;
  records: RecordTables;
  writes: readonly QueuedWrite[];
}

export interface Overlay extends OverlayInputs {
  showroom: Showroom;
  /** What the unsent writes will add to customers' timelines, oldest first. */
  events: UnsentEvent[];
}

/** Keeps the earlier records, and the earlier table, wherever nothing differs, so that nothing redraws for them. */
const reusing = (earlier: RecordTable<AnyRecord>, table: RecordTable<AnyRecord>): RecordTable<AnyRecord> =>
  earlier.with(table.changesSince(earlier).filter(({ before, after }) => replaceEqualDeep(before, after) !== before));

const isSameSet = (a: ReadonlySet<string>, b: ReadonlySet<string>): boolean => a.size === b.size && [...a].every(id => b.has(id));

function showroomOf(writer: Writer, ledger: Ledger, earlier: Overlay | null): Showroom {
  if (!earlier) return { ...writer, unsentIds: ledger.unsentIds, ...ledger.tables };
  const before = earlier.showroom;
  const unsentIds = isSameSet(before.unsentIds, ledger.unsentIds) ? before.unsentIds : ledger.unsentIds;
  const showroom = { ...writer, unsentIds, ...recordTablesOf(kind => reusing(before[kind], ledger.table(kind))) };
  return Object.entries(showroom).every(([name, value]) => before[name as keyof Showroom] === value) ? before : showroom;
}

/** Lays the writes over the records. After a plain save, only the new writes are laid, over the earlier result. */
export function overlaid(inputs: OverlayInputs, earlier: Overlay | null): Overlay {
  const { account, records, writes } = inputs;
  const hasSameBase = earlier?.account === account && earlier.records === records;
  const start = hasSameBase && earlier.writes.every(({ write }, index) => writes[index]?.write === write) ? earlier : null;
  if (start?.writes.length === writes.length) return start;

  const staff = earlier?.account.staff === account.staff ? earlier.showroom.staff : new Map(account.staff.map(each => [each.id, each]));
  const writer = { ...account, staff };
  const ledger = new Ledger(start?.showroom ?? records);
  for (const id of start?.showroom.unsentIds ?? []) ledger.unsentIds.add(id);
  for (const entry of writes.slice(start?.writes.length ?? 0)) {
    try {
      layWrite(ledger, entry, writer);
    } catch (error) {
      // It held when it was saved, but the records have moved on. The server will refuse it, and say why.
      if (!(error instanceof RuleError)) throw error;
    }
  }
  for (const customerId of ledger.stirredCustomerIds) settleInquiry(ledger, customerId);
  const events = replaceEqualDeep(earlier?.events, [...(start?.events ?? []), ...ledger.events]);
  return { ...inputs, events, showroom: showroomOf(writer, ledger, earlier) };
}
