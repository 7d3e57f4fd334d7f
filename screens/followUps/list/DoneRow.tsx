import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { UnsentPill } from '../../../components/StatusPill';
import type { FollowUp } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useRedrawInNewZone } from '../../../hooks/app/useClock';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { joinWithDots, showTime } from '../../../utils/displayFormats';
import { channelName } from '../../../utils/followUpText';

export function DoneRow({ followUp }: { followUp: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  useRedrawInNewZone();
  const { id, customerId, completedAt, result } = followUp;
  const name = useLocalRecords(({ customers }) => customers.get(customerId)?.name ?? '');
  const unsent = useLocalRecords(({ unsentIds }) => unsentIds.has(id));
  return (
    <ListRow
      title={name}
      subtitle={joinWithDots(
        completedAt && showTime(completedAt),
        channelName(followUp.channel),
        result && t(`result.${result}`),
        followUp.outcome
      )}
      leading={<Avatar icon="check" tone="success" />}
      pills={unsent && <UnsentPill />}
      onPress={() => open('CustomerDetail', { id: customerId })}
    />
  );
}
