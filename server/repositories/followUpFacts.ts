import type { FollowUp } from '../../domain/records';
import type { ReadScope } from './scope';

export interface Successor {
  followUp: FollowUp;
  withdrawn: boolean;
}

export async function successorsOf({ sql }: ReadScope, { id, customerId }: FollowUp): Promise<Successor[]> {
  const query = sql.selectFrom('followUps').select(['doc', 'withdrawn']).where('customerId', '=', customerId).where('previousId', '=', id);
  return (await query.execute()).map(row => ({ followUp: JSON.parse(row.doc), withdrawn: Boolean(row.withdrawn) }));
}

export async function isWithdrawn({ sql }: ReadScope, id: string): Promise<boolean> {
  const { withdrawn } = await sql.selectFrom('followUps').select('withdrawn').where('id', '=', id).executeTakeFirstOrThrow();
  return Boolean(withdrawn);
}
