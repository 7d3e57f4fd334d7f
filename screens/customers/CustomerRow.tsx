import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import { isOwner } from '../../domain/access';
import type { Customer } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';

export const CustomerRow = memo(function CustomerRow({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const { open } = useAppNavigation();
  const { id, name, phone, type, archived, assignedUserId } = customer;
  const unsent = useLocalRecords(localRecords => localRecords.unsentIds.has(id));
  const assignee = useLocalRecords(({ me, staff }) => isOwner(me) && staff.get(assignedUserId)?.name);
  return (
    <ListRow
      title={name}
      subtitle={joinWithDots(phone, type !== 'walk_in' && t(`type.${type}`), assignee)}
      leading={<Avatar name={name} tone={archived ? 'muted' : 'primary'} />}
      pills={
        (unsent || archived) && (
          <>
            {archived && <StatusPill tone="muted" label={t('archive.pill')} />}
            {unsent && <UnsentPill />}
          </>
        )
      }
      onPress={() => open('CustomerDetail', { id })}
    />
  );
});
