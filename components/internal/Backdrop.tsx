import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { themedStyles } from '../../contexts/appearance';
import { steady } from '../steady';

/** Dims what is behind a sheet or dialog. Each has its own labelled way out, so this is hidden from screen readers. */
export const Backdrop = steady('onPress', function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} style={useStyles().scrim} />;
});

const useStyles = themedStyles(palette => ({ scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim } }));
