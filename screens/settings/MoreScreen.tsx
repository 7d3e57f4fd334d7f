import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { isOwner } from '../../domain/access';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { AccountCard } from './AccountCard';
import { SignOutRow } from './SignOutRow';
import { UnsentWorkRow } from './UnsentWorkRow';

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
