import { randomUUID } from 'node:crypto';
import { written } from '../../domain/effects/lateWrites';
import { notFound } from '../../domain/Refusal';
import { instantOf } from '../calendar';
import { findJpeg, hasImage, insertImage, type Jpegs } from '../repositories/images';
import type { ReadScope } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import type { Backend } from './backend';
import { toJpegs } from './photoDecoding';
import type { IdempotencyKey } from './repeatedWrites';
import { writeToAccount } from './writes';

const PATH = '/images/';

/** Resolves to the answer as JSON. */
export async function uploadPhoto(backend: Backend, caller: Caller, idempotency: IdempotencyKey | null, upload: Buffer): Promise<string> {
  const [id, jpegs] = [randomUUID(), await toJpegs(upload)];
  return writeToAccount(backend, caller, idempotency, async sql => {
    await insertImage(sql, { id, uploadedBy: caller.user.id, createdAt: instantOf(backend.now()), ...jpegs });
    return written({ id, url: PATH + id });
  });
}

export async function readPhoto({ store }: Backend, { user }: Caller, id: string, size: keyof Jpegs): Promise<Buffer> {
  const jpeg = await findJpeg(store.sql, user, id, size);
  if (!jpeg) throw notFound('images');
  return jpeg;
}

export async function checkImage({ sql, user }: Pick<ReadScope, 'sql' | 'user'>, url: string | null | undefined): Promise<void> {
  if (url && !(await hasImage(sql, user, url.slice(PATH.length)))) throw notFound('images');
}
