import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { themedStyles } from '../../contexts/appearance';
import { ignoringSecondTap } from './doubleTap';

/** Dims what is behind a sheet or dialog. Each has its own labelled way out, so this is hidden from screen readers. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={ignoringSecondTap(onPress)} style={useStyles().scrim} />;
}

const useStyles = themedStyles(palette => ({ scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim } }));
