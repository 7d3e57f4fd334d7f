import { Platform, TextInput, type HostInstance } from 'react-native';

/** The field that a phone's keyboard is typing in. A browser keeps its fields in view by itself. */
export const focusedField = (): HostInstance | null => (Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput());
