import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writeAnswerOf } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import { photoQuery } from '../../domain/requests/listQueries';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { tooLarge } from '../ApiError';
import { idempotencyKeyOf, type Endpoints } from '../http/Endpoints';
import { readPhoto, uploadPhoto } from '../services/photos';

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
  const answer = writeAnswerOf(z.object({ id: z.guid(), url: z.string() }));
  api.account(
    { route: 'POST /images', summary: 'Upload a photo as the multipart field “file”', ownerOnly: true, answer },
    async (caller, { request }) => uploadPhoto(api.backend, caller, idempotencyKeyOf(request), await readUpload(request))
  );
  api.account(
    { route: 'GET /images/:id', summary: 'Read a photo', query: photoQuery, answer: z.file().mime('image/jpeg') },
    async (caller, { id, query, reply }) => {
      const jpeg = await readPhoto(api.backend, caller, id, query.size);
      reply.headers({ 'content-type': 'image/jpeg', 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' });
      return jpeg;
    }
  );
}
