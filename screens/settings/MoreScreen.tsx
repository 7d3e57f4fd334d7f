import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { isOwner } from '../../domain/access';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { AccountCard } from './AccountCard';
import { SignOutRow } from './SignOutRow';

function UnsentWorkRow(): ReactElement {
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
  return <MenuRow icon="cloud-upload" title={t('more.unsent')} pills={pills} onPress={() => open('NeedsAttention')} />;
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { open } = useAppNavigation();
  const owner = useLocalRecords(({ me }) => isOwner(me));
  return (
    <Page title={t('common:tabs.More')}>
      <AccountCard />
      <Panel flush>
        <MenuRow icon="grid-view" title={t('more.products')} onPress={() => open('Products')} />
        <MenuRow icon="calculate" title={t('more.calculator')} onPress={() => open('Calculator')} />
        <MenuRow icon="bar-chart" title={t('more.reports')} onPress={() => open('Reports')} />
        {owner && <MenuRow icon="groups" title={t('more.team')} onPress={() => open('Team')} />}
        <MenuRow icon="settings" title={t('settings.title')} onPress={() => open('Settings')} />
        <UnsentWorkRow />
        <SignOutRow />
      </Panel>
    </Page>
  );
}
