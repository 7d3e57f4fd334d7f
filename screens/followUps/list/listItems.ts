import { dayBounds, type DueLists, type ListName } from '../../../domain/followUps/lists';
import type { FollowUp } from '../../../domain/records';

export type ListItem =
  FollowUp | { id: string; status: 'day'; dueAt: string } | { id: string; status: 'fold'; count: number } | { id: string; status: 'empty' };

function underDayHeadings(followUps: readonly FollowUp[]): ListItem[] {
  const items: ListItem[] = [];
  let dayEnd = '';
  for (const followUp of followUps) {
    if (followUp.dueAt >= dayEnd) {
      dayEnd = dayBounds(new Date(followUp.dueAt)).end;
      items.push({ id: dayEnd, status: 'day', dueAt: followUp.dueAt });
    }
    items.push(followUp);
  }
  return items;
}

/** A list's rows, with its headings, its empty state and, for Today, what was done. */
export function listItems(list: ListName, lists: DueLists & { done: FollowUp[] }, showsDone: boolean): readonly ListItem[] {
  const rows = list === 'upcoming' ? underDayHeadings(lists.upcoming) : lists[list];
  const body: ListItem[] = rows.length ? rows : [{ id: 'empty', status: 'empty' }];
  if (list !== 'today' || !lists.done.length) return body;
  return [...body, { id: 'fold', status: 'fold', count: lists.done.length }, ...(showsDone ? lists.done : [])];
}
