import type { z } from 'zod';
import type { WriteAnswer } from '../../domain/answers';
import { RECORD_PATHS, type RecordKind, type RecordTypes } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { subjects } from '../../locales/en/refusals';
import type { Endpoints } from '../http/Endpoints';
import type { RecordFilter } from '../repositories/recordFilters';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { asOfToday } from '../services/expiry';
import { listRecords } from '../services/lists';
import { requireRecord } from '../services/recordSteps';
import { itemAnswer, listAnswerOf, writeAnswer } from './answerSchemas';

type Written<Kind extends RecordKind> = Promise<WriteAnswer<RecordTypes[Kind]>>;

interface Resource<Kind extends RecordKind, Query, Create, Patch> {
  kind: Kind;
  record: z.ZodType<RecordTypes[Kind]>;
  ownerWrites?: boolean;
  list: [z.ZodType<Query>, (scope: ReadScope, query: Query) => RecordFilter<Kind>];
  create: [z.ZodType<Create>, (scope: WriteScope, request: Create) => Written<Kind>];
  patch: [z.ZodType<Patch>, (scope: WriteScope, id: string, patch: Patch) => Written<Kind>];
  remove: (scope: WriteScope, id: string) => Written<Kind>;
}

/** The five routes that each kind of synced record has. */
export function resourceRoutes<Kind extends RecordKind, Query extends PageQuery, Create, Patch>(
  api: Endpoints,
  resource: Resource<Kind, Query, Create, Patch>
): void {
  const { kind, record, remove } = resource;
  const [[query, filter], [createBody, create], [patchBody, patch]] = [resource.list, resource.create, resource.patch];
  const path = RECORD_PATHS[kind] as `/${string}`;
  const subject = subjects[kind];
  const change = { ownerOnly: resource.ownerWrites, answer: writeAnswer(record) };

  api.read({ route: `GET ${path}`, summary: `List ${subject}s`, query, answer: listAnswerOf(record) }, (scope, call) =>
    listRecords(scope, filter(scope, call.query), call.query)
  );
  api.read({ route: `GET ${path}/:id`, summary: `Read a ${subject}`, answer: itemAnswer(record) }, async (scope, { id }) => ({
    item: kind === 'quotations' ? asOfToday(scope, await requireRecord(scope, 'quotations', id)) : await requireRecord(scope, kind, id),
  }));
  api.write({ route: `POST ${path}`, summary: `Create a ${subject}`, body: createBody, ...change }, (scope, { body }) =>
    create(scope, body)
  );
  api.write({ route: `PATCH ${path}/:id`, summary: `Edit a ${subject}`, body: patchBody, ...change }, (scope, { id, body }) =>
    patch(scope, id, body)
  );
  api.write({ route: `DELETE ${path}/:id`, summary: `Delete a ${subject}`, ...change }, (scope, { id }) => remove(scope, id));
}
