import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Stack';
import { recentContacts } from '../../../domain/followUps/customerRecords';
import type { Customer } from '../../../domain/records';
import { useNow } from '../../../hooks/app/useClock';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../../utils/displayFormats';
import { agoText, channelName, quoted } from '../../../utils/followUpText';

export function RecentContacts({ customer }: { customer: Customer }): ReactElement | null {
  const { t } = useTranslation(['followUps', 'common']);
  const now = useNow();
  const followUps = useLocalRecords(localRecords => localRecords.followUps);
  const contacts = useMemo(() => recentContacts(followUps, customer), [followUps, customer]);
  if (!contacts.length) return null;
  return (
    <Column role="list" aria-label={t('detail.contacts')}>
      {contacts.map(({ completedAt, channel, result, outcome }, index) => (
        <Column key={index} gap="none" role="listitem">
          <AppText variant="label">
            {joinWithDots(
              result ? t(`common:result.${result}`) : t('row.contacted'),
              channel && channelName(channel),
              agoText(completedAt, now)
            )}
          </AppText>
          {!!outcome && (
            <AppText variant="detail" selectable>
              {quoted(outcome)}
            </AppText>
          )}
        </Column>
      ))}
    </Column>
  );
}
