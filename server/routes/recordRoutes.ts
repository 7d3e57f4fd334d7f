import type { z } from 'zod';
import { timelineAnswerSchema, writeAnswerOf } from '../../domain/answers';
import { reviseQuotation } from '../../domain/effects/draftEffects';
import { shareQuotation } from '../../domain/effects/quotationEffects';
import { cancelFollowUp } from '../../domain/effects/schedulingEffects';
import {
  customerSchema,
  followUpSchema,
  productSchema,
  projectSchema,
  quotationSchema,
  RECORD_KINDS,
  RECORD_PATHS,
  type RecordKind,
} from '../../domain/records';
import {
  customerQuery,
  followUpQuery,
  productQuery,
  projectQuery,
  quotationQuery,
  type PageQuery,
} from '../../domain/requests/listQueries';
import { reviseRequest, shareRequest } from '../../domain/requests/quotationRequests';
import { WRITE_DEFINITIONS } from '../../domain/writes';
import { subjects } from '../../locales/en/refusals';
import type { Endpoints } from '../http/Endpoints';
import { readList, readRecord, readTimeline } from '../services/recordReads';
import { answerEffect } from '../services/runEffect';
import { itemAnswer, listAnswerOf } from './answerSchemas';

const SCHEMAS: Record<RecordKind, [record: z.ZodType, query: z.ZodType<PageQuery>]> = {
  customers: [customerSchema, customerQuery],
  projects: [projectSchema, projectQuery],
  products: [productSchema, productQuery],
  quotations: [quotationSchema, quotationQuery],
  followUps: [followUpSchema, followUpQuery],
};

export function recordRoutes(api: Endpoints): void {
  for (const kind of RECORD_KINDS) {
    const [record, query] = SCHEMAS[kind];
    const [path, subject] = [RECORD_PATHS[kind] as `/${string}`, subjects[kind]];
    api.read({ route: `GET ${path}`, summary: `List ${subject}s`, query, answer: listAnswerOf(record) }, (scope, call) =>
      readList(scope, kind, call.query)
    );
    api.read({ route: `GET ${path}/:id`, summary: `Read a ${subject}`, answer: itemAnswer(record) }, (scope, { id }) =>
      readRecord(scope, kind, id)
    );
  }
  api.read({ route: 'GET /customers/:id/timeline', summary: 'Read a customer’s history', answer: timelineAnswerSchema }, (scope, { id }) =>
    readTimeline(scope, id)
  );

  for (const { route, title: summary, schema, answer, ownerOnly, effect } of WRITE_DEFINITIONS) {
    const body = route.startsWith('DELETE') ? undefined : schema;
    api.write({ route, summary, body, answer, ownerOnly }, (scope, call) =>
      answerEffect(scope, context => effect(context, call.id, call.body))
    );
  }

  // A device never queues these.
  const answer = writeAnswerOf(quotationSchema);
  api.write(
    { route: 'POST /quotations/:id/share', summary: 'Mark a quotation shared', body: shareRequest, answer },
    (scope, { id, body }) => answerEffect(scope, context => shareQuotation(context, id, body))
  );
  api.write(
    { route: 'POST /quotations/:id/revise', summary: 'Copy a quotation to a new version', body: reviseRequest, answer },
    (scope, { id, body }) => answerEffect(scope, context => reviseQuotation(context, id, body.id))
  );
  api.write({ route: 'DELETE /follow-ups/:id', summary: 'Cancel a follow-up', answer: writeAnswerOf(followUpSchema) }, (scope, { id }) =>
    answerEffect(scope, context => cancelFollowUp(context, id, {}))
  );
}
