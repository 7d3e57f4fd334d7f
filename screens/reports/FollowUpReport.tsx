import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { LOST_REASONS } from '../../domain/vocabulary';
import { BarList } from './BarList';
import { CompletionCard } from './CompletionCard';
import type { StoredReport } from './storedReport';

export const FollowUpReport = memo(function FollowUpReport({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common', 'followUps']);
  const { followUps, followUpsByStaff, lostReasons } = report;
  const people = followUpsByStaff.filter(({ due }) => due > 0);
  return (
    <>
      <Section title={t('reports.followUps.title')}>
        <AppText variant="detail" color="muted">
          {t(people.length ? 'reports.followUps.caption' : 'reports.followUps.empty')}
        </AppText>
        {people.length > 1 && <CompletionCard name={t('common:staff.all')} figures={followUps} />}
        {people.map(person => (
          <CompletionCard key={person.userId} name={person.name} figures={person} />
        ))}
      </Section>
      {lostReasons && (
        <BarList
          subject="lost"
          bars={LOST_REASONS.map(id => ({ id, label: t(`followUps:lostReason.${id}`), size: lostReasons[id] }))
            .filter(({ size }) => size)
            .sort((a, b) => b.size - a.size)}
        />
      )}
    </>
  );
});
