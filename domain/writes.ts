// The table of writes: every save that a device can queue. The server's routes, the queue and the optimistic view all read it.
import { z } from 'zod';
import { writeTitles as titles } from '../locales/en/writes';
import { completionAnswerSchema, writeAnswerOf, type WriteAnswer } from './answers';
import { completeFollowUp, logContact, undoCompletion } from './effects/completionEffects';
import { createCustomer, deleteCustomer, editCustomer } from './effects/customerEffects';
import { createDraft, deleteDraft } from './effects/draftEffects';
import type { EffectContext } from './effects/EffectContext';
import { createProduct, deleteProduct, editProduct } from './effects/productEffects';
import { createProject, deleteProject, editProject } from './effects/projectEffects';
import { editQuotation, renewAndAccept } from './effects/quotationEffects';
import { cancelFollowUp, editFollowUp, scheduleFollowUp } from './effects/schedulingEffects';
import { closeInquiry } from './effects/closeInquiry';
import type { AnyRecord } from './RecordEditor';
import { customerSchema, followUpSchema, productSchema, projectSchema, quotationSchema, type RecordKind } from './records';
import { customerCreate, customerPatch, closeInquiryRequest } from './requests/customerRequests';
import {
  cancellationRequest,
  completionRequest,
  contactLogRequest,
  followUpCreate,
  followUpPatch,
  reopenRequest,
} from './requests/followUpRequests';
import { productCreate, productPatch } from './requests/productRequests';
import { projectCreate, projectPatch } from './requests/projectRequests';
import { quotationCreate, quotationPatch, renewalRequest } from './requests/quotationRequests';

type Ids = (string | null | undefined)[];

export interface WriteDefinition<Body> {
  /** Without `:id`, the record's id travels in the body. */
  route: `${'POST' | 'PATCH' | 'DELETE'} /${string}`;
  title: string;
  schema: z.ZodType<Body>;
  answer: z.ZodType;
  ownerOnly?: boolean;
  /** The field in which the queue puts the time of the save. */
  ownTime?: keyof Body & string;
  /** The records that must exist first, besides its own. */
  needs: (body: Body) => Ids;
  /** The records that it makes. */
  makes: (body: Body) => Ids;
  /** Whether it changes records that its answer does not give. */
  affectsOthers: (body: Body) => boolean;
  effect: (context: EffectContext, id: string, body: Body) => WriteAnswer<AnyRecord>;
}

const define = <Body, const Route extends WriteDefinition<Body>['route']>(
  definition: WriteDefinition<Body> & { route: Route }
): WriteDefinition<Body> & { route: Route } => definition;

const NO_BODY = z.object({});
const none = (): Ids => [];
const itself = ({ id }: { id: string }): Ids => [id];
const [never, always] = [(): boolean => false, (): boolean => true];

interface Links {
  customerId?: string;
  projectId?: string | null;
  quotationId?: string | null;
  productIds?: string[];
  lines?: { productId: string }[];
}

function linked({ customerId, projectId, quotationId, productIds = [], lines = [] }: Links): Ids {
  return [customerId, projectId, quotationId, ...productIds, ...lines.map(line => line.productId)];
}

const customer = { answer: writeAnswerOf(customerSchema) };
const project = { answer: writeAnswerOf(projectSchema) };
const product = { answer: writeAnswerOf(productSchema), ownerOnly: true };
const quotation = { answer: writeAnswerOf(quotationSchema) };
const followUp = { answer: writeAnswerOf(followUpSchema) };
const deletion = { schema: NO_BODY, needs: none, makes: none, affectsOthers: always };

