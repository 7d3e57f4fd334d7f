import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalRecords } from '../records/useLocalRecords';

/** What a handover would move, in words; null when there is nothing. */
export function useAssignedWorkText(userId: string): string | null {
  const { t } = useTranslation('team', { keyPrefix: 'workload' });
  const customers = useLocalRecords(localRecords => localRecords.customers);
  const followUps = useLocalRecords(localRecords => localRecords.followUps);
  return useMemo(() => {
    const isTheirs = (record: { assignedUserId: string }): boolean => record.assignedUserId === userId;
    const assigned = customers.all.filter(isTheirs).length;
    const pending = followUps.all.filter(followUp => isTheirs(followUp) && followUp.status === 'pending').length;
    if (!assigned && !pending) return null;
    return t('both', { customers: t('customers', { count: assigned }), followUps: t('followUps', { count: pending }) });
  }, [customers, followUps, userId, t]);
}
