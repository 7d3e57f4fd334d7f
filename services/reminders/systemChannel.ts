import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '../../utils/Clock';
import { PhoneReminderChannel } from './PhoneReminderChannel';
import type { ReminderChannel } from './ReminderChannel';

export const createSystemChannel = (clock: Clock): ReminderChannel => new PhoneReminderChannel(Notifications, Platform.OS, clock.now);
