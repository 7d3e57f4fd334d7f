import type { z } from 'zod';
import type { WriteAnswer } from '../../domain/answers';
import { RECORD_PATHS, type RecordKind, type RecordTypes } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { subjects } from '../../locales/en/refusals';
import type { Endpoints } from '../http/Endpoints';
import type { RecordFilter } from '../repositories/recordFilters';
import type { Viewing, Writing } from '../repositories/scope';
import { asOfToday } from '../services/expiry';
import { listRecords } from '../services/lists';
import { requireRecord } from '../services/recordSteps';
import { itemAnswer, listAnswerOf, writeAnswer } from './answerSchemas';

type Written<Kind extends RecordKind> = Promise<WriteAnswer<RecordTypes[Kind]>>;

interface Resource<Kind extends RecordKind, Query, Create, Patch> {
  kind: Kind;
  record: z.ZodType<RecordTypes[Kind]>;
  ownerWrites?: boolean;
  list: [z.ZodType<Query>, (viewing: Viewing, query: Query) => RecordFilter<Kind>];
  create: [z.ZodType<Create>, (writing: Writing, request: Create) => Written<Kind>];
  patch: [z.ZodType<Patch>, (writing: Writing, id: string, patch: Patch) => Written<Kind>];
  remove: (writing: Writing, id: string) => Written<Kind>;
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

  api.read({ route: `GET ${path}`, summary: `List ${subject}s`, query, answer: listAnswerOf(record) }, (viewing, call) =>
    listRecords(viewing, filter(viewing, call.query), call.query)
  );
  api.read({ route: `GET ${path}/:id`, summary: `Read a ${subject}`, answer: itemAnswer(record) }, async (viewing, { id }) => ({
    item:
      kind === 'quotations' ? asOfToday(viewing, await requireRecord(viewing, 'quotations', id)) : await requireRecord(viewing, kind, id),
  }));
  api.write({ route: `POST ${path}`, summary: `Create a ${subject}`, body: createBody, ...change }, (writing, { body }) =>
    create(writing, body)
  );
  api.write({ route: `PATCH ${path}/:id`, summary: `Edit a ${subject}`, body: patchBody, ...change }, (writing, { id, body }) =>
    patch(writing, id, body)
  );
  api.write({ route: `DELETE ${path}/:id`, summary: `Delete a ${subject}`, ...change }, (writing, { id }) => remove(writing, id));
}
