import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import { isOwner } from '../../domain/access';
import type { StaffMember } from '../../domain/records';

export function MemberPills({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  return (
    <>
      <StatusPill tone={isOwner(member) ? 'primary' : 'muted'} label={t(`common:role.${member.role}`)} />
      <StatusPill tone={member.active ? 'success' : 'danger'} label={t(member.active ? 'active' : 'common:staff.inactive')} />
    </>
  );
}
