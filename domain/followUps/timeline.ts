// The log never changes an entry, so what later became of a completion is read from the entries after it.
import type { Activity, FieldChange } from '../activity';
import type { Completion, FollowUp } from '../records';
import { completionsOf, namedCompletion } from './transitions';

export interface TimelineItem {
  entry: Activity;
  /** As it reads now. */
  note: string | null;
  isNoteEdited: boolean;
  isUndone: boolean;
}

export const isCompletion = ({ detail }: Activity): boolean => detail.event === 'completed' || detail.event === 'logged';

export const noteCorrection = ({ detail }: Activity): FieldChange | undefined =>
  detail.notApplied ? undefined : detail.changes?.find(({ field }) => field === 'outcome');

/** Both newest first. */
export function timelineItems(entries: readonly Activity[]): TimelineItem[] {
  const items = entries.map((entry): TimelineItem => ({ entry, note: entry.detail.note ?? null, isNoteEdited: false, isUndone: false }));
  items.forEach(({ entry }, index) => {
    const correction = noteCorrection(entry);
    if (!correction && entry.detail.event !== 'reopened') return;
    const earlier = items.slice(index + 1).filter(item => item.entry.entityId === entry.entityId && isCompletion(item.entry));
    // Older releases named no completion, and undid only the latest.
    const named = earlier.find(item => item.entry.detail.completedAt === entry.detail.completedAt) ?? earlier[0];
    if (!named) return;
    if (!correction) named.isUndone = true;
    else if (!named.isNoteEdited) Object.assign(named, { note: correction.to, isNoteEdited: true });
  });
  return items;
}

/** The completion that an item tells of, unless it has been taken back. */
export function standingCompletion({ entry, isUndone }: TimelineItem, followUp: FollowUp): Completion | undefined {
  return isCompletion(entry) && !isUndone ? namedCompletion(completionsOf(followUp), entry.detail.completedAt ?? undefined) : undefined;
}
