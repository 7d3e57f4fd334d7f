import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../utils/designTokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.state}>
      <Icon name={icon} size={44} color="primary" />
      <AppText variant="strong" centered>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="detail" color="muted" centered>
          {message}
        </AppText>
      )}
      {action && <ActionButton variant="tonal" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl } });
