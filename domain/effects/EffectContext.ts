// An effect is all that one write does to the records. The server stores it, and a device shows it while the write is queued.
import type { ActivityDetail } from '../activity';
import type { WriteRemark } from '../answers';
import type { WriteContext } from '../recordChanges';
import type {
  Business,
  Customer,
  FollowUp,
  InquirySummary,
  Product,
  Project,
  Quotation,
  RecordKind,
  RecordTypes,
  StaffMember,
} from '../records';
import type { StagedChanges } from './StagedChanges';

/** What the rules need of all a customer's projects or quotations, without their areas and lines. */
export interface Outlines {
  projects: Pick<Project, 'id' | 'customerId' | 'status' | 'createdAt'>;
  quotations: Pick<Quotation, 'id' | 'customerId' | 'status' | 'createdAt' | 'validUntil' | 'projectId'>;
  followUps: FollowUp;
}

/** The records as they stood before the write, within the writer's scope. A device lacks some of the finished ones. */
export interface RecordSource {
  get<Kind extends RecordKind>(kind: Kind, id: string): RecordTypes[Kind] | undefined;
  ofCustomer<Kind extends keyof Outlines>(kind: Kind, customerId: string): Outlines[Kind][];
  products(ids: string[]): Product[];
  deletedProducts(ids: string[]): Product[];
  wasDeleted(kind: 'projects' | 'quotations', id: string): boolean;
  /** Looks past the writer's scope, since a phone is unique in the whole business. */
  otherCustomerWithPhone(customer: Customer): Pick<Customer, 'id' | 'name' | 'assignedUserId'> | undefined;
  wasAssignee(customerId: string, userId: string): boolean;
  isQuoted(productId: string): boolean;
  projectsSelecting(productId: string): Project[];
  hasImage(url: string): boolean;
  staffMember(id: string): StaffMember | undefined;
}

export interface EffectEvent {
  kind: RecordKind;
  id: string;
  customerId: string | undefined;
  detail: ActivityDetail;
  /** A colleague who is told of it at their next sync. */
  recipientId?: string;
}

export interface EffectContext extends WriteContext {
  business: Business;
  user: StaffMember;
  /** The writer's clock. `at` can run a little ahead of it in a burst of writes. */
  now: string;
  /** The business's day on the server, the phone's day in the app. */
  dayOf: (instant: string) => string;
  /** Null on a device: only the server gives out numbers. */
  takeQuotationNumber: () => string | null;
  source: RecordSource;
  records: StagedChanges;
  events: EffectEvent[];
  remarks: Set<WriteRemark>;
  /** For an undo on a device: the summary from before the completion, which stands in for contacts that it does not keep. */
  earlierSummary?: InquirySummary;
}