export const WRITES = {
  customers: {
    create: define({
      ...customer,
      route: 'POST /customers',
      title: titles.customers.create,
      schema: customerCreate,
      needs: none,
      makes: itself,
      affectsOthers: never,
      effect: (context, _id, body) => createCustomer(context, body),
    }),
    patch: define({
      ...customer,
      route: 'PATCH /customers/:id',
      title: titles.customers.patch,
      schema: customerPatch,
      needs: none,
      makes: none,
      affectsOthers: body => !!body.assignedUserId,
      effect: editCustomer,
    }),
    delete: define({ ...customer, ...deletion, route: 'DELETE /customers/:id', title: titles.customers.delete, effect: deleteCustomer }),
    closeInquiry: define({
      ...customer,
      route: 'POST /customers/:id/close-inquiry',
      title: titles.customers.closeInquiry,
      schema: closeInquiryRequest,
      ownTime: 'decidedAt',
      needs: body => [...(body.wonProjectIds ?? []), ...(body.lostProjectIds ?? [])],
      makes: body => [body.accept?.renewedId],
      affectsOthers: always,
      effect: closeInquiry,
    }),
  },
  projects: {
    create: define({
      ...project,
      route: 'POST /projects',
      title: titles.projects.create,
      schema: projectCreate,
      needs: linked,
      makes: itself,
      affectsOthers: never,
      effect: (context, _id, body) => createProject(context, body),
    }),
    patch: define({
      ...project,
      route: 'PATCH /projects/:id',
      title: titles.projects.patch,
      schema: projectPatch,
      needs: linked,
      makes: none,
      affectsOthers: never,
      effect: editProject,
    }),
    delete: define({ ...project, ...deletion, route: 'DELETE /projects/:id', title: titles.projects.delete, effect: deleteProject }),
  },
  products: {
    create: define({
      ...product,
      route: 'POST /products',
      title: titles.products.create,
      schema: productCreate,
      needs: none,
      makes: itself,
      affectsOthers: never,
      effect: (context, _id, body) => createProduct(context, body),
    }),
    patch: define({
      ...product,
      route: 'PATCH /products/:id',
      title: titles.products.patch,
      schema: productPatch,
      needs: none,
      makes: none,
      affectsOthers: never,
      effect: editProduct,
    }),
    delete: define({ ...product, ...deletion, route: 'DELETE /products/:id', title: titles.products.delete, effect: deleteProduct }),
  },
  quotations: {
    create: define({
      ...quotation,
      route: 'POST /quotations',
      title: titles.quotations.create,
      schema: quotationCreate,
      needs: linked,
      makes: itself,
      affectsOthers: never,
      effect: (context, _id, body) => createDraft(context, body),
    }),
    patch: define({
      ...quotation,
      route: 'PATCH /quotations/:id',
      title: titles.quotations.patch,
      schema: quotationPatch,
      ownTime: 'decidedAt',
      needs: linked,
      makes: none,
      affectsOthers: body => !!body.status,
      effect: editQuotation,
    }),
    delete: define({ ...quotation, ...deletion, route: 'DELETE /quotations/:id', title: titles.quotations.delete, effect: deleteDraft }),
    renew: define({
      ...quotation,
      route: 'POST /quotations/:id/renew-and-accept',
      title: titles.quotations.renew,
      schema: renewalRequest,
      ownTime: 'decidedAt',
      needs: none,
      makes: itself,
      affectsOthers: always,
      effect: renewAndAccept,
    }),
  },
  followUps: {
    create: define({
      ...followUp,
      route: 'POST /follow-ups',
      title: titles.followUps.create,
      schema: followUpCreate,
      ownTime: 'scheduledAt',
      needs: linked,
      makes: itself,
      affectsOthers: never,
      effect: (context, _id, body) => scheduleFollowUp(context, body),
    }),
    patch: define({
      ...followUp,
      route: 'PATCH /follow-ups/:id',
      title: titles.followUps.patch,
      schema: followUpPatch,
      ownTime: 'movedAt',
      needs: linked,
      makes: none,
      affectsOthers: never,
      effect: editFollowUp,
    }),
    complete: define({
      answer: completionAnswerSchema,
      route: 'POST /follow-ups/:id/complete',
      title: titles.followUps.complete,
      schema: completionRequest,
      ownTime: 'completedAt',
      needs: linked,
      makes: body => [body.next?.id],
      affectsOthers: never,
      effect: completeFollowUp,
    }),
    log: define({
      answer: completionAnswerSchema,
      route: 'POST /follow-ups/log',
      title: titles.followUps.log,
      schema: contactLogRequest,
      ownTime: 'completedAt',
      needs: linked,
      makes: body => [body.id, body.next?.id],
      affectsOthers: never,
      effect: (context, _id, body) => logContact(context, body),
    }),
    cancel: define({
      ...followUp,
      route: 'POST /follow-ups/:id/cancel',
      title: titles.followUps.cancel,
      schema: cancellationRequest,
      ownTime: 'cancelledAt',
      needs: none,
      makes: none,
      affectsOthers: never,
      effect: cancelFollowUp,
    }),
    reopen: define({
      ...followUp,
      route: 'POST /follow-ups/:id/reopen',
      title: titles.followUps.reopen,
      schema: reopenRequest,
      needs: none,
      makes: none,
      affectsOthers: always,
      effect: undoCompletion,
    }),
  },
} satisfies Record<RecordKind, object>;

type Table = typeof WRITES;

type BodyOf<Entry> = Entry extends { schema: z.ZodType<infer Body>; route: infer Route }
  ? Route extends `DELETE ${string}`
    ? unknown
    : Route extends `${string}/reopen`
      ? { body?: Body }
      : { body: Route extends `${string}:id${string}` ? Body : Omit<Body, 'id'> }
  : never;

/** One save, as a screen asks for it and the queue stores it. */
export type Write = {
  [Kind in keyof Table]: {
    [Action in keyof Table[Kind]]: { kind: Kind; action: Action; id: string } & BodyOf<Table[Kind][Action]>;
  }[keyof Table[Kind]];
}[keyof Table];

export type AnyBody = Record<string, unknown>;

const ANY_WRITES = WRITES as unknown as Record<RecordKind, Record<string, WriteDefinition<AnyBody>>>;

export const WRITE_DEFINITIONS = Object.values(ANY_WRITES).flatMap(Object.values<WriteDefinition<AnyBody>>);

export const definitionOf = ({ kind, action }: Write): WriteDefinition<AnyBody> => ANY_WRITES[kind][action] as WriteDefinition<AnyBody>;

/** The body as the server gets it. */
export function requestBodyOf(write: Write): AnyBody {
  const body = 'body' in write ? write.body : {};
  return definitionOf(write).route.includes(':id') ? { ...body } : { ...body, id: write.id };
}

const present = (ids: Ids): string[] => ids.filter(id => typeof id === 'string');

export const idsMadeBy = (write: Write): string[] => present(definitionOf(write).makes(requestBodyOf(write)));
export const idsNeededBy = (write: Write): string[] => present([write.id, ...definitionOf(write).needs(requestBodyOf(write))]);
