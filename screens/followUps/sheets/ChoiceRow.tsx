import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../utils/designTokens';

const ICONS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  hint?: string;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, hint, chosen, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Tappable role={role} aria-checked={chosen} onPress={onPress} style={styles.row}>
      <Icon name={ICONS[role][chosen ? 'on' : 'off']} size={24} color={chosen ? 'primary' : 'muted'} />
      <Column fill gap="none">
        <AppText numberOfLines={2}>{label}</AppText>
        {!!hint && (
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {hint}
          </AppText>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms, paddingVertical: SPACE.xs } });
