import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has TalkBack or VoiceOver read out each new message of the screen in view. Only a browser acts on `role="alert"`. */
export function useAnnouncement(message: string | false | null | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (!message || Platform.OS === 'web' || screen?.isFocused() === false) return;
    // Queued, or VoiceOver would drop all but the last of a form's errors.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
}
