// A timeline entry in words.
import type { Activity, ActivityEvent, FieldChange } from '../../../domain/activity';
import { noteCorrection } from '../../../domain/followUps/timeline';
import { CHANNELS } from '../../../domain/vocabulary';
import { followUps } from '../../../locales/en/followUps';
import { fieldNames } from '../../../locales/en/validation';
import { writeFieldNames } from '../../../locales/en/writes';
import { i18next } from '../../../locales/i18n';
import { joinWithDots, showDayAndTime } from '../../../utils/displayFormats';
import { channelName, quoted } from '../../../utils/followUpText';

const TITLED_EVENTS = [
  ...(['scheduled', 'moved', 'edited', 'reassigned', 'completed', 'logged', 'cancelled', 'reopened'] as const),
  ...(['shared', 'revised', 'accepted', 'rejected'] as const),
] satisfies ActivityEvent[];

export type TitledEvent = (typeof TITLED_EVENTS)[number];

export const titledEvent = ({ detail }: Activity): TitledEvent => TITLED_EVENTS.find(event => event === detail.event) ?? 'edited';

const FIELD_NAMES: Partial<Record<string, string>> = { ...fieldNames, ...writeFieldNames, ...followUps.timeline.fields };

function valueText(field: string, value: string): string {
  if (field === 'dueAt' || field === 'next') return showDayAndTime(value);
  const channel = field === 'channel' && CHANNELS.find(each => each === value);
  return channel ? channelName(channel) : quoted(value);
}

function changeText({ field, from, to }: FieldChange, isApplied: boolean): string {
  if (field === 'status' && to === 'cancelled') return i18next.t('followUps:timeline.lateCancel');
  const words = { field: FIELD_NAMES[field] ?? field, from: from && valueText(field, from), to: to && valueText(field, to) };
  const kind = !to ? 'removed' : from && isApplied ? 'changed' : 'set';
  return i18next.t(`followUps:timeline.change.${kind}`, { ...words, from: words.from ?? '', to: words.to ?? '' });
}

export function entryTitle(entry: Activity): string {
  const { entity, detail } = entry;
  const { channel, dueAt, label: number = '', version = 1, result, lostReason, assigneeName = '' } = detail;
  const words = {
    channel: channel ? channelName(channel) : i18next.t('followUps:timeline.followUp'),
    due: dueAt ? showDayAndTime(dueAt) : '',
    assignee: assigneeName,
    quotation: i18next.t(version > 1 ? 'followUps:timeline.quotationVersion' : 'followUps:timeline.quotation', { number, version }),
  };
  const event = titledEvent(entry);
  if (detail.notApplied) return i18next.t('followUps:timeline.tooLate');
  if (noteCorrection(entry)) return i18next.t('followUps:timeline.noteCorrected');
  if (detail.withdrawnBy) return i18next.t(`followUps:timeline.withdrawn.${detail.withdrawnBy}`, words);
  if (event === 'edited' && (entity === 'customer' || entity === 'project' || entity === 'quotation'))
    return joinWithDots(i18next.t(`followUps:timeline.replaced.${entity}`), entity !== 'customer' && detail.label);
  return joinWithDots(
    i18next.t(`followUps:timeline.${event}`, words),
    result && i18next.t(`result.${result}`),
    lostReason && i18next.t(`followUps:lostReason.${lostReason}`)
  );
}

/** What changed, or else what the follow-up was for. */
export function entryLines(entry: Activity): string[] {
  const { event, fromDueAt, purpose, changes = [], notApplied } = entry.detail;
  const correction = noteCorrection(entry);
  if (correction) return correction.from ? [i18next.t('followUps:timeline.was', { text: quoted(correction.from) })] : [];
  const lines = [
    ...(event === 'moved' && fromDueAt ? [i18next.t('followUps:timeline.was', { text: showDayAndTime(fromDueAt) })] : []),
    ...changes.map(change => changeText(change, !notApplied)),
  ];
  const hasUnsavedPurpose = changes.some(({ field }) => field === 'next');
  return purpose && (!lines.length || hasUnsavedPurpose) ? [...lines, purpose] : lines;
}
