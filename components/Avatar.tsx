import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTints } from './styles/tints';

const initialsOf = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** A tinted disc with a name's initials, or with an icon. */
export const Avatar = memo(function Avatar({
  name = '',
  icon,
  tone = 'primary',
}: {
  name?: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, useTints()[tone]]}>
      {icon ? (
        <Icon name={icon} color={tone} />
      ) : (
        <AppText variant="label" color={tone} maxFontSizeMultiplier={1.2}>
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
