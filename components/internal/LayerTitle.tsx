import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type Text, type TextProps } from 'react-native';
import { AppText } from '../AppText';
import { moveReaderFocus } from './moveReaderFocus';

// A view that is still being mounted or moved does not take a screen reader's focus.
const FOCUS_AFTER_MS = 250;

/** The title of a sheet or dialog, which takes the screen reader's focus as it opens. */
export function LayerTitle({ title, ...text }: TextProps & { title: string }): ReactElement {
  const heading = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => heading.current && moveReaderFocus(heading.current), FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [title]);
  return (
    <AppText {...text} ref={heading} variant="title" heading={1} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { outlineStyle: 'solid', outlineWidth: 0 } });
