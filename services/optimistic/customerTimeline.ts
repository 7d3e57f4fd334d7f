import type { Activity, ActivityDetail } from '../../domain/activity';
import type { FollowUp, Quotation } from '../../domain/records';
import type { Overlay } from './overlaid';

type Told = Pick<Activity, 'entity' | 'entityId' | 'at' | 'detail' | 'userId'>;

function followUpStory({ id, channel, purpose, dueAt, ...followUp }: FollowUp): Told[] {
  const told = (at: string, userId: string, detail: ActivityDetail): Told[] => [
    { entity: 'follow_up', entityId: id, at, userId, detail: { channel, purpose, dueAt, ...detail } },
  ];
  const { logged, completedAt, completedBy, result, outcome: note } = followUp;
  return [
    ...(logged ? [] : told(followUp.createdAt, followUp.createdBy, { event: 'scheduled' })),
    ...(completedAt && completedBy ? told(completedAt, completedBy, { event: logged ? 'logged' : 'completed', result, note }) : []),
  ];
}

function quotationStory({ id, number, version, sentAt, acceptedAt, createdBy }: Quotation): Told[] {
  const told = (at: string | null, event: 'shared' | 'accepted'): Told[] =>
    at ? [{ entity: 'quotation', entityId: id, at, userId: createdBy, detail: { event, label: number ?? undefined, version } }] : [];
  return [...told(sentAt, 'shared'), ...told(acceptedAt, 'accepted')];
}

const eventKey = ({ entityId, detail }: Told): string => `${entityId} ${detail.event}`;
const fullKey = (told: Told): string => JSON.stringify([eventKey(told), told.userId, told.detail.dueAt, told.detail.note ?? null]);

/**
 * The server's timeline with this device's unsent writes on top. While the server's is missing or old (`isFresh` is false),
 * the records that the device holds fill the gaps.
 */
export function customerTimeline(overlay: Overlay, customerId: string, fromServer: Activity[], isFresh: boolean): Activity[] {
  const { me, business, staff } = overlay.localRecords;
  const isTheirs = (record: { customerId: string }): boolean => record.customerId === customerId;
  const activityOf = (told: Told, index: number): Activity => ({
    ...told,
    id: `${eventKey(told)} ${told.at} ${index}`,
    businessId: business.id,
    userName: staff.get(told.userId)?.name ?? '',
    action: 'update',
  });

  const queued = overlay.events.filter(isTheirs).map(event => ({ ...event, userId: me.id }));
  // A write whose answer was lost is still queued here, though the server already lists it.
  const listed = new Set(fromServer.slice(0, queued.length).map(fullKey));
  const unsent = queued.filter(told => !listed.has(fullKey(told))).map(activityOf);
  if (isFresh) return [...unsent.reverse(), ...fromServer];

  const known = new Set(fromServer.map(eventKey));
  const { followUps, quotations } = overlay.records;
  const stories = [...followUps.all.filter(isTheirs).flatMap(followUpStory), ...quotations.all.filter(isTheirs).flatMap(quotationStory)];
  const gaps = stories.filter(told => !known.has(eventKey(told))).map(told => activityOf(told, -1));
  return [...unsent.reverse(), ...[...gaps, ...fromServer].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))];
}
