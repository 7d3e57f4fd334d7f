import type { MorningSummary, PlannedReminder } from '../../domain/reminders/planReminders';
import { i18next } from '../../locales/i18n';
import { showTime } from '../../utils/displayFormats';
import type { Reminder } from './ReminderChannel';

type Wording = Pick<Reminder, 'title' | 'text'>;

/** Short enough that the tray does not cut off the time after it. */
const NAME_LENGTH = 32;

function shortened(name: string): string {
  const characters = [...name];
  return characters.length > NAME_LENGTH
    ? `${characters
        .slice(0, NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

function morningWording({ overdue, names, hasOtherNames, dueToday, isLast }: MorningSummary): Wording {
  const sentences = [
    i18next.t(hasOtherNames ? 'reminders:morning.namesAndOthers' : 'reminders:morning.names', { names: names.map(shortened).join(', ') }),
    dueToday > 0 && i18next.t('reminders:morning.dueToday', { count: dueToday }),
    isLast && i18next.t('reminders:morning.last'),
  ];
  return { title: i18next.t('reminders:morning.title', { count: overdue }), text: sentences.filter(Boolean).join(' ') };
}

function wording(planned: PlannedReminder): Wording {
  switch (planned.kind) {
    case 'followUp': {
      // The clock time stays true however late the phone delivers it.
      const { channel, dueAt, purpose } = planned.followUp;
      const title = i18next.t(`reminders:followUp.${channel}`, { name: shortened(planned.name), time: showTime(dueAt) });
      return { title, text: purpose ?? i18next.t('reminders:followUp.noPurpose') };
    }
    case 'morning':
      return morningWording(planned);
    default:
      return { title: i18next.t(`reminders:${planned.kind}.title`), text: i18next.t(`reminders:${planned.kind}.text`) };
  }
}

export function withText(planned: PlannedReminder): Reminder {
  const { id, at, kind, occasion } = planned;
  return { id, at, kind, occasion, ...wording(planned) };
}
