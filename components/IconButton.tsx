import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
}

export function IconButton({ icon, label, onPress, color = 'text' }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
