// What must hold at the end of a simulation, judged by the server's plain list routes, which the app does not use.
import type { Activity } from '../../domain/activity';
import { RECORD_KINDS, RECORD_PATHS } from '../../domain/records';
import type { Write } from '../../domain/writes';
import { isHistory } from '../../repositories/finishedRecords';
import type { Participant, SavedWrite, Simulation } from './Simulation';

const keyed = records => Object.fromEntries(records.map(record => [record.id, record]));
const textsIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(/typed \d+\./g) ?? [];
const attentionEntries = ({ device }: Participant) => device.needsAttention.flatMap(({ refused, held }) => [refused, ...held]);

async function recordsOf(person: Participant['person']) {
  const lists = await Promise.all(RECORD_KINDS.map(async kind => [kind, keyed(await person.list(RECORD_PATHS[kind]))]));
  return Object.fromEntries(lists);
}

/** How to know a save's entries in the activity log. */
function logEntryOf({ action, id, body }: Write): ((activity: Activity) => boolean) | null {
  if (action === 'create') return each => each.entityId === id && each.action === 'create';
  if (action === 'complete' || action === 'log')
    return ({ detail }) => ['completed', 'logged'].includes(detail.event) && detail.note === body.outcome;
  if (body?.name)
    return ({ detail, entityId }) =>
      entityId === id && ['edited', 'archived'].includes(detail.event) && detail.changes?.[0]?.to === body.name;
  const isMove = ({ event, dueAt, notApplied, changes }) =>
    notApplied ? changes?.[0]?.to === body.dueAt : event === 'moved' && dueAt === body.dueAt;
  return body?.dueAt ? ({ detail }) => isMove(detail) : null;
}

/** Whether its own author went on to delete what it was about, or to set the given field of its record again. */
function isReplacedByAuthor(saved: SavedWrite[], { by, write, customerId }: SavedWrite, field?: string): boolean {
  const later = saved.slice(saved.findIndex(each => each.write === write) + 1).filter(each => each.by === by);
  return later.some(
    ({ write: { id, action, body } }) =>
      (action === 'delete' && [write.id, customerId].includes(id)) || (action === 'patch' && id === write.id && field in body)
  );
}

export async function expectNoSaveLostOrRepeated({ shop, saved, participants, acceptedKeys }: Simulation): Promise<void> {
  const log = await shop.owner.list<Activity>('/activities');
  const repeated = saved.filter(({ write }) => log.filter(logEntryOf(write) ?? (() => false)).length > 1);
  expect(repeated.map(({ write }) => write)).toEqual([]);

  const waitingKeys = new Set(participants.flatMap(attentionEntries).map(({ key }) => key));
  const isSuperseded = (each: SavedWrite): boolean =>
    isReplacedByAuthor(saved, each) ||
    (each.write.action === 'patch' && Object.keys(each.write.body).every(field => isReplacedByAuthor(saved, each, field)));
  const missing = saved.filter(each => each.key && !acceptedKeys.has(each.key) && !waitingKeys.has(each.key) && !isSuperseded(each));
  expect(missing.map(({ write }) => write)).toEqual([]);
  for (const participant of participants) expect(participant.device.syncState.unsentCount).toBe(attentionEntries(participant).length);
}

/** Text may go only with a record that someone deleted, or when someone who had seen it wrote over it. Resolves to how many were found. */
export async function expectEveryTextKept({ shop, saved, participants }: Simulation): Promise<number> {
  const records = await recordsOf(shop.owner);
  const customerIds = Object.keys(records.customers);
  const timelines = await Promise.all(customerIds.map(id => shop.owner.call('GET', `/customers/${id}/timeline`)));
  const kept = new Set(textsIn([records, timelines, participants.flatMap(attentionEntries).map(({ write }) => write)]));
  const patches = saved.filter(({ write }) => write.action === 'patch');
  const seenAndReplaced = new Set(patches.flatMap(({ write, seen }) => Object.keys(write.body).flatMap(field => textsIn(seen[field]))));
  const deletedIds = new Set(saved.flatMap(({ write }) => (write.action === 'delete' && !records[write.kind][write.id] ? write.id : [])));

  const typed = saved
    .filter(({ key, write, customerId }) => key && !deletedIds.has(write.id) && !deletedIds.has(customerId))
    .flatMap(each =>
      Object.entries(each.write.body ?? {}).flatMap(([field, value]) =>
        isReplacedByAuthor(saved, each, field) ? [] : textsIn(value).map(text => ({ text, write: each.write }))
      )
    );
  expect(typed.filter(({ text }) => !kept.has(text) && !seenAndReplaced.has(text))).toEqual([]);
  return typed.length;
}

/** Only a duplicate phone, a record lost to the user, or a quotation that has moved on. */
export async function expectOnlyUnavoidableRefusals({ participants }: Simulation): Promise<void> {
  for (const { person, device } of participants) {
    const records = await recordsOf(person);
    const undue = device.needsAttention.filter(({ refused: { write, refusal, subject, customer } }) => {
      const { code, existingId } = refusal.answer;
      if (!subject || (write.kind !== 'products' && !customer?.phone)) return true;
      if (code === 'duplicate_phone') {
        const holder = Object.values(records.customers).find(({ id, phone }) => phone === write.body.phone && id !== write.id);
        return existingId !== holder?.id;
      }
      if (code === 'wrong_status') return write.kind !== 'quotations' && write.action !== 'closeInquiry';
      const isNew = write.action === 'create' || write.action === 'log';
      return code !== 'not_found' || !!(isNew ? records.customers[customer?.id] : records[write.kind][write.id]);
    });
    expect(undue.map(({ refused }) => refused)).toEqual([]);
  }
}

