import { dayBounds, type ListName } from '../../../domain/followUps/lists';
import type { FollowUp } from '../../../domain/records';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';

export type ListItem =
  | FollowUp
  | { id: string; status: 'day'; dueAt: string }
  | { id: string; status: 'fold'; count: number }
  | { id: string; status: 'empty'; lists: FilteredLists };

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
export function listItems(list: ListName, lists: FilteredLists, showsDone: boolean): readonly ListItem[] {
  const isOnlyDone = list === 'today' && lists.filter.onlyDone;
  const rows = isOnlyDone ? lists.done : list === 'upcoming' ? underDayHeadings(lists.upcoming) : lists[list];
  const body: ListItem[] = rows.length ? rows : [{ id: 'empty', status: 'empty', lists }];
  if (list !== 'today' || isOnlyDone || !lists.done.length) return body;
  return [...body, { id: 'fold', status: 'fold', count: lists.done.length }, ...(showsDone ? lists.done : [])];
}
