// The ways that a save or a request can fail. Each `message` is fit to show as it is.
import { Refusal } from '../domain/Refusal';
import { RuleError } from '../domain/RuleError';
import { failureText } from '../locales/en/failures';

/** No answer came: offline, timed out, or something other than our server replied. */
export class Unreachable extends Error {
  constructor(cause?: unknown, message = failureText.unreachable) {
    super(message, { cause });
    this.name = 'Unreachable';
  }
}

export class StorageFailure extends Error {
  constructor(cause?: unknown) {
    super(failureText.storage, { cause });
    this.name = 'StorageFailure';
  }
}

export function failureMessage(error: unknown): string {
  const isKnown = error instanceof Refusal || error instanceof Unreachable || error instanceof StorageFailure || error instanceof RuleError;
  return isKnown ? error.message : failureText.unexpected;
}

/** A message for each dotted field path that the failure blames. */
export function fieldProblems(error: unknown): Record<string, string> {
  if (error instanceof RuleError) return { [error.field]: error.message };
  return (error instanceof Refusal && error.answer.fields) || {};
}
