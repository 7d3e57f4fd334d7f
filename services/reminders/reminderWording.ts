import type { PlannedReminder } from '../../domain/reminders/planReminders';
import type { FollowUpTally, ReminderSubject } from '../../domain/reminders/subjects';
import { i18next } from '../../locales/i18n';
import { showTime } from '../../utils/displayFormats';
import type { Reminder } from './ReminderChannel';

type Wording = Pick<Reminder, 'title' | 'text' | 'contact'>;

/** Short enough that the tray does not cut off the time after it. */
const NAME_LENGTH = 32;

function shortened(name: string): string {
  const characters = [...name];
  if (characters.length <= NAME_LENGTH) return name;
  const start = characters.slice(0, NAME_LENGTH - 1).join('');
  return `${start.trimEnd()}…`;
}

const namesOf = ({ names, hasOtherNames }: FollowUpTally): string =>
  i18next.t(hasOtherNames ? 'reminders:namesAndOthers' : 'reminders:names', { names: names.map(shortened).join(', ') });

/** `usesSystem` is false while reminders show only inside the app, which a test reminder has to say. */
export function wordingOf(subject: ReminderSubject, usesSystem: boolean): Wording {
  switch (subject.kind) {
    case 'followUp': {
      // The clock time stays true however late the phone delivers it.
      const { channel, dueAt, purpose } = subject.followUp;
      return {
        title: i18next.t(`reminders:followUp.${channel}`, { name: shortened(subject.name), time: showTime(dueAt) }),
        text: purpose ?? i18next.t('reminders:followUp.noPurpose'),
        contact: channel === 'message' ? 'message' : 'call',
      };
    }
    case 'morning': {
      const sentences = [
        namesOf(subject),
        subject.dueToday > 0 && i18next.t('reminders:morning.dueToday', { count: subject.dueToday }),
        subject.isLast && i18next.t('reminders:morning.last'),
      ];
      return { title: i18next.t('reminders:morning.title', { count: subject.count }), text: sentences.filter(Boolean).join(' ') };
    }
    case 'closing':
      return {
        title: i18next.t('reminders:closing.title', { count: subject.count }),
        text: `${namesOf(subject)} ${i18next.t('reminders:closing.closesAt', { time: showTime(new Date(subject.closesAt)) })}`,
      };
    case 'overflow':
      return { title: i18next.t('reminders:overflow.title'), text: i18next.t('reminders:overflow.text') };
    case 'test':
      return { title: i18next.t('reminders:test.title'), text: i18next.t(usesSystem ? 'reminders:test.text' : 'reminders:test.inAppOnly') };
  }
}

export function withText(planned: PlannedReminder, usesSystem: boolean): Reminder {
  const { id, at, kind, occasion } = planned;
  return { id, at, kind, occasion, ...wordingOf(planned, usesSystem) };
}
