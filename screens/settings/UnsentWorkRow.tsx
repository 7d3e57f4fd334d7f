import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { StatusPill } from '../../components/StatusPill';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSyncState } from '../../hooks/sync/useSyncState';

export function UnsentWorkRow(): ReactElement {
  const { t } = useTranslation('account');
  const { open } = useAppNavigation();
  const { unsentCount, attentionCount } = useSyncState();
  const waiting = unsentCount - attentionCount;
  const pills = unsentCount > 0 && (
    <>
      {attentionCount > 0 && <StatusPill tone="danger" label={t('more.attention', { count: attentionCount })} />}
      {waiting > 0 && <StatusPill tone="warning" label={t('more.waiting', { count: waiting })} />}
    </>
  );
  return <MenuRow icon="cloud-upload" title={t('more.unsent')} pills={pills} onPress={() => open('UnsentWork')} />;
}
