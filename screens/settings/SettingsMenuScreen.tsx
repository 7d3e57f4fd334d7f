import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { isOwner } from '../../domain/access';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';
import { ReminderSettingsPanel } from '../reminders/ReminderSettingsPanel';
import { SignOutRow } from './SignOutRow';
import { WEEK } from './week';

export function SettingsMenuScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { open } = useAppNavigation();
  const me = useLocalRecords(localRecords => localRecords.me);
  const business = useLocalRecords(localRecords => localRecords.business);
  const forOwner = (screen: 'BusinessProfile' | 'OpeningHours'): (() => void) | undefined => (isOwner(me) ? () => open(screen) : undefined);
  const closedDays = WEEK.filter(({ day }) => business.closedDays.includes(day)).map(({ name }) => name);
  return (
    <Page title={t('settings.title')}>
      <Panel flush>
        <MenuRow
          icon="storefront"
          title={t('profile.title')}
          subtitle={t('settings.profile', { ...business, unit: t(`common:unit.${business.defaultUnit}`) })}
          onPress={forOwner('BusinessProfile')}
        />
        <MenuRow
          icon="schedule"
          title={t('hours.title')}
          subtitle={joinWithDots(
            `${business.opensAt}–${business.closesAt}`,
            closedDays.length ? t('hours.closedOn', { days: closedDays.join(', ') }) : t('hours.everyDay')
          )}
          onPress={forOwner('OpeningHours')}
        />
      </Panel>
      <ReminderSettingsPanel />
      <Section title={t('settings.account')}>
        <Panel flush>
          <MenuRow icon="lock-outline" title={t('password.title')} subtitle={me.email} onPress={() => open('Password')} />
          <SignOutRow />
        </Panel>
      </Section>
    </Page>
  );
}
