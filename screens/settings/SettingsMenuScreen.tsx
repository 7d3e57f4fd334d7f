import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { isOwner } from '../../domain/access';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fromClockTime, joinWithDots, showTime } from '../../utils/displayFormats';
import { ReminderSettingsPanel } from '../reminders/ReminderSettingsPanel';
import { SignOutRow } from './SignOutRow';
import { WEEK } from './week';

export function SettingsMenuScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'followUps']);
  const { open } = useAppNavigation();
  const me = useLocalRecords(localRecords => localRecords.me);
  const business = useLocalRecords(localRecords => localRecords.business);
  const forOwner = (screen: 'BusinessProfile' | 'OpeningHours'): (() => void) | undefined => (isOwner(me) ? () => open(screen) : undefined);
  const closedDays = WEEK.filter(({ day }) => business.closedDays.includes(day)).map(({ name }) => name);
  const today = useToday();
  const count = business.closedDates.filter(day => day >= today).length;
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
            [business.opensAt, business.closesAt].map(fromClockTime).map(showTime).join('–'),
            closedDays.length ? t('hours.closedOn', { days: closedDays.join(', ') }) : t('hours.everyDay'),
            count > 0 && t('followUps:closedDates.count', { count })
          )}
          onPress={forOwner('OpeningHours')}
        />
        {isOwner(me) && (
          <MenuRow
            icon="chat"
            title={t('followUps:messages.title')}
            subtitle={t('followUps:messages.summary')}
            onPress={() => open('MessageTexts')}
          />
        )}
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
