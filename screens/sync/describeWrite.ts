import type { LocalRecords } from '../../domain/LocalRecords';
import type { NextStep } from '../../domain/requests/followUpRequests';
import type { AreaRequest } from '../../domain/requests/projectRequests';
import type { LineRequest } from '../../domain/requests/quotationRequests';
import type { Write } from '../../domain/writes';
import { definitionOf } from '../../domain/writes';
import type { QueuedWrite, RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { common } from '../../locales/en/common';
import { fieldNames } from '../../locales/en/validation';
import { i18next } from '../../locales/i18n';
import { joinWithDots, showDate, showDayAndTime } from '../../utils/displayFormats';

export interface TypedFact {
  label: string;
  value: string;
}

/** The fields that are typed as text, which the Fix sheet can edit. */
export const TEXT_FIELDS = {
  name: fieldNames.name,
  phone: fieldNames.phone,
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

const bodyOf = (write: Write): Record<string, unknown> => ('body' in write && write.body) || {};

export const writeTitle = (write: Write): string => definitionOf(write).title;

export function typedText(write: Write): [name: TextFieldName, text: string][] {
  const body = bodyOf(write);
  return (Object.keys(TEXT_FIELDS) as TextFieldName[]).flatMap(name => (typeof body[name] === 'string' ? [[name, body[name]]] : []));
}

function showLine({ productId, areaLabel, boxes, areaSqm, rate }: LineRequest, { products }: LocalRecords): string {
  const quantity = boxes ? t('typed.boxes', { count: boxes }) : t('typed.area', { area: Number(areaSqm).toFixed(2) });
  return joinWithDots(products.get(productId)?.name ?? t('typed.unknownProduct'), areaLabel, quantity, rate && t('typed.rate', { rate }));
}

const showRoom = ({ label, areaSqm, lengthM, widthM }: AreaRequest): string =>
  joinWithDots(label, t('typed.area', { area: Number(areaSqm ?? Number(lengthM) * Number(widthM)).toFixed(2) }));

/** What the user typed or chose, in words. */
export function typedFacts(write: Write, localRecords: LocalRecords): TypedFact[] {
  const body = bodyOf(write);
  const fact = <Value>(name: string, label: string, show: (value: Value) => string | undefined = String): TypedFact[] => {
    const value = body[name] === null && write.action === 'patch' ? t('typed.cleared') : body[name] != null && show(body[name] as Value);
    return value ? [{ label, value }] : [];
  };
  const word = (choice: string): string | undefined => WORDS[choice];
  return [
    ...fact('result', fieldNames.result, word),
    ...fact('channel', fieldNames.channel, word),
    ...fact('dueAt', fieldNames.dueAt, showDayAndTime),
    ...Object.entries(TEXT_FIELDS).flatMap(([name, label]) => fact(name, label)),
    ...fact('rateBasis', fieldNames.rateBasis, word),
    ...fact('widthMm', fieldNames.width),
    ...fact('heightMm', fieldNames.height),
    ...fact('tilesPerBox', fieldNames.tilesPerBox),
    ...fact('status', fieldNames.status, word),
    ...fact('validUntil', fieldNames.validUntil, showDate),
    ...fact('archived', fieldNames.archived, (archived: boolean) => t(archived ? 'typed.yes' : 'typed.no')),
    ...fact('assignedUserId', fieldNames.assignee, (id: string) =>
      id === localRecords.me.id ? undefined : localRecords.staff.get(id)?.name
    ),
    ...fact('areas', fieldNames.areas, (areas: AreaRequest[]) => areas.map(showRoom).join('\n')),
    ...fact('productIds', fieldNames.products, (ids: string[]) => ids.flatMap(id => localRecords.products.get(id)?.name ?? []).join(', ')),
    ...fact('lines', fieldNames.lines, (lines: LineRequest[]) => lines.map(line => showLine(line, localRecords)).join('\n')),
    ...fact('next', t('typed.next'), (next: NextStep) => joinWithDots(word(next.channel), showDayAndTime(next.dueAt), next.purpose)),
  ];
}

export function refusalReason({ refusal }: QueuedWrite): string {
  if (!refusal) return '';
  const { code, message, fields, existingId } = refusal.answer;
  if (code === 'duplicate_phone') return t(existingId ? 'reason.duplicate' : 'reason.colleague');
  return refusal.status === 404 ? t('reason.gone') : Object.values(fields ?? {}).join('\n') || message;
}

/** Everything that was typed, for the owner's activity log. */
export function ownerNoteText({ refused, held }: RefusedWrite, localRecords: LocalRecords): string {
  const paragraphOf = ({ write, subject }: QueuedWrite): string =>
    [joinWithDots(writeTitle(write), subject), ...typedFacts(write, localRecords).map(({ label, value }) => `${label}: ${value}`)].join(
      '\n'
    );
  return [refused, ...held].map(paragraphOf).join('\n\n');
}
