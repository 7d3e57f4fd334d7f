import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { isOwner, mayTakeFollowUp } from '../../../domain/access';
import type { Customer } from '../../../domain/records';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';

interface AssigneeChipsProps {
  customer: Customer;
  value: string;
  onChange: (id: string) => void;
}

/** Only for an owner, and only where there is a choice. */
export function AssigneeChips({ customer, ...choice }: AssigneeChipsProps): ReactElement | null {
  const { t } = useTranslation('followUps');
  const staff = useLocalRecords(localRecords => (isOwner(localRecords.me) ? localRecords.staff : null));
  const able = [...(staff?.values() ?? [])].filter(person => mayTakeFollowUp(person, customer));
  if (able.length < 2) return null;
  return <ChipGroup label={t('plan.assignee')} options={able.map(({ id, name }) => ({ value: id, label: name }))} {...choice} />;
}
