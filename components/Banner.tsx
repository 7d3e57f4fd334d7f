import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, type Tone } from '../utils/designTokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './internal/useAnnouncement';
import { Row } from './Stack';
import { useTints } from './styles/tints';

const ICONS: Record<Tone, IconName> = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
  muted: 'info-outline',
};

interface BannerProps {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted banner for a lasting state or a failed save. */
export function Banner({ message, tone = 'primary', icon = ICONS[tone], action }: BannerProps): ReactElement | null {
  const tints = useTints();
  useAnnouncement(tone === 'danger' && message);
  if (!message) return null;
  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, tints[tone]]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Row style={styles.action}>
          <ActionButton small variant="quiet" {...action} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_SIZE, paddingLeft: SPACE.ms, paddingRight: SPACE.xs, borderRadius: RADIUS.row },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '42%' },
});
