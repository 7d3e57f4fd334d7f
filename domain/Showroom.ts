import type { Business, RecordKind, RecordTypes, StaffMember, User } from './records';

export type RecordMaps = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordTypes[Kind]> };

/**
 * All that a device knows: the server's records with its own unsent writes laid over them.
 * A field, and each record in it, keeps its identity until it changes.
 */
export interface Showroom extends RecordMaps {
  readonly me: User;
  readonly business: Business;
  readonly staff: ReadonlyMap<string, StaffMember>;
  /** Records with a write that the server does not have yet. */
  readonly unsentIds: ReadonlySet<string>;
}
