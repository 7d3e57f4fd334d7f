import type { Clock } from '../../utils/Clock';
import { MemoryReminderChannel, type ReminderDisplay } from './MemoryReminderChannel';
import type { ReminderChannel } from './ReminderChannel';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const browserDisplay: ReminderDisplay = {
  // Safari on an iPhone has no Notification.
  permission: () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),
  async requestPermission() {
    await Notification.requestPermission();
  },
  show({ title, text, occasion }, onTap) {
    try {
      // The tag makes two open tabs share one notification.
      const notification = new Notification(title, { body: text, tag: occasion });
      notification.onclick = () => {
        window.focus();
        onTap();
      };
      return () => notification.close();
    } catch {
      // Chrome on Android grants the permission, then refuses a page's own notifications. The card in the page still shows.
      return () => undefined;
    }
  },
};

export const createSystemChannel = (clock: Clock): ReminderChannel => new MemoryReminderChannel(clock, browserDisplay);
