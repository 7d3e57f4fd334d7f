import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { serverErrorSchema } from '../../domain/answers';
import { idField } from '../../domain/requests/fields';
import type { WriteRunRequest } from '../../domain/requests/writeRun';
import { fieldNames } from '../../locales/en/validation';
import { unauthenticated } from '../ApiError';
import type { Backend } from '../services/backend';
import { identify, readScopeFor, requireBusiness, requireOwner, type Caller, type ReadScope, type WriteScope } from '../services/callers';
import type { IdempotencyKey } from '../services/repeatedWrites';
import { writeAs } from '../services/writes';
import { validate } from './validation';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: { sid: string; iat: number };
  }
}

export interface Endpoint<Query, Body> {
  route: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  ownerOnly?: boolean;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** For /openapi.json. Answers are checked against it by the tests, not at run time. */
  answer: z.ZodType;
}

export interface RouteInput<Query, Body> {
  id: string;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A string is JSON that is ready to send. */
type Answer = Promise<object | string>;

const HEADERS = { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const idParams = z.object({ id: idField(fieldNames.id) });

const idempotency = ({ user }: Caller, key: string, route: string, id: string): IdempotencyKey => ({
  key: `${user.id} ${key}`,
  request: `${route} ${id}`,
});

export function idempotencyKeyOf({ headers, caller, method, routeOptions, params, body }: FastifyRequest): IdempotencyKey | null {
  const key = headers['idempotency-key'];
  const { id = '' } = { ...(body as { id?: string }), ...(params as { id?: string }) };
  return key ? idempotency(caller, String(key), `${method} ${routeOptions.url}`, id) : null;
}

interface WriteRoute {
  endpoint: Endpoint<never, unknown>;
  handle(scope: WriteScope, call: RouteInput<never, unknown>): Promise<object>;
}

/** Every route is declared through one of these four methods, which settle who may call it before its body is read. */
export class Endpoints {
  private readonly writeRoutes = new Map<string, WriteRoute>();

  constructor(
    private readonly app: FastifyInstance,
    readonly backend: Backend
  ) {}

  /** Needs no token. */
  open<Query, Body>(endpoint: Endpoint<Query, Body>, handle: (call: RouteInput<Query, Body>) => Answer): void {
    this.declare(endpoint, null, handle);
  }

  /** Needs a token, but no business yet. */
  account<Query, Body>(endpoint: Endpoint<Query, Body>, handle: (caller: Caller, call: RouteInput<Query, Body>) => Answer): void {
    this.declare(endpoint, { needsBusiness: false }, call => handle(call.request.caller, call));
  }

  read<Query>(endpoint: Endpoint<Query, never>, handle: (scope: ReadScope, call: RouteInput<Query, never>) => Answer): void {
    this.declare(endpoint, { needsBusiness: true }, call => handle(readScopeFor(this.backend, call.request.caller), call));
  }

  /** Runs in one transaction, and once for each Idempotency-Key. */
  write<Body>(endpoint: Endpoint<never, Body>, handle: (scope: WriteScope, call: RouteInput<never, Body>) => Promise<object>): void {
    this.writeRoutes.set(endpoint.route, { endpoint, handle });
    this.declare(endpoint, { needsBusiness: true }, call =>
      writeAs(this.backend, call.request.caller, idempotencyKeyOf(call.request), scope => handle(scope, call))
    );
  }

  /** Makes a write that came inside another request, under its own route's rules. Null if that route would refuse its form. */
  async writeWithin(
    outer: RouteInput<unknown, unknown>,
    { method, path, idempotencyKey, body: sent }: WriteRunRequest['writes'][number]
  ): Promise<string | null> {
    const { caller } = outer.request;
    const pathId = idParams.safeParse({ id: path.split('/')[2] }).data?.id;
    const route = `${method} ${pathId ? path.toLowerCase().replace(pathId, ':id') : path}`;
    const writeRoute = this.writeRoutes.get(route);
    if (!writeRoute || path.includes(':')) return null;
    if (writeRoute.endpoint.ownerOnly) requireOwner(caller.user);
    const checked = writeRoute.endpoint.body ? validate(writeRoute.endpoint.body, sent) : { value: {} };
    if ('error' in checked) return null;
    const id = pathId ?? (checked.value as { id?: string }).id ?? '';
    const call = { ...outer, id, query: undefined as never, body: checked.value };
    return writeAs(this.backend, caller, idempotency(caller, idempotencyKey, route, id), scope => writeRoute.handle(scope, call));
  }

  private signInIdOf({ headers }: FastifyRequest): string {
    try {
      const { sid, exp } = this.app.jwt.verify<{ sid: string; exp: number }>(/^Bearer (.+)/i.exec(headers.authorization ?? '')?.[1] ?? '');
      if (exp * 1_000 > this.backend.now()) return sid;
    } catch {
      // An altered token is refused like an expired one.
    }
    throw unauthenticated();
  }

  private declare<Query, Body>(
    { route, summary, ownerOnly, query, body, answer }: Endpoint<Query, Body>,
    access: { needsBusiness: boolean } | null,
    handle: (call: RouteInput<Query, Body>) => Answer
  ): void {
    const [method, url] = route.split(' ') as [HTTPMethods, string];
    const authorize = async (request: FastifyRequest): Promise<void> => {
      request.caller = await identify(this.backend.store.sql, this.signInIdOf(request));
      if (access?.needsBusiness) requireBusiness(request.caller);
      if (ownerOnly) requireOwner(request.caller.user);
    };
    this.app.route<{ Params: { id: string } }>({
      method,
      url,
      schema: {
        summary: ownerOnly ? `${summary} (owners only)` : summary,
        security: access ? [{ bearer: [] }] : [],
        ...(url.includes(':id') && { params: idParams }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: answer, default: serverErrorSchema },
      },
      onRequest: access ? [authorize] : [],
      handler: (request, reply) =>
        handle({
          id: request.params.id,
          query: request.query as Query,
          body: request.body as Body,
          request,
          reply: reply.headers(HEADERS),
        }),
    });
  }
}
