// A phone's notifications as expo-notifications 57 shows them to JavaScript, faults included.
// Written from the library's Kotlin and Swift; where the platforms' own behaviour is unsettled, it takes the worse case.
import type { Clock } from '../../utils/Clock';
import { answeringLate, unevenPause, type Pause } from '../phone/answerLate';

export const TAP = 'expo.modules.notifications.actions.DEFAULT';
const IOS_CAP = 64;
const ANDROID_CAP = 500;
const IMPORTANCE = { NONE: 2, HIGH: 6 };
const IOS_STATUS = { undetermined: 0, denied: 1, granted: 2, provisional: 3 };

/** `provisional` is iOS's. `switchedOff` is Android's: the permission is held, but the app's notifications are off. */
type Permission = 'undetermined' | 'granted' | 'denied' | 'provisional' | 'switchedOff';

export class FakeNotificationSystem {
  permission: Permission = 'granted';
  promptAnswer: Permission = 'granted';
  prompts = 0;
  app: 'closed' | 'background' | 'foreground' = 'foreground';
  /** How late Android rings the next alarm that is set. Zero with exact alarms allowed. */
  lateness = (): number => 0;
  /** Everything that reached the tray. `isBanner` is false for a quiet copy. */
  readonly deliveries: { id: string; title: string; text: string; time: number; isBanner: boolean; vibrates: boolean }[] = [];
  readonly scheduled = new Map();
  readonly tray = new Map();
  readonly channels = new Map();
  readonly categories = new Map();
  /** Calls that schedule, cancel or dismiss. */
  changes = 0;
  mostScheduled = 0;
  private readonly alarms = new Map<string, () => void>();
  private handler;
  private lastResponse = null;
  private unheardResponse = null;
  private readonly receivedListeners = new Set<(notification) => void>();
  private readonly responseListeners = new Set<(response) => void>();

  constructor(
    readonly platform: 'ios' | 'android',
    private readonly clock: Clock,
    pause: Pause = unevenPause(async () => undefined)
  ) {
    this.library = answeringLate(this.calls, pause);
  }

  /** What the app imports. */
  readonly library;

  private readonly calls = {
    AndroidImportance: IMPORTANCE,
    IosAuthorizationStatus: { PROVISIONAL: IOS_STATUS.provisional },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => this.permissionAnswer(),
    requestPermissionsAsync: async () => {
      if (this.permission === 'undetermined' && (this.platform === 'ios' || this.channels.size > 0)) {
        this.prompts++;
        this.permission = this.promptAnswer;
      }
      return this.permissionAnswer();
    },
    setNotificationChannelAsync: async (id, channel) => void this.channels.set(id, { ...channel, ...this.channels.get(id) }),
    deleteNotificationChannelAsync: async id => void this.channels.delete(id),
    getNotificationChannelAsync: async id => this.channels.get(id) ?? null,
    setNotificationCategoryAsync: async (id, actions) => void (/[:-]/.test(id) || this.categories.set(id, actions)),
    setNotificationHandler: handler => void (this.handler = handler),
    scheduleNotificationAsync: async request => this.schedule(JSON.parse(JSON.stringify(request))),
    cancelScheduledNotificationAsync: async id => void (this.changes++, this.unschedule(id)),
    dismissNotificationAsync: async id => void (this.changes++, this.tray.delete(id)),
    getAllScheduledNotificationsAsync: async () => [...this.scheduled.values()].map(request => this.readBack(request)),
    getPresentedNotificationsAsync: async () => [...this.tray.values()],
    getLastNotificationResponse: () => this.lastResponse,
    clearLastNotificationResponse: () => void (this.lastResponse = null),
    addNotificationReceivedListener: listener => subscribe(this.receivedListeners, listener),
    addNotificationResponseReceivedListener: listener => {
      const unheard = this.unheardResponse;
      this.unheardResponse = null;
      if (unheard) void Promise.resolve().then(() => listener(unheard));
      return subscribe(this.responseListeners, listener);
    },
  };

  /** The app's process ends. Its alarms stay. */
  kill(): void {
    this.app = 'closed';
    this.handler = this.lastResponse = null;
    this.receivedListeners.clear();
    this.responseListeners.clear();
  }

  /** Android cancels the alarms and empties the tray, while the library goes on listing them. */
  forceStop(): void {
    this.kill();
    if (this.platform === 'ios') return;
    this.alarms.forEach(cancel => cancel());
    this.tray.clear();
  }

