import type { LocalRecords } from '../../domain/LocalRecords';
import type { NextStep } from '../../domain/requests/followUpRequests';
import type { AreaRequest } from '../../domain/requests/projectRequests';
import type { LineRequest } from '../../domain/requests/quotationRequests';
import { rectangleArea } from '../../domain/tiles';
import type { AreaUnit, CustomerType, LostReason } from '../../domain/vocabulary';
import { fieldsOf, isDraftEdit } from '../../domain/writeFields';
import { definitionOf, type Write } from '../../domain/writes';
import type { QueuedWrite, RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { common } from '../../locales/en/common';
import { customers } from '../../locales/en/customers';
import { followUps } from '../../locales/en/followUps';
import { projects } from '../../locales/en/projects';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';
import { i18next } from '../../locales/i18n';
import { joinWithDots, showDate, showDayAndTime } from '../../utils/displayFormats';
import { showArea, showSides } from '../../utils/measurement';

export interface TypedValue {
  label: string;
  value: string;
}

/** The fields that are typed as text, which the Fix sheet can edit. */
export const TEXT_FIELDS = {
  name: fieldNames.name,
  phone: fieldNames.phone,
  otherPhone: writeFieldNames.otherPhone,
  otherPhoneName: writeFieldNames.otherPhoneName,
  email: fieldNames.email,
  address: fieldNames.address,
  siteAddress: fieldNames.siteAddress,
  source: fieldNames.source,
  code: fieldNames.code,
  finish: fieldNames.finish,
  rate: fieldNames.rate,
  discountPercent: fieldNames.discount,
  taxPercent: fieldNames.tax,
  purpose: fieldNames.purpose,
  notes: fieldNames.notes,
  outcome: fieldNames.note,
  reason: fieldNames.reason,
};
export type TextFieldName = keyof typeof TEXT_FIELDS;

const t = i18next.getFixedT(null, 'sync');
const WORDS: Record<string, string> = {
  ...common.unit,
  ...common.channel,
  ...common.result,
  ...common.quotationStatus,
  ...common.projectStatus,
};

export const writeTitle = (write: Write): string => definitionOf(write).title;

export function typedText(write: Write): [name: TextFieldName, text: string][] {
  const body = fieldsOf(write);
  return (Object.keys(TEXT_FIELDS) as TextFieldName[]).flatMap(name => (typeof body[name] === 'string' ? [[name, body[name]]] : []));
}

function showLine({ productId, areaLabel, boxes, areaSqm, rate }: LineRequest, { products, business }: LocalRecords): string {
  const quantity = boxes ? t('typed.boxes', { count: boxes }) : areaSqm && showArea(areaSqm, business.defaultUnit);
  return joinWithDots(products.get(productId)?.name ?? t('typed.unknownProduct'), areaLabel, quantity, rate && t('typed.rate', { rate }));
}

function showRoom({ label, surface, lengthM = null, widthM = null, ...room }: AreaRequest, unit: AreaUnit): string {
  const areaSqm = room.areaSqm ?? rectangleArea(lengthM ?? '0', widthM ?? '0');
  return joinWithDots(label, projects.surface[surface], showSides({ lengthM, widthM, areaSqm }, unit), showArea(areaSqm, unit));
}

/** What the user typed or chose, in words. */
export function typedValues(write: Write, localRecords: LocalRecords): TypedValue[] {
  const body = fieldsOf(write);
  const entry = <Value>(name: string, label: string, show: (value: Value) => string | undefined = String): TypedValue[] => {
    const value = body[name] === null && write.action === 'patch' ? t('typed.cleared') : body[name] != null && show(body[name] as Value);
    return value ? [{ label, value }] : [];
  };
  const { business, quotations } = localRecords;
  const numbers = (ids: string[]): string => ids.flatMap(id => quotations.get(id)?.number ?? t('typed.unknownQuotation')).join(', ');
  const yesOrNo = (isOn: boolean): string => t(isOn ? 'typed.yes' : 'typed.no');
  const word = (choice: string): string | undefined => WORDS[choice];
  return [
    ...entry('result', fieldNames.result, word),
    ...entry('channel', fieldNames.channel, word),
    ...entry('dueAt', fieldNames.dueAt, showDayAndTime),
    ...Object.entries(TEXT_FIELDS).flatMap(([name, label]) =>
      entry(name, label, (text: string) => (name.endsWith('Percent') ? `${text}%` : text))
    ),
    ...entry('type', fieldNames.type, (type: CustomerType) =>
      type === 'walk_in' && write.action === 'create' ? undefined : customers.type[type]
    ),
    ...entry('lostReason', writeFieldNames.lostReason, (reason: LostReason) => followUps.lostReason[reason]),
    ...entry('accept', t('typed.accepted'), ({ quotationId }: { quotationId: string }) => numbers([quotationId])),
    ...entry('rejectQuotationIds', t('typed.rejected'), numbers),
    ...entry('hideImages', fieldNames.hideImages, yesOrNo),
    ...entry('hideNames', fieldNames.hideNames, yesOrNo),
    ...entry('rateBasis', fieldNames.rateBasis, word),
    ...entry('widthMm', fieldNames.width),
    ...entry('heightMm', fieldNames.height),
    ...entry('tilesPerBox', fieldNames.tilesPerBox),
    ...entry('status', fieldNames.status, word),
    ...entry('validUntil', fieldNames.validUntil, showDate),
    ...entry('archived', fieldNames.archived, yesOrNo),
    ...entry('assignedUserId', fieldNames.assignee, (id: string) =>
      id === localRecords.me.id ? undefined : localRecords.staff.get(id)?.name
    ),
    ...entry('areas', fieldNames.areas, (areas: AreaRequest[]) => areas.map(area => showRoom(area, business.defaultUnit)).join('\n')),
    ...entry('productIds', fieldNames.products, (ids: string[]) => ids.flatMap(id => localRecords.products.get(id)?.name ?? []).join(', ')),
    ...entry('lines', fieldNames.lines, (lines: LineRequest[]) => lines.map(line => showLine(line, localRecords)).join('\n')),
    ...entry('next', t('typed.next'), (next: NextStep) => joinWithDots(word(next.channel), showDayAndTime(next.dueAt), next.purpose)),
  ];
}

export function refusalReason({ write, refusal }: QueuedWrite, isCustomerHere = true): string {
  if (!refusal) return '';
  const { code, message, fields, existingId } = refusal.answer;
  if (code === 'duplicate_phone') return t(existingId ? 'reason.duplicate' : 'reason.colleague');
  if (code === 'wrong_status' && isDraftEdit(write)) return t('reason.shared');
  if (refusal.status !== 404) return Object.values(fields ?? {}).join('\n') || message;
  // A 404 for a new record is about something that it names, which the server's own words give.
  if (!isCustomerHere && write.kind !== 'products') return t('reason.customerGone');
  return write.action === 'create' ? message : t('reason.recordGone', { kind: t(`kind.${write.kind}`) });
}

/** Everything that was typed, for the owner. */
export function ownerNoteText({ refused, held }: RefusedWrite, localRecords: LocalRecords): string {
  const paragraphOf = ({ write, subject, customer }: QueuedWrite): string =>
    [
      joinWithDots(writeTitle(write), subject, write === refused.write && !fieldsOf(write).phone && customer?.phone),
      ...typedValues(write, localRecords).map(({ label, value }) => `${label}: ${value}`),
    ].join('\n');
  return [refused, ...held].map(paragraphOf).join('\n\n');
}
