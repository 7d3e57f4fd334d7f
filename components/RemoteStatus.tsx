import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../contexts/appearance';
import { SPACE } from '../utils/designTokens';
import { failureMessage, Unreachable } from '../utils/failures';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './internal/useAnnouncement';
import { Banner } from './Banner';

export function Spinner({ alone }: { alone?: boolean }): ReactElement {
  return <ActivityIndicator aria-label={useTranslation().t('loading')} color={usePalette().primary} style={alone && styles.alone} />;
}

interface RemoteStatusProps {
  data: unknown;
  error: unknown;
  refetch?: () => unknown;
}

/** The loading, offline and error states of data that comes from the server. Draws nothing when all is well. */
export function RemoteStatus({ data, error, refetch }: RemoteStatusProps): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(!!error && !data && failureMessage(error));
  if (!error) return data ? null : <Spinner alone />;
  const offline = error instanceof Unreachable;
  const icon = offline ? 'cloud-off' : 'error-outline';
  const action = refetch && { label: t('retry'), onPress: refetch };
  if (data)
    return (
      <Banner tone={offline ? 'muted' : 'danger'} icon={icon} message={offline ? t('stale') : failureMessage(error)} action={action} />
    );
  return <EmptyState icon={icon} title={t(offline ? 'needsConnection' : 'couldNotLoad')} message={failureMessage(error)} action={action} />;
}

const styles = StyleSheet.create({ alone: { padding: SPACE.xl } });