  /** Ends every alarm, so that none rings into a later test. */
  switchOff(): void {
    this.alarms.forEach(cancel => cancel());
  }

  blockChannels(): void {
    for (const channel of this.channels.values()) channel.importance = IMPORTANCE.NONE;
  }

  /** Taps a notification in the tray, or the button on it with this title. */
  press(id: string, buttonTitle?: string): void {
    const notification = this.tray.get(id);
    if (!notification) throw new Error(`${id} is not in the tray`);
    const button = this.categories.get(notification.request.content.categoryIdentifier)?.find(each => each.buttonTitle === buttonTitle);
    if (buttonTitle && !button) throw new Error(`${id} has no button ${buttonTitle}`);
    if (!button || this.platform === 'ios') this.tray.delete(id);
    if (button?.options?.opensAppToForeground === false && this.app === 'closed') return;
    this.lastResponse = { notification, actionIdentifier: button?.identifier ?? TAP };
    if (this.app === 'closed') this.unheardResponse = this.lastResponse;
    for (const listener of this.responseListeners) listener({ notification, actionIdentifier: button?.identifier ?? TAP });
  }

  private permissionAnswer() {
    const { permission } = this;
    if (this.platform === 'ios') {
      const status = permission === 'provisional' ? 'undetermined' : permission;
      return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ios: { status: IOS_STATUS[permission] } };
    }
    const granted = permission === 'granted' || permission === 'switchedOff';
    return { status: permission === 'granted' ? 'granted' : 'denied', granted, canAskAgain: permission !== 'denied' };
  }

  private schedule(request): string {
    const { identifier, trigger } = request;
    const isIos = this.platform === 'ios';
    this.changes++;
    if (trigger?.type !== 'date') {
      if (isIos) this.unschedule(identifier);
      void this.deliver(request);
      return identifier;
    }
    const time = isIos ? Math.floor(trigger.date / 1000) * 1000 : trigger.date;
    if (isIos && time <= this.clock.now()) throw new Error('Failed to schedule notification, time interval must be greater than 0');
    this.unschedule(identifier);
    if (time < this.clock.now()) return identifier;
    if (!isIos && this.scheduled.size >= ANDROID_CAP) throw new Error('Maximum limit of concurrent alarms 500 reached');
    this.scheduled.set(identifier, request);
    this.mostScheduled = Math.max(this.mostScheduled, this.scheduled.size);
    const ring = () => (this.unschedule(identifier), this.deliver(request));
    this.alarms.set(identifier, this.clock.after(time - this.clock.now() + (isIos ? 0 : this.lateness()), ring));
    // The oldest request goes, though it is usually the soonest.
    if (isIos && this.scheduled.size > IOS_CAP) this.unschedule(this.scheduled.keys().next().value);
    return identifier;
  }

  private unschedule(id: string): void {
    this.alarms.get(id)?.();
    this.alarms.delete(id);
    this.scheduled.delete(id);
  }

  private readBack(request) {
    const seconds = (request.trigger.date - this.clock.now()) / 1000;
    const trigger = this.platform === 'ios' ? { type: 'timeInterval', seconds } : { type: 'date', value: request.trigger.date };
    return { ...request, trigger };
  }

  private async deliver(request): Promise<void> {
    const notification = { request, date: this.clock.now() };
    const channel = this.channels.get(request.trigger?.channelId);
    const isBlocked = channel?.importance === IMPORTANCE.NONE;
    const isAllowed = ['granted', 'provisional'].includes(this.permission) && !isBlocked;
    let isBanner = true;
    // Android tells the open app even what it may not show.
    if (this.app === 'foreground' && (isAllowed || this.platform === 'android')) {
      const answer = this.handler?.handleNotification(notification);
      for (const listener of this.receivedListeners) listener(notification);
      const behavior = await answer;
      if (!behavior?.shouldShowBanner && !behavior?.shouldShowList) return;
      isBanner = this.platform === 'ios' ? behavior.shouldShowBanner : behavior.shouldPlaySound;
    }
    if (!isAllowed) return;
    const { identifier: id, content } = request;
    this.tray.set(id, notification);
    const vibrates = this.platform === 'ios' ? !!content.sound : !!channel?.enableVibrate;
    this.deliveries.push({ id, title: content.title, text: content.body, time: notification.date, isBanner, vibrates });
  }
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
