// Every save that a device can queue. The queue adds `updatedAt` to a patch itself.
import type { RecordKind } from './records';
import type { CustomerCreate, CustomerPatch } from './requests/customerRequests';
import type { CancellationRequest, CompletionRequest, ContactLogRequest, FollowUpCreate, FollowUpPatch } from './requests/followUpRequests';
import type { ProductCreate, ProductPatch } from './requests/productRequests';
import type { ProjectCreate, ProjectPatch } from './requests/projectRequests';
import type { QuotationCreate, QuotationPatch } from './requests/quotationRequests';

type Editing<Kind extends RecordKind, Create, Patch> =
  { kind: Kind; action: 'create'; id: string; body: Omit<Create, 'id'> } | { kind: Kind; action: 'patch'; id: string; body: Patch };

export type Write =
  | Editing<'customers', CustomerCreate, CustomerPatch>
  | Editing<'projects', ProjectCreate, ProjectPatch>
  | Editing<'products', ProductCreate, ProductPatch>
  | Editing<'quotations', QuotationCreate, QuotationPatch>
  | Editing<'followUps', FollowUpCreate, FollowUpPatch>
  | { kind: Exclude<RecordKind, 'followUps'>; action: 'delete'; id: string }
  | { kind: 'followUps'; action: 'complete'; id: string; body: CompletionRequest }
  | { kind: 'followUps'; action: 'log'; id: string; body: Omit<ContactLogRequest, 'id'> }
  | { kind: 'followUps'; action: 'cancel'; id: string; body: CancellationRequest }
  | { kind: 'followUps'; action: 'reopen'; id: string };
