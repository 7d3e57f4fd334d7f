import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { UnsentPill } from '../../../components/StatusPill';
import type { FollowUp } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRedrawInNewZone } from '../../../hooks/useClock';
import { useShowroom } from '../../../hooks/useShowroom';
import { dotted, showTime } from '../../../utils/displayFormats';
import { channelName } from '../../../utils/followUpText';

export function DoneRow({ followUp }: { followUp: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  useRedrawInNewZone();
  const { id, customerId, completedAt, result } = followUp;
  const name = useShowroom(({ customers }) => customers.get(customerId)?.name ?? '');
  const unsent = useShowroom(({ unsentIds }) => unsentIds.has(id));
  return (
    <ListRow
      title={name}
      subtitle={dotted(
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
