// The records as the API answers them. Timestamps are `toISOString()` text, so they sort as strings.
import { z } from 'zod';
import {
  AREA_UNITS,
  CHANNELS,
  CONTACT_RESULTS,
  CUSTOMER_TYPES,
  FOLLOW_UP_STATUSES,
  LOST_REASONS,
  PROJECT_STATUSES,
  QUOTATION_STATUSES,
  RATE_BASES,
  ROLES,
  SURFACES,
} from './vocabulary';

const id = z.guid();
const instant = z.iso.datetime();
const text = z.string();
const decimal = z.string().describe('A decimal number');
const stamps = { createdAt: instant, updatedAt: instant };
const synced = { id, businessId: id, ...stamps };

export const businessSchema = z.object({
  id,
  name: text,
  currency: text,
  defaultUnit: z.enum(AREA_UNITS),
  taxPercent: decimal,
  quotePrefix: text,
  nextQuoteNo: z.int(),
  logoUrl: text.nullable(),
  terms: text,
  country: text,
  timeZone: text,
  phone: text.nullable(),
  address: text.nullable(),
  opensAt: text.describe('HH:MM'),
  closesAt: text.describe('HH:MM'),
  closedDays: z.array(z.int()).describe('0 is Sunday, 6 is Saturday'),
  closedDates: z.array(z.iso.date()),
  messageTexts: z
    .object({ thanks: text.nullable(), quotation: text.nullable(), unreachable: text.nullable() })
    .describe('Null for the built-in text'),
  taxName: text.nullable(),
  taxNumber: text.nullable(),
  ...stamps,
});

export const staffMemberSchema = z.object({ id, name: text, role: z.enum(ROLES), active: z.boolean() });

export const userSchema = staffMemberSchema.extend({
  businessId: id.nullable().describe('Null until the business is set up'),
  email: text,
  pushToken: text.nullable(),
  ...stamps,
});

export const inviteSchema = z.object({
  id,
  businessId: id,
  email: text,
  role: z.enum(ROLES),
  status: z.enum(['pending', 'accepted', 'revoked']),
  expiresAt: instant,
  createdAt: instant,
});

/** What the lists need from the history that a device does not keep. A change here leaves `updatedAt` alone. */
export const inquirySummarySchema = z.object({
  lastResult: z.enum(CONTACT_RESULTS).nullable(),
  lastNote: text.nullable().describe('The start of the last note that has words'),
  lastNoteAt: instant.nullable(),
  lastContactAt: instant.nullable(),
  noAnswerRun: z.int(),
  closedByOutcome: z.boolean().describe('The last outcome is Ordered or Not interested, and nothing was made since'),
  hasQuotations: z.boolean(),
  lastDecidedAt: instant.nullable().describe('When the newest accepted or rejected quotation was created'),
  lastUndecidedAt: instant.nullable().describe('When the newest draft, sent or expired quotation was created'),
  openInquiry: z.boolean(),
  hasUnrecordedOrder: z.boolean().describe('The last outcome is Ordered, but a quotation is still undecided'),
});

export const customerSchema = z.object({
  ...synced,
  name: text,
  phone: text,
  phoneE164: text,
  otherPhone: text.nullable(),
  otherPhoneName: text.nullable(),
  otherPhoneE164: text.nullable(),
  email: text.nullable(),
  address: text.nullable(),
  type: z.enum(CUSTOMER_TYPES),
  source: text.nullable(),
  notes: text.nullable(),
  archived: z.boolean(),
  assignedUserId: id,
  createdBy: id,
  ...inquirySummarySchema.shape,
});

const projectAreaSchema = z.object({
  id,
  label: text,
  surface: z.enum(SURFACES),
  lengthM: decimal.nullable(),
  widthM: decimal.nullable(),
  areaSqm: decimal,
});

export const projectSchema = z.object({
  ...synced,
  customerId: id,
  name: text,
  siteAddress: text.nullable(),
  status: z.enum(PROJECT_STATUSES),
  productIds: z.array(id),
  areas: z.array(projectAreaSchema),
  createdBy: id.nullable().describe('Null if that is not known'),
});

const productFacts = {
  name: text,
  code: text,
  widthMm: z.int(),
  heightMm: z.int(),
  finish: text.nullable(),
  tilesPerBox: z.int(),
  rate: decimal,
  rateBasis: z.enum(RATE_BASES),
  imageUrl: text.nullable(),
};

export const productSchema = z.object({ ...synced, ...productFacts, active: z.boolean() });

const quotationLineSchema = z.object({
  id,
  productId: id,
  ...productFacts,
  areaLabel: text.nullable(),
  areaSqm: decimal.nullable(),
  wastagePercent: decimal.nullable(),
  boxes: z.int(),
  tiles: z.int(),
  amount: decimal,
  sortOrder: z.int(),
});

