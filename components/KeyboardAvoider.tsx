import { useId, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { focusedField } from './internal/focusedField';

const useLastTypedIn = create<string | null>(() => null);

// An offset that no keyboard reaches. With `enabled` off, the library would leave its last padding in place.
const OUT_OF_REACH = -10_000;

interface KeyboardAvoiderProps {
  /** The padding at its foot for the phone's home bar, which the keyboard may cover. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Pads its foot so that the keyboard covers none of its content. Only the page or sheet that holds the focused field is
 * padded: otherwise each list behind it would be laid out again at every frame of the keyboard's rise.
 */
export function KeyboardAvoider({ bottomInset, ...props }: KeyboardAvoiderProps): ReactElement {
  const id = useId();
  const isTypedIn = useLastTypedIn(last => last === id);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={isTypedIn ? -bottomInset : OUT_OF_REACH}
      onFocus={() => focusedField() && useLastTypedIn.setState(id, true)}
    />
  );
}
