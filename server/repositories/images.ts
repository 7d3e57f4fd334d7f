import type { SelectQueryBuilder } from 'kysely';
import type { User } from '../../domain/records';
import type { Sql, Tables } from '../database/tables';

export type Jpegs = Pick<Tables['images'], 'small' | 'full'>;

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