/** "Your changes were kept": each text that the user sent is in the record, unless another save set the same field. */
function wereEditsKept({ saved, acceptedKeys }: Simulation, person: Participant['person'], record): boolean {
  const patches = saved.filter(({ write }) => write.id === record.id && write.action === 'patch');
  const own = patches.filter(({ by }) => by.person === person);
  const isKept = ({ write }: SavedWrite, field: string): boolean =>
    patches.some(other => other.write !== write && field in other.write.body) ||
    textsIn(write.body[field]).every(text => textsIn(record[field]).includes(text));
  // An edit of a follow-up can also come too late, which has a notice of its own.
  const applied = own.filter(({ key, write }) => acceptedKeys.has(key) && write.kind !== 'followUps');
  return own.length > 0 && applied.every(each => Object.keys(each.write.body).every(field => isKept(each, field)));
}

/** Whether the reason that the notice gives for storing the work differently came about. */
function hadCauseToAdjust({ saved }: Simulation, { id, remark, assigneeId }, log: Activity[]): boolean {
  const asked = saved.find(({ key }) => key && id.startsWith(key))?.write;
  const deletedIds = (...kinds: string[]): string[] =>
    saved.flatMap(({ write }) => (write.action === 'delete' && kinds.includes(write.kind) ? write.id : []));
  if (remark === 'product_restored') return deletedIds('products').some(productId => !asked || JSON.stringify(asked).includes(productId));
  const wasNeverMade = quotationId => !!quotationId && !log.some(({ entityId }) => entityId === quotationId);
  if (remark === 'link_dropped') return wasNeverMade(asked?.body.quotationId) || deletedIds('projects', 'quotations').length > 0;
  return !!assigneeId && assigneeId !== asked?.body.assignedUserId;
}

export async function expectTrueNotices(simulation: Simulation): Promise<void> {
  const { shop, participants } = simulation;
  const log = await shop.owner.list<Activity>('/activities');
  for (const { person, device } of participants) {
    const records = await recordsOf(person);
    const isTrue = notice => {
      const followUp = records.followUps[notice.recordId];
      const completers = [...(followUp?.otherCompletions ?? []), followUp].flatMap(each => each?.completedBy ?? []);
      if (notice.about === 'assigned')
        return !notice.recordId || (followUp ?? records.customers[notice.recordId])?.assignedUserId === person.id;
      if (notice.about === 'notDeleted') return !!records[notice.kind][notice.recordId];
      if (notice.about === 'adjusted') return hadCauseToAdjust(simulation, notice, log);
      if (notice.about === 'conflict') {
        const record = records[notice.kind][notice.recordId];
        return !record || wereEditsKept(simulation, person, record);
      }
      // What became of the user's work stays true after the record has left them, or the device.
      if (!device.localRecords.followUps.has(notice.recordId)) return true;
      switch (notice.about) {
        case 'secondCompletion':
          return completers.includes(person.id) && (completers.length > 1 || notice.wasCancelled || notice.earlierSuccessor === 'kept');
        case 'notApplied':
          return followUp.status === notice.status && log.some(({ entityId, detail }) => entityId === followUp.id && detail.notApplied);
        case 'undo':
          return followUp.status === 'done';
        case 'nextStepReplaced':
          return followUp.status !== 'pending' && followUp.createdBy === person.id;
        case 'neverScheduled':
          return notice.change === 'patch' || (followUp.logged && followUp.status === 'done');
        default:
          return false;
      }
    };
    expect(device.notices.filter(notice => !notice.subject || !isTrue(notice))).toEqual([]);
  }
}

/** Also after a restart with no connection. */
export async function expectDevicesEqualServer({ shop, participants }: Simulation): Promise<void> {
  const everyone = await shop.owner.list<{ id: string }>('/customers');
  // A device works out expiry from the date, as the server does on every read.
  const asStored = records => keyed(records.map(record => (record.status === 'expired' ? { ...record, status: 'sent' } : record)));
  for (const { device, person } of participants) {
    const before = device.localRecords;
    device.online = false;
    await device.launch();
    const onServer = await recordsOf(person);
    for (const kind of RECORD_KINDS) {
      const held = before[kind];
      const due = Object.values(onServer[kind]).filter(record => !isHistory(record) || held.has(record.id));
      expect(asStored(held.all)).toEqual(asStored(due));
      expect(keyed(device.localRecords[kind].all)).toEqual(keyed(held.all));
    }
    const cached = Object.entries(device.stored.storage.dump()).filter(([key]) => key.includes('/cache/') && !key.endsWith('/notices'));
    const others = everyone.filter(({ id }) => !before.customers.has(id));
    expect(others.filter(({ id }) => cached.some(([, value]) => value.includes(id)))).toEqual([]);
  }
}
