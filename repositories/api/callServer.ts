import { serverErrorSchema } from '../../domain/answers';
import { Refusal } from '../../domain/Refusal';
import { failureText } from '../../locales/en/failures';
import type { Clock } from '../../utils/Clock';
import { Unreachable } from '../../utils/failures';

export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export type QueryValues = Record<string, string | number | boolean | null | undefined>;

export interface ServerCall {
  method: HttpMethod;
  path: string;
  body?: object | FormData;
  idempotencyKey?: string;
  as?: 'blob';
  timeoutMs?: number;
  /** Lets the caller give up before the time-out. */
  controller?: AbortController;
}

export interface Network {
  fetch: typeof fetch;
  clock: Clock;
}

/** Makes a call as the signed-in user. */
export type RequestFunction = <Answer>(call: ServerCall) => Promise<Answer>;

const TIMEOUT_MS = 20_000;
export const LONG_TIMEOUT_MS = 120_000;

export function withQuery(path: string, query: QueryValues = {}): string {
  const given = Object.entries(query).filter(([, value]) => value != null);
  const pairs = given.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}` : path;
}

async function answerOf(response: Response, call: ServerCall): Promise<unknown> {
  if (response.ok) return response.status === 204 ? null : call.as === 'blob' ? response.blob() : JSON.parse(await response.text());
  // A proxy may refuse a large body in its own words; waiting would never help.
  if (response.status === 413 && !response.headers.get('content-type')?.includes('json')) {
    throw new Refusal(413, { code: 'too_large', message: failureText.tooLarge });
  }
  const { source: _source, ...answer } = serverErrorSchema.parse(await response.json());
  throw new Refusal(response.status, answer);
}

/** Rejects with a Refusal only when our own server said no. Anything else, such as a gateway's error, is Unreachable. */
export async function callServer<Answer>(network: Network, serverUrl: string, call: ServerCall, accessToken?: string): Promise<Answer> {
  const { method, body, idempotencyKey } = call;
  const isJson = body !== undefined && !(body instanceof FormData);
  const movesFile = call.as === 'blob' || body instanceof FormData;
  const headers = {
    ...(isJson && { 'content-type': 'application/json' }),
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
  };
  const timeout = call.controller ?? new AbortController();
  const stopTimer = network.clock.after(call.timeoutMs ?? (movesFile ? LONG_TIMEOUT_MS : TIMEOUT_MS), () => timeout.abort());
  try {
    const request = { method, headers, body: isJson ? JSON.stringify(body) : (body as FormData | undefined), signal: timeout.signal };
    // The slash keeps a path from ever changing the host that the token goes to.
    return (await answerOf(await network.fetch(`${serverUrl}/${call.path.replace(/^\//, '')}`, request), call)) as Answer;
  } catch (error) {
    throw error instanceof Refusal ? error : new Unreachable(error);
  } finally {
    stopTimer();
  }
}
