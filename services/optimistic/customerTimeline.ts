import type { Activity, ActivityDetail } from '../../domain/activity';
import { ENTITY_OF_KIND, isTimelineEntry } from '../../domain/activity';
import type { FollowUp, Quotation } from '../../domain/records';
import type { OptimisticView } from './optimisticView';

type Entry = Pick<Activity, 'entity' | 'entityId' | 'at' | 'detail' | 'userId'>;

function followUpEntries({ id, channel, purpose, dueAt, ...followUp }: FollowUp): Entry[] {
  const entry = (at: string, userId: string, detail: ActivityDetail): Entry[] => [
    { entity: 'follow_up', entityId: id, at, userId, detail: { channel, purpose, dueAt, ...detail } },
  ];
  const { logged, completedAt, completedBy, result, outcome: note } = followUp;
  return [
    ...(logged ? [] : entry(followUp.createdAt, followUp.createdBy, { event: 'scheduled' })),
    ...(completedAt && completedBy ? entry(completedAt, completedBy, { event: logged ? 'logged' : 'completed', result, note }) : []),
  ];
}

function quotationEntries({ id, number, version, sentAt, acceptedAt, createdBy }: Quotation): Entry[] {
  const entry = (at: string | null, event: 'shared' | 'accepted'): Entry[] =>
    at ? [{ entity: 'quotation', entityId: id, at, userId: createdBy, detail: { event, label: number ?? undefined, version } }] : [];
  return [...entry(sentAt, 'shared'), ...entry(acceptedAt, 'accepted')];
}

const eventKey = ({ entityId, detail }: Entry): string => `${entityId} ${detail.event}`;
const fullKey = (entry: Entry): string => JSON.stringify([eventKey(entry), entry.userId, entry.detail.dueAt, entry.detail.note ?? null]);

/**
 * The server's timeline with this device's unsent writes on top. While the server's is missing or old (`isFresh` is false),
 * the records that the device holds fill the gaps.
 */
export function customerTimeline(view: OptimisticView, customerId: string, fromServer: Activity[], isFresh: boolean): Activity[] {
  const { me, business, staff } = view.localRecords;
  const isTheirs = (record: { customerId: string }): boolean => record.customerId === customerId;
  const activityOf = (entry: Entry, index: number): Activity => ({
    ...entry,
    id: `${eventKey(entry)} ${entry.at} ${index}`,
    businessId: business.id,
    userName: staff.get(entry.userId)?.name ?? '',
    action: 'update',
  });

  const queued = view.events
    .filter(event => event.customerId === customerId)
    .map(({ kind, id, at, detail }) => ({ entity: ENTITY_OF_KIND[kind], entityId: id, at, detail, userId: me.id }))
    .filter(isTimelineEntry);
  // A write whose answer was lost is still queued here, though the server already lists it.
  const listed = new Set(fromServer.slice(0, queued.length).map(fullKey));
  const unsent = queued.filter(entry => !listed.has(fullKey(entry))).map(activityOf);
  if (isFresh) return [...unsent.reverse(), ...fromServer];

  const known = new Set(fromServer.map(eventKey));
  const { followUps, quotations } = view.records;
  const fromRecords = [
    ...followUps.all.filter(isTheirs).flatMap(followUpEntries),
    ...quotations.all.filter(isTheirs).flatMap(quotationEntries),
  ];
  const gaps = fromRecords.filter(entry => !known.has(eventKey(entry))).map(entry => activityOf(entry, -1));
  return [...unsent.reverse(), ...[...gaps, ...fromServer].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))];
}
