import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_SOURCE } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/Refusal';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { ApiError, invalid, tooLarge } from '../ApiError';
import { outageOf } from '../database/outages';

function refusalFor(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(error.status, error.answer);
  if (error instanceof RuleError) return invalid({ [error.field]: error.message });
  if (error.statusCode === 413) return tooLarge(refusals.bodyTooLarge(LIMITS.jsonBytes));
  if (error.statusCode === 415) return new ApiError(415, { code: 'invalid', message: refusals.wrongMediaType });
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid({ body: refusals.notJsonObject });
  return error.statusCode && error.statusCode < 500 ? invalid({ request: refusals.malformed }) : null;
}

function failureFor(error: FastifyError, request: FastifyRequest): ApiError {
  // The route's pattern and the stack only: an address can hold a link's token, and a database error's other fields hold row values.
  request.log.error({ route: `${request.method} ${request.routeOptions.url}`, code: error.code, stack: error.stack }, 'request failed');
  const outage = outageOf(error);
  return outage
    ? new ApiError(503, { code: 'unavailable', message: refusals[outage] }, { 'retry-after': '5' })
    : new ApiError(500, { code: 'unexpected', message: refusals.unexpected });
}

/** Logs any error that is the server's own fault. */
export const toApiError = (error: FastifyError, request: FastifyRequest): ApiError => refusalFor(error) ?? failureFor(error, request);

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, headers, answer } = toApiError(error, request);
  reply
    .code(status)
    .headers(headers)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ ...answer, source: ERROR_SOURCE }));
}

export function answerNoSuchRoute(_request: FastifyRequest, reply: FastifyReply): void {
  reply.code(404).send({ code: 'not_found', message: refusals.noSuchRoute, source: ERROR_SOURCE });
}
