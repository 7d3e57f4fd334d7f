import type { TFunction } from 'i18next';
import type { Activity, FieldChange } from '../../domain/activity';
import { AREA_UNITS, ROLES } from '../../domain/vocabulary';
import { team } from '../../locales/en/team';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';

type Translate = TFunction<['team', 'common', 'followUps']>;

/** Their values are long, or are not words. */
const NAMED_ONLY = ['logoUrl', 'terms', 'address', 'closedDays', 'closedDates', 'messageTexts'];

const isKnownField = (field: string): field is keyof typeof team.log.field => field in team.log.field;

function showValue(t: Translate, field: string, value: string | null): string {
  const role = field === 'role' && ROLES.find(each => each === value);
  const unit = field === 'defaultUnit' && AREA_UNITS.find(each => each === value);
  if (role) return t(`common:role.${role}`);
  return unit ? t(`common:unit.${unit}`) : value || t('log.noValue');
}

function describeChange(t: Translate, { field, from, to }: FieldChange): string[] {
  if (!isKnownField(field)) return [];
  const name = t(`log.field.${field}`);
  if (NAMED_ONLY.includes(field)) return [t('log.changed', { name })];
  return [t('log.changedTo', { name, from: showValue(t, field, from), to: showValue(t, field, to) })];
}

function titleOf(t: Translate, { entity, detail: { event, changes, notApplied } }: Activity): string {
  const field = changes?.[0]?.field;
  if (entity === 'user' && event === 'created') return t('log.account.joined');
  if (entity === 'user' && event === 'reassigned') return t('log.account.handedOver');
  if (entity === 'user' && (field === 'password' || field === 'resetLink')) return t(`log.account.${field}`);
  return notApplied ? t('log.notApplied') : t(`log.event.${event}`, { record: t(`log.record.${entity}`) });
}

/** Changes to a customer's records are in that customer's timeline, so only those to the business and the team are listed. */
export function describeActivity(t: Translate, activity: Activity): { title: string; lines: string[] } {
  const { label, version = 1, customerName, result, lostReason, dueAt, assigneeName, changes = [] } = activity.detail;
  const facts = joinWithDots(
    label,
    version > 1 && t('log.version', { version }),
    customerName,
    result && t(`common:result.${result}`),
    lostReason && t(`followUps:lostReason.${lostReason}`),
    dueAt && t('log.due', { when: showDayAndTime(dueAt) }),
    assigneeName && t('log.assignee', { name: assigneeName })
  );
  const listed = activity.entity === 'business' || activity.entity === 'user' ? changes : [];
  return { title: titleOf(t, activity), lines: [facts, ...listed.flatMap(change => describeChange(t, change))].filter(Boolean) };
}
