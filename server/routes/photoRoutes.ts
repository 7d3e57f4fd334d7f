import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { photoQuery } from '../../domain/requests/listQueries';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { tooLarge } from '../ApiError';
import { idempotencyKeyOf, type Endpoints } from '../http/Endpoints';
import { readPhoto, storePhoto, toJpegs } from '../services/photos';
import { writeToAccount } from '../services/writes';
import { writeAnswer } from './answerSchemas';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  // Whatever the parser throws means a body that holds no readable file.
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // The plugin's own check misses a cut that falls exactly between two chunks.
  if (part?.file.truncated) throw tooLarge(refusals.photoTooLarge(LIMITS.photoBytes));
  if (!bytes) throw new RuleError('file', refusals.photoMissing);
  return bytes;
}

export function photoRoutes(api: Endpoints): void {
  const answer = writeAnswer(z.object({ id: z.guid(), url: z.string() }));
  api.account(
    { route: 'POST /images', summary: 'Upload a photo as the multipart field “file”', ownerOnly: true, answer },
    async (caller, call) => {
      const jpegs = await toJpegs(await readUpload(call.request));
      return writeToAccount(api.backend, caller, idempotencyKeyOf(call.request), (sql, { user }) => storePhoto({ sql, user }, jpegs));
    }
  );
  api.account(
    { route: 'GET /images/:id', summary: 'Read a photo', query: photoQuery, answer: z.file().mime('image/jpeg') },
    async ({ user }, { id, query, reply }) => {
      const jpeg = await readPhoto({ sql: api.backend.store.sql, user }, id, query.size);
      reply.headers({ 'content-type': 'image/jpeg', 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' });
      return jpeg;
    }
  );
}
