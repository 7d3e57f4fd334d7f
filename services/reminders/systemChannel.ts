import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PhoneReminderChannel } from './PhoneReminderChannel';
import type { ReminderChannel } from './ReminderChannel';
import type { ReminderClock } from './reminderClock';

export const createSystemChannel = (clock: ReminderClock): ReminderChannel =>
  new PhoneReminderChannel(Notifications, Platform.OS, clock.now);
