import type * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';
import { REMINDER_KINDS } from '../../domain/reminders/occasions';
import { i18next } from '../../locales/i18n';
import { CONTACT_ACTIONS, TOO_CLOSE_MS } from './ReminderChannel';
import type { Reminder, ReminderBody, ReminderChannel, ReminderPermission, ReminderResponse } from './ReminderChannel';

// Android freezes a channel's settings once it exists, so a change to them needs a new id.
const ANDROID_CHANNEL = 'vibratingReminders';
const FORMER_ANDROID_CHANNEL = 'reminders';
// The library cannot find a category whose id has a colon or a dash.
const CATEGORIES = { call: 'followUpButtons', message: 'messageFollowUpButtons' };
const BUTTONS = ['done', ...CONTACT_ACTIONS, 'inOneHour'] as const;

// iOS reads a date back as an interval, so the time travels in `data`.
const dataSchema = z.object({
  at: z.number(),
  kind: z.enum(REMINDER_KINDS),
  occasion: z.string(),
  contact: z.enum(CONTACT_ACTIONS).optional(),
});

/** Nothing for a notification that is not ours, such as the summary that Android adds to a group. */
function remindersIn({ identifier, content }: ExpoNotifications.NotificationRequest): Reminder[] {
  const { data } = dataSchema.safeParse(content.data);
  return data ? [{ ...data, id: identifier, title: content.title ?? '', text: content.body ?? '' }] : [];
}

/** Hands reminders to the operating system, so that they fire with the app closed. */
export class PhoneReminderChannel implements ReminderChannel {
  readonly outlivesApp = true;
  private prepared?: Promise<unknown>;

  constructor(
    private readonly library: typeof ExpoNotifications,
    private readonly platform: string,
    private readonly now: () => number
  ) {
    // The open app shows its own card, so the system only files a copy in the tray. On Android a sound would bring a second banner.
    const behavior = { shouldShowBanner: false, shouldShowList: true, shouldPlaySound: platform === 'ios', shouldSetBadge: false };
    library.setNotificationHandler({ handleNotification: async () => behavior });
  }

  async schedule(identifier: string, at: number, { title, text, ...data }: ReminderBody): Promise<void> {
    await this.prepare();
    const buttons = data.contact && { categoryIdentifier: CATEGORIES[data.contact] };
    const content = { title, body: text, sound: true, data: { at, ...data }, ...buttons };
    if (at > this.now() + TOO_CLOSE_MS) {
      const trigger = { type: this.library.SchedulableTriggerInputTypes.DATE, date: at, channelId: ANDROID_CHANNEL } as const;
      await this.library.scheduleNotificationAsync({ identifier, content, trigger });
    } else {
      // On Android, presenting at once leaves an alarm with the same identifier set.
      await this.library.cancelScheduledNotificationAsync(identifier);
      await this.library.scheduleNotificationAsync({ identifier, content, trigger: { channelId: ANDROID_CHANNEL } });
    }
  }

  async cancel(identifier: string): Promise<void> {
    await this.library.cancelScheduledNotificationAsync(identifier);
    await this.library.dismissNotificationAsync(identifier);
  }

  async permission(): Promise<ReminderPermission> {
    const { status, granted, canAskAgain, ios } = await this.library.getPermissionsAsync();
    if (status === 'granted') return (await this.isChannelBlocked()) ? 'denied' : 'granted';
    if (ios?.status === this.library.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    // Android 13 says "denied" before it has ever asked, and keeps `granted` true when notifications are switched off.
    return canAskAgain && !granted ? 'askable' : 'denied';
  }

  async requestPermission(): Promise<void> {
    // Android 13 shows no prompt until a channel exists.
    await this.prepare();
    await this.library.requestPermissionsAsync();
  }

  async waiting(): Promise<Reminder[]> {
    return (await this.library.getAllScheduledNotificationsAsync()).flatMap(remindersIn);
  }

  async inTray(): Promise<Reminder[]> {
    return (await this.library.getPresentedNotificationsAsync()).flatMap(({ request }) => remindersIn(request));
  }

  onFire(listener: (reminder: Reminder) => void): () => void {
    const subscription = this.library.addNotificationReceivedListener(({ request }) =>
      remindersIn(request).forEach(each => listener(each))
    );
    return () => subscription.remove();
  }

  onResponse(listener: (response: ReminderResponse) => void): () => void {
    let lastHeard = '';
    const hear = ({ notification, actionIdentifier }: ExpoNotifications.NotificationResponse): void => {
      this.library.clearLastNotificationResponse();
      // The response that starts the app can come both as the last one and as an event.
      const heard = `${notification.request.identifier}/${notification.date}/${actionIdentifier}`;
      if (heard === lastHeard) return;
      lastHeard = heard;
      const action = BUTTONS.find(button => button === actionIdentifier) ?? 'open';
      remindersIn(notification.request).forEach(reminder => listener({ reminder, action }));
    };
    const subscription = this.library.addNotificationResponseReceivedListener(hear);
    const launching = this.library.getLastNotificationResponse();
    if (launching) hear(launching);
    return () => subscription.remove();
  }

  private async isChannelBlocked(): Promise<boolean> {
    if (this.platform !== 'android') return false;
    await this.prepare();
    return (await this.library.getNotificationChannelAsync(ANDROID_CHANNEL))?.importance === this.library.AndroidImportance.NONE;
  }

  /** Once, unless it fails. */
  private prepare(): Promise<unknown> {
    this.prepared ??= Promise.all([this.registerAndroidChannel(), this.registerButtons()]).catch((error: unknown) => {
      this.prepared = undefined;
      throw error;
    });
    return this.prepared;
  }

  private async registerAndroidChannel(): Promise<void> {
    if (this.platform !== 'android') return;
    // Someone who silenced or blocked the former channel keeps that choice.
    const former = await this.library.getNotificationChannelAsync(FORMER_ANDROID_CHANNEL);
    const importance = former?.importance ?? this.library.AndroidImportance.HIGH;
    const name = i18next.t('reminders:channelName');
    await this.library.setNotificationChannelAsync(ANDROID_CHANNEL, { name, importance, enableVibrate: true });
    if (former) await this.library.deleteNotificationChannelAsync(FORMER_ANDROID_CHANNEL);
  }

  private async registerButtons(): Promise<void> {
    // A button that does not open the app is never heard if the app was closed.
    const options = { opensAppToForeground: true };
    for (const contact of CONTACT_ACTIONS) {
      const actions = ['done', contact, 'inOneHour'] as const;
      const buttons = actions.map(identifier => ({ identifier, buttonTitle: i18next.t(`reminders:action.${identifier}`), options }));
      await this.library.setNotificationCategoryAsync(CATEGORIES[contact], buttons);
    }
  }
}
