import { isOwner } from '../../domain/access';
import { notFound } from '../../domain/Refusal';
import type { DashboardQuery } from '../../domain/requests/listQueries';
import { checkTimeZone, dayIn } from '../calendar';
import type { ReadScope } from '../repositories/scope';
import { requireColleague } from './assignments';

interface FiguresSubject {
  /** Unset for all staff. */
  userId?: string;
  timeZone: string;
  today: string;
}

/** Whose figures are asked for, and in which zone. A salesperson's are always their own. */
export async function figuresSubjectOf(scope: ReadScope, query: DashboardQuery): Promise<FiguresSubject> {
  const { user, business, now } = scope;
  const userId = query.userId ?? (isOwner(user) ? undefined : user.id);
  if (userId && userId !== user.id) {
    if (!isOwner(user)) throw notFound('users');
    await requireColleague(scope, userId);
  }
  const timeZone = checkTimeZone(query.timeZone ?? business.timeZone);
  return { userId, timeZone, today: dayIn(timeZone, now) };
}
