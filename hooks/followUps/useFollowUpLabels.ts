import type { Links } from '../../domain/followUps/inquiryWork';
import type { FollowUp } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { linksText } from '../../utils/followUpText';
import { useLocalRecords } from '../records/useLocalRecords';

/** Q-0042 · Kitchen */
export const useLinksText = (links: Links): string => useLocalRecords(records => linksText(records, links));

/** "For Priya Nair", unless it is the user's own. */
export function useAssigneeText(assignedUserId: string | undefined): string | undefined {
  const name = useLocalRecords(({ me, staff }) => (assignedUserId === me.id ? undefined : staff.get(assignedUserId ?? '')?.name));
  return name && i18next.t('followUps:row.assignee', { name });
}

/** Whose these are, with a count for each person. Null when all are the user's own. */
export function useWhoseText(followUps: readonly FollowUp[]): string | null {
  const myId = useLocalRecords(({ me }) => me.id);
  const staff = useLocalRecords(localRecords => localRecords.staff);
  const counts = new Map<string, number>();
  for (const { assignedUserId } of followUps) counts.set(assignedUserId, (counts.get(assignedUserId) ?? 0) + 1);
  if (counts.size === 1 && counts.has(myId)) return null;
  const shares = [...counts].map(([id, count]) =>
    id === myId
      ? i18next.t('followUps:moving.own', { count })
      : i18next.t('followUps:moving.share', { count, name: staff.get(id)?.name ?? '' })
  );
  return i18next.t('followUps:moving.whose', { shares: shares.join(', ') });
}
