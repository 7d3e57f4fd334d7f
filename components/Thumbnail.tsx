import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/appearance';
import { RADIUS } from '../utils/designTokens';
import { Icon } from './Icon';

export interface ThumbnailProps {
  uri: string | undefined;
  size: number;
  /** Without one, screen readers skip the picture. */
  label?: string;
}

/** A square picture. A tile icon stands in while there is none to show. */
export function Thumbnail({ uri, size, label = '' }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const square = { width: size, height: size };
  return (
    <View aria-hidden={!label} style={[styles.frame, square]}>
      {uri ? (
        <Image source={{ uri }} cachePolicy="none" contentFit="contain" accessibilityLabel={label} style={square} />
      ) : (
        <Icon name="grid-view" size={Math.min(size / 2, 48)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    overflow: 'hidden',
    backgroundColor: palette.mutedTint,
  },
}));
