import type { Business, RecordKind, RecordTypes, StaffMember, User } from './records';
import type { RecordTable } from './RecordTable';

export type RecordTables = { readonly [Kind in RecordKind]: RecordTable<RecordTypes[Kind]> };

/**
 * All that a device knows: the server's records with its own unsent writes laid over them.
 * A field, and each record in it, keeps its identity until it changes.
 */
export interface LocalRecords extends RecordTables {
  readonly me: User;
  readonly business: Business;
  readonly staff: ReadonlyMap<string, StaffMember>;
  /** Records with a write that the server does not have yet. */
  readonly unsentIds: ReadonlySet<string>;
}
