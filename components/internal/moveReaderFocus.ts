import { AccessibilityInfo, type HostInstance } from 'react-native';

export const moveReaderFocus = (heading: HostInstance): void => AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