const quotationPartiesSchema = z.object({
  business: businessSchema.pick({
    name: true,
    phone: true,
    address: true,
    logoUrl: true,
    terms: true,
    currency: true,
    country: true,
    taxName: true,
    taxNumber: true,
  }),
  customer: customerSchema.pick({ name: true, phone: true, email: true, address: true }),
  project: projectSchema.pick({ name: true, siteAddress: true }).nullable(),
  salesperson: text.nullable(),
});

export const quotationSchema = z.object({
  ...synced,
  number: text.nullable().describe('Null only on a device, until the draft has synced'),
  version: z.int(),
  parentId: id.nullable(),
  customerId: id,
  projectId: id.nullable(),
  status: z.enum(QUOTATION_STATUSES),
  hideImages: z.boolean(),
  hideNames: z.boolean(),
  discountPercent: decimal,
  taxPercent: decimal,
  subtotal: decimal,
  discount: decimal,
  tax: decimal,
  total: decimal,
  validUntil: z.iso.date(),
  lines: z.array(quotationLineSchema),
  parties: quotationPartiesSchema.nullable().describe('Frozen when first shared'),
  createdBy: id,
  sentAt: instant.nullable(),
  acceptedAt: instant.nullable(),
  rejectedAt: instant.nullable(),
  lostReason: z.enum(LOST_REASONS).nullable(),
  firstCreatedBy: id.describe('Who made version 1, to whom the number belongs'),
  firstCreatedAt: instant,
  firstSentAt: instant.nullable().describe('When any version of this number was first shared'),
  statusBefore: z.enum(QUOTATION_STATUSES).nullable().describe('What a superseded version goes back to if its revision is deleted'),
});

const completionSchema = z.object({
  result: z.enum(CONTACT_RESULTS).nullable(),
  outcome: text.nullable().describe('The note'),
  lostReason: z.enum(LOST_REASONS).nullable(),
  completedAt: instant,
  completedBy: id,
  undoInfo: z
    .object({
      requestedAt: instant.describe('`completedAt` as it was sent, by which an undo may name it'),
      receivedAt: instant,
      nextId: id.nullable(),
      wasCancelled: z.boolean(),
      channelBefore: z.enum(CHANNELS).optional().describe('Given if the contact was made another way than planned'),
    })
    .describe('What it takes to undo this completion alone'),
});

export const followUpSchema = z.object({
  ...synced,
  customerId: id,
  projectId: id.nullable(),
  quotationId: id.nullable(),
  assignedUserId: id,
  dueAt: instant,
  channel: z.enum(CHANNELS),
  purpose: text.nullable(),
  status: z.enum(FOLLOW_UP_STATUSES),
  ...completionSchema.shape,
  completedAt: instant.nullable(),
  completedBy: id.nullable(),
  undoInfo: completionSchema.shape.undoInfo.nullable(),
  otherCompletions: z.array(completionSchema).describe('Completions that arrived earlier and still stand'),
  scheduledAt: instant.describe('When the user scheduled it. Earlier than `createdAt` if that was offline'),
  moveCount: z.int().describe('The moves to a later day'),
  missed: z
    .object({ dueAt: instant, userId: id })
    .nullable()
    .describe('When it was due and whose it was, if it was moved or handed over after that'),
  withdrawn: z.boolean().describe('A successor that an undo or a second completion took back'),
  ownerNote: text.nullable().describe('The text that a salesperson sent to the owner'),
  previousId: id.nullable(),
  logged: z.boolean().describe('A contact that was recorded without having been scheduled'),
  createdBy: id,
});

export type Business = z.infer<typeof businessSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type User = z.infer<typeof userSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InquirySummary = z.infer<typeof inquirySummarySchema>;
export type Customer = z.infer<typeof customerSchema>;
export type ProjectArea = z.infer<typeof projectAreaSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Product = z.infer<typeof productSchema>;
export type QuotationLine = z.infer<typeof quotationLineSchema>;
export type QuotationParties = z.infer<typeof quotationPartiesSchema>;
export type Quotation = z.infer<typeof quotationSchema>;
export type Completion = z.infer<typeof completionSchema>;
export type FollowUp = z.infer<typeof followUpSchema>;

export interface RecordTypes {
  customers: Customer;
  projects: Project;
  products: Product;
  quotations: Quotation;
  followUps: FollowUp;
}
export type RecordKind = keyof RecordTypes;

export const RECORD_KINDS = ['products', 'customers', 'projects', 'quotations', 'followUps'] as const satisfies readonly RecordKind[];

export const RECORD_PATHS: Record<RecordKind, string> = {
  customers: '/customers',
  projects: '/projects',
  products: '/products',
  quotations: '/quotations',
  followUps: '/follow-ups',
};
