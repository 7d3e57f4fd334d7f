// A synced record is stored whole, as the JSON `doc` that the API answers. The columns beside it are for finding and counting.
import type { Expression, Generated, Kysely, SqlBool } from 'kysely';
import type { Activity } from '../../domain/activity';
import type { Invite } from '../../domain/records';
import type { ContactResult, FollowUpStatus, LostReason, ProjectStatus, QuotationStatus, Role } from '../../domain/vocabulary';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const flagOf = (value: boolean): Flag => (value ? 1 : 0);

interface Stamped {
  id: string;
  /** Of the last write that a device must hear of. Stamps put one business's writes in order. */
  stamp: number;
}

interface Stored extends Stamped {
  businessId: string;
  doc: string;
}

interface OfCustomer extends Stored {
  customerId: string;
  createdAt: string;
}

export interface Tables {
  serverFacts: { name: 'secret' | 'epoch' | 'healthCheck'; value: string };
  /** `clock` is the latest stamp given out. */
  businesses: { id: string; clock: number; accountStamp: number; doc: string };
  users: Stamped & {
    businessId: string | null;
    email: string;
    name: string;
    role: Role;
    active: Flag;
    pushToken: string | null;
    passwordHash: string;
    roleChanges: Generated<number>;
    /** Counts the times that their sign-ins were ended, which voids those that have no row. */
    signInsEnded: Generated<number>;
    createdAt: string;
    updatedAt: string;
  };
  signIns: { id: string; userId: string; tokenHash: string; expiresAt: string };
  passwordAttempts: { email: string; address: string; attempts: number; expiresAt: string };
  links: Stamped & {
    tokenHash: string;
    businessId: string | null;
    /** Whose password the link resets. Null for an invite. */
    userId: string | null;
    email: string | null;
    role: Role;
    status: Invite['status'];
    createdBy: string | null;
    createdAt: string;
    expiresAt: string;
    /** Of the Idempotency-Key that it was accepted with. */
    acceptKeyHash: string | null;
  };
  receipts: { keyHash: string; request: string; customerId: string | null; answer: string; createdAt: string };
  usedKeys: { keyHash: string; requestHash: string; recordId: string | null };
  images: { id: string; uploadedBy: string; small: Buffer; full: Buffer; createdAt: string };
  /** The record is a product, a quotation or a business. */
  imageUses: { recordId: string; imageId: string };
  usedQuotationNumbers: { businessId: string; first: number; last: number };
  resyncRanges: { businessId: string; after: number; before: number };
  products: Stored & { sortName: string; active: Flag };
  customers: Stored & {
    /** The customer's assignee: the one salesperson who may see them and their records. */
    holderId: string;
    phoneE164: string;
    searchText: string;
    archived: Flag;
    openInquiry: Flag;
    needsNextStep: Flag;
    hasNextStep: Generated<Flag>;
    createdAt: string;
    createdBy: string;
  };
  projects: OfCustomer & { status: ProjectStatus; createdBy: string | null };
  quotations: OfCustomer & {
    projectId: string | null;
    status: QuotationStatus;
    validUntil: string;
    createdBy: string;
    acceptedAt: string | null;
    rejectedAt: string | null;
    lostReason: LostReason | null;
    totalMinor: number;
    /** When any version of this number was first shared. */
    firstSentAt: string | null;
    firstCreatedBy: string;
    firstCreatedAt: string;
    searchText: string;
  };
  quotedProducts: { quotationId: string; productId: string };
  followUps: OfCustomer & {
    quotationId: string | null;
    previousId: string | null;
    assignedUserId: string;
    status: FollowUpStatus;
    dueAt: string;
    completedAt: string | null;
    result: ContactResult | null;
    logged: Flag;
    /** The record's `missed`. */
    missedAt: string | null;
    missedBy: string | null;
    moveCount: number;
    lostReason: LostReason | null;
    withdrawn: Flag;
  };
  /** Kept so that a draft or project made offline meanwhile can bring one back. */
  deletedProducts: { id: string; businessId: string; doc: string };
  /** Its `doc` may leave out what the columns hold. */
  activities: Stored &
    Pick<Activity, 'userId' | 'entity' | 'entityId' | 'action'> & { customerId: string | null; recipient: string | null };
  /** A record that was deleted, or taken from its holder. */
  removals: Stamped & {
    businessId: string;
    kind: string;
    holderId: string;
    /** A reassigned customer's removal also stands for their records made up to this instant. */
    recordsUpTo: Generated<string>;
  };
}

export type Sql = Kysely<Tables>;
export type Condition = Expression<SqlBool>;

export interface Store {
  /** For reads. Inside `write`, use the handle that it passes. */
  sql: Sql;
  /**
   * All of `work` or none of it. Resolves once it is on disk. `work` may be run again after a rollback.
   * Give `businessId` if it takes a stamp of that business.
   */
  write<Result>(work: (sql: Sql) => Promise<Result>, businessId?: string | null): Promise<Result>;
  /** SQLite only. Its log can hold earlier copies of deleted rows. */
  emptyLog?: () => Promise<void>;
  close(): Promise<void>;
}
