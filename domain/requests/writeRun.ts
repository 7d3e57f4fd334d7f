import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { choiceField, listField, requiredText } from './fields';

/** Several queued writes in one request. Each `body` is checked by its own route's schema. */
export const writeRunRequest = z.object({
  writes: listField(
    fieldNames.writes,
    z.object({
      method: choiceField(fieldNames.method, ['POST', 'PATCH', 'DELETE']),
      path: requiredText(fieldNames.path),
      idempotencyKey: requiredText(fieldNames.idempotencyKey),
      body: z.unknown().optional(),
    }),
    LIMITS.writesInRun
  ),
});

export const writeRunAnswerSchema = z.object({
  answers: z.array(z.unknown()).describe('One for each write, up to the first that did not succeed'),
});

export type WriteRunRequest = z.output<typeof writeRunRequest>;
