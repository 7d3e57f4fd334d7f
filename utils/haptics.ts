import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

/** A phone without the hardware refuses, which is no reason to fail a save. */
export function playSaveHaptic(): void {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
