import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { CompletionCard } from './CompletionCard';
import type { StoredReport } from './storedReport';

export function FollowUpReport({ report, cardLimit }: { report: StoredReport; cardLimit?: number }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const people = report.followUpsByStaff.filter(({ due }) => due > 0);
  const cards = people.length > 1 ? [{ ...report.followUps, userId: 'all', name: t('common:staff.all') }, ...people] : people;
  return (
    <Section title={t('reports.followUps.title')}>
      <AppText variant="detail" color="muted">
        {t(people.length ? 'reports.followUps.caption' : 'reports.followUps.empty')}
      </AppText>
      {cards.slice(0, cardLimit).map(card => (
        <CompletionCard key={card.userId} name={card.name} figures={card} />
      ))}
    </Section>
  );
}
