import type { ErrorAnswer } from '../domain/answers';
import { refusals, subjects } from '../locales/en/refusals';

/** A refusal, as the caller will get it. Bad input in one field is a `RuleError` instead. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer,
    readonly headers: Record<string, string> = {}
  ) {
    super(answer.message);
    this.name = 'ApiError';
  }
}

type ConflictCode = 'wrong_status' | 'has_quotations' | 'last_owner' | 'no_business' | 'duplicate_id' | 'email_taken' | 'key_reused';

export const unauthenticated = (message = refusals.signInNeeded): ApiError => new ApiError(401, { code: 'unauthenticated', message });
export const forbidden = (message: string): ApiError => new ApiError(403, { code: 'forbidden', message });
export const conflictError = (code: ConflictCode, message: string): ApiError => new ApiError(409, { code, message });
export const tooLarge = (message: string): ApiError => new ApiError(413, { code: 'too_large', message });

export const notFound = (subject: keyof typeof subjects): ApiError =>
  new ApiError(404, { code: 'not_found', message: refusals.notFound(subjects[subject]) });

export function invalid(fields: Record<string, string>): ApiError {
  const [message = refusals.malformed] = Object.values(fields);
  return new ApiError(400, { code: 'invalid', message, fields });
}
