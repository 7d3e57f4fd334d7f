import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import type { User } from '../../domain/records';
import type { Sql, Tables } from '../database/tables';

export type Jpegs = Pick<Tables['images'], 'small' | 'full'>;

const eb = expressionBuilder<Tables, 'images'>();

// A photo belongs to its uploader's business, so that a logo can be uploaded before the business exists.
const visibleImage = (sql: Sql, user: User, id: string): SelectQueryBuilder<Tables, 'images' | 'users', object> =>
  sql
    .selectFrom('images')
    .innerJoin('users', 'users.id', 'images.uploadedBy')
    .where('images.id', '=', id)
    .where(eb => eb.or([eb('users.id', '=', user.id), eb('users.businessId', '=', user.businessId)]));

export const findJpeg = async (sql: Sql, user: User, id: string, size: keyof Jpegs): Promise<Buffer | undefined> =>
  (await visibleImage(sql, user, id).select(size).executeTakeFirst())?.[size];

export const hasImage = async (sql: Sql, user: User, id: string): Promise<boolean> =>
  Boolean(await visibleImage(sql, user, id).select('images.id').executeTakeFirst());

export async function insertImage(sql: Sql, image: Tables['images']): Promise<void> {
  await sql.insertInto('images').values(image).execute();
}

/** The photos that a stored document shows. Typed text cannot match, since its quotes are escaped. */
export const imageIdsIn = (doc: string): string[] => [
  ...new Set(Array.from(doc.matchAll(/"(?:image|logo)Url":"\/images\/([^"]+)"/g), match => String(match[1]))),
];

const isUnused = eb.not(eb.exists(eb.selectFrom('imageUses').select('imageId').whereRef('imageId', '=', 'images.id')));

/** Notes the photos that a record shows now, and deletes any that it was the last to show. */
export async function setImageUses(sql: Sql, recordId: string, doc: string): Promise<void> {
  const before = (await sql.selectFrom('imageUses').select('imageId').where('recordId', '=', recordId).execute()).map(use => use.imageId);
  const after = imageIdsIn(doc);
  const added = after.filter(id => !before.includes(id)).map(imageId => ({ recordId, imageId }));
  if (added.length) await sql.insertInto('imageUses').values(added).execute();
  const dropped = before.filter(id => !after.includes(id));
  if (!dropped.length) return;
  await sql.deleteFrom('imageUses').where('recordId', '=', recordId).where('imageId', 'in', dropped).execute();
  await sql.deleteFrom('images').where('id', 'in', dropped).where(isUnused).execute();
}

/** Says how many it deleted. */
export async function deleteUnusedImages(sql: Sql, uploadedBefore: string, limit: number): Promise<number> {
  // Two steps, since `createdAt` lies behind the photo itself and is slow to reach.
  const unused = eb.selectFrom('images').select('id').where(isUnused);
  const old = eb.selectFrom('images').select('id').where('id', 'in', unused).where('createdAt', '<', uploadedBefore).limit(limit);
  return Number((await sql.deleteFrom('images').where('id', 'in', old).executeTakeFirstOrThrow()).numDeletedRows);
}
