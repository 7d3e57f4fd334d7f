import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOST_REASONS } from '../../domain/vocabulary';
import { BarList } from './BarList';
import type { StoredReport } from './storedReport';

export function LostSalesReport({ report: { lostReasons } }: { report: StoredReport }): ReactElement | null {
  const { t } = useTranslation('followUps');
  if (!lostReasons) return null;
  const bars = LOST_REASONS.map(id => ({ id, label: t(`lostReason.${id}`), size: lostReasons[id] }));
  return <BarList subject="lost" bars={bars.filter(({ size }) => size).sort((a, b) => b.size - a.size)} />;
}
