import { isOwner } from '../../domain/access';
import { isMonthStatus, reassignedFiguresIn } from '../../domain/figuresOfMonth';
import type { ScreenParams } from '../../utils/screenParams/screens';
import { useToday } from '../app/useClock';
import { useLocalRecords } from '../records/useLocalRecords';
import { useDashboardAnswer } from './useDashboardFigures';

/** How many quotations a salesperson's tile counts that its list cannot show, since their customers are now a colleague's. */
export function useReassignedQuotationCount({ status, thisMonth, staffId }: NonNullable<ScreenParams['Quotations']>): number {
  const today = useToday();
  const isOwnList = useLocalRecords(({ me }) => !isOwner(me) && me.id === staffId);
  const tile = isOwnList && thisMonth && isMonthStatus(status) ? status : undefined;
  const { data } = useDashboardAnswer(undefined, !!tile);
  return tile ? (reassignedFiguresIn(data, today)?.[tile] ?? 0) : 0;
}
