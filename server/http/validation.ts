import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { refusals } from '../../locales/en/refusals';
import { invalid, type ApiError } from '../ApiError';

const LONGEST_LIST = Math.max(LIMITS.quotationLines, LIMITS.projectAreas, LIMITS.projectProducts);

/** Zod checks every item before a list's length. One past the longest limit is enough to be refused, and is refused quickly. */
function cutLongLists(input: object): void {
  for (const value of Object.values(input)) if (Array.isArray(value) && value.length > LONGEST_LIST) value.length = LONGEST_LIST + 1;
}

export function validate<Value>(schema: z.ZodType<Value>, sent: unknown): { value: Value } | { error: ApiError } {
  // A missing body is an empty one, so that each required field is named.
  const input = sent ?? {};
  if (typeof input !== 'object' || Array.isArray(input)) return { error: invalid({ body: refusals.notJsonObject }) };
  cutLongLists(input);
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };
  const fields: Record<string, string> = {};
  const listsFirst = error.issues.toSorted((a, b) => a.path.length - b.path.length);
  for (const { path, message } of listsFirst) fields[path.join('.')] ??= message;
  return { error: invalid(fields) };
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (sent: unknown) =>
    validate(schema, sent);
