import { randomUUID } from 'node:crypto';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import { LIMITS } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { notFound, tooLarge } from '../ApiError';
import { findJpeg, hasImage, insertImage, type Jpegs } from '../repositories/images';
import type { ReadScope } from '../repositories/scope';

type Viewer = Pick<ReadScope, 'sql' | 'user'>;

const LONGEST_SIDE = { full: 1_024, small: 320 };
const PATH = '/images/';
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(format => `VipsForeignLoad${format}Buffer`);

/** Decodes the upload, turns it upright, shrinks it and drops its metadata. */
export async function toJpegs(upload: Buffer): Promise<Jpegs> {
  // Loaded on the first upload, since it is tens of megabytes.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // No other decoder, SVG's least of all, sees what a user sent.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  const fitted = (image: Buffer, side: number): Promise<Buffer> =>
    sharp(image, { limitInputPixels: LIMITS.photoPixels, failOn: 'error', autoOrient: true })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  try {
    const full = await fitted(upload, LONGEST_SIDE.full);
    return { full, small: await fitted(full, LONGEST_SIDE.small) };
  } catch (error) {
    throw /exceeds pixel limit/.test(String(error))
      ? tooLarge(refusals.photoTooManyPixels(LIMITS.photoPixels))
      : new RuleError('file', refusals.notPhoto);
  }
}

export async function storePhoto({ sql, user }: Viewer, jpegs: Jpegs): Promise<WriteAnswer<{ id: string; url: string }>> {
  const id = randomUUID();
  await insertImage(sql, { id, uploadedBy: user.id, ...jpegs });
  return written({ id, url: PATH + id });
}

export async function readPhoto({ sql, user }: Viewer, id: string, size: keyof Jpegs): Promise<Buffer> {
  const jpeg = await findJpeg(sql, user, id, size);
  if (!jpeg) throw notFound('images');
  return jpeg;
}

export async function checkImage({ sql, user }: Viewer, url: string | null | undefined): Promise<void> {
  if (url && !(await hasImage(sql, user, url.slice(PATH.length)))) throw notFound('images');
}
