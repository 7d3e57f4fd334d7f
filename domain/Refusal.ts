import { refusals, subjects } from '../locales/en/refusals';
import type { ErrorAnswer } from './answers';

/** The server said no, or the device can already tell that it would. Bad input in one field is a `RuleError` instead. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer
  ) {
    super(answer.message);
    this.name = 'Refusal';
  }
}

type ConflictCode =
  'wrong_status' | 'changed' | 'has_quotations' | 'last_owner' | 'no_business' | 'duplicate_id' | 'email_taken' | 'key_reused';

export const forbidden = (message: string): Refusal => new Refusal(403, { code: 'forbidden', message });
export const conflictError = (code: ConflictCode, message: string): Refusal => new Refusal(409, { code, message });

export const notFound = (subject: keyof typeof subjects): Refusal =>
  new Refusal(404, { code: 'not_found', message: refusals.notFound(subjects[subject]) });
