// Turns an upload into the two stored JPEGs, within a fixed amount of memory.
import type { Metadata, Sharp } from 'sharp';
import { LIMITS } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { ApiError, tooLarge } from '../ApiError';
import type { Jpegs } from '../repositories/images';
import { taskQueues } from '../taskQueues';

const LONGEST_SIDE = { full: 1_024, small: 320 };
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(format => `VipsForeignLoad${format}Buffer`);
const MOST_DECODED_BYTES = 52_000_000;
/** About how many rows of a plain PNG are in memory at once. */
const PNG_ROWS_HELD = 1_700;

/** Measured with libvips 8.18. A baseline JPEG and an opaque lossy WebP are shrunk as they are read, and hold next to nothing. */
function bytesPerPixel({ format, isProgressive, chromaSubsampling, channels, depth, hasAlpha }: Metadata, upload: Buffer): number {
  const bytesPerSample = depth === 'uchar' ? 1 : 2;
  if (format === 'jpeg') return isProgressive ? (chromaSubsampling === '4:2:0' ? 3 : 2 * channels) : 0;
  if (format === 'webp') return hasAlpha || upload.includes('VP8L') ? 4 : 0;
  if (format === 'heif') return 17 * bytesPerSample;
  return format === 'gif' ? 5 : channels * bytesPerSample;
}

function checkSize(metadata: Metadata, upload: Buffer): void {
  const { width, height, format, isProgressive } = metadata;
  if (width * height > LIMITS.photoPixels) throw tooLarge(refusals.photoTooManyPixels(LIMITS.photoPixels));
  const rowsHeld = format === 'png' && !isProgressive ? Math.min(height, PNG_ROWS_HELD) : height;
  const mostPixels = MOST_DECODED_BYTES / bytesPerPixel(metadata, upload);
  if (width * rowsHeld > mostPixels) throw tooLarge(refusals.photoTooLargeForFormat(Math.floor(mostPixels / 1e6)));
}

async function decode(upload: Buffer): Promise<Jpegs> {
  // Loaded on the first upload, since it is tens of megabytes.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // No other decoder, SVG's least of all, sees what a user sent.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  const open = (image: Buffer): Sharp => sharp(image, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const fitted = (image: Buffer, side: number): Promise<Buffer> =>
    open(image)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  try {
    checkSize(await open(upload).metadata(), upload);
    const full = await fitted(upload, LONGEST_SIDE.full);
    return { full, small: await fitted(full, LONGEST_SIDE.small) };
  } catch (error) {
    throw error instanceof ApiError ? error : new RuleError('file', refusals.notPhoto);
  }
}

const runInQueue = taskQueues();

/** Turns the upload upright, shrinks it and drops its metadata. The process decodes one at a time. */
export const toJpegs = (upload: Buffer): Promise<Jpegs> => runInQueue('photos', () => decode(upload));
