import type { ErrorAnswer } from '../domain/answers';
import { Refusal } from '../domain/Refusal';
import { refusals } from '../locales/en/refusals';

/** A refusal with headers for its answer. */
export class ApiError extends Refusal {
  constructor(
    status: number,
    answer: ErrorAnswer,
    readonly headers: Record<string, string> = {}
  ) {
    super(status, answer);
  }
}

export const unauthenticated = (message = refusals.signInNeeded): ApiError => new ApiError(401, { code: 'unauthenticated', message });
export const tooLarge = (message: string): ApiError => new ApiError(413, { code: 'too_large', message });

export function invalid(fields: Record<string, string>): ApiError {
  const [message = refusals.malformed] = Object.values(fields);
  return new ApiError(400, { code: 'invalid', message, fields });
}
