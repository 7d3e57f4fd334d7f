import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel, Section } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import type { FollowUpFigures, ReportAnswer } from '../../domain/answers';
import { CONTACT_RESULTS } from '../../domain/vocabulary';
import { Rate, ReportLine, ShareBar } from './ReportParts';

const STATES = [
  { state: 'doneOnTime', tone: 'success' },
  { state: 'doneLate', tone: 'warning' },
  { state: 'open', tone: 'primary' },
  { state: 'cancelled', tone: 'muted' },
] as const;

function CompletionCard({ name, figures }: { name: string; figures: FollowUpFigures }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const done = figures.doneOnTime + figures.doneLate;
  const outcomes = [
    ...CONTACT_RESULTS.map(result => ({ label: t(`common:result.${result}`), value: figures.results[result] })),
    { label: t('reports.noOutcome'), value: CONTACT_RESULTS.reduce((left, result) => left - figures.results[result], done) },
  ].filter(({ value }) => value > 0);
  return (
    <Column role="group" aria-label={t('reports.followUpsOf', { name })}>
      <Panel>
        <Rate
          title={name}
          basis={t('reports.completed', { done, of: figures.due - figures.cancelled })}
          percent={figures.completionPercent}
        />
        <ShareBar whole={figures.due} parts={STATES.map(({ state, tone }) => ({ size: figures[state], tone }))} />
        <Row top gap="lg">
          <Column fill gap="xs">
            <AppText variant="label" color="muted">
              {t('reports.due', { count: figures.due })}
            </AppText>
            {STATES.map(({ state, tone }) => (
              <ReportLine key={state} tone={tone} label={t(`reports.${state}`)} value={figures[state]} />
            ))}
          </Column>
          <Column fill gap="xs">
            <AppText variant="label" color="muted">
              {t(done ? 'reports.outcomes' : 'reports.noOutcomes')}
            </AppText>
            {outcomes.map(outcome => (
              <ReportLine key={outcome.label} {...outcome} />
            ))}
          </Column>
        </Row>
      </Panel>
    </Column>
  );
}

export const FollowUpReport = memo(function FollowUpReport({ report }: { report: ReportAnswer }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const people = report.followUpsByStaff.filter(({ due }) => due > 0);
  return (
    <Section title={t('reports.followUps')}>
      {people.length > 1 && <CompletionCard name={t('common:staff.all')} figures={report.followUps} />}
      {people.map(person => (
        <CompletionCard key={person.userId} name={person.name} figures={person} />
      ))}
      <AppText variant="detail" color="muted">
        {t(people.length ? 'reports.followUpsRule' : 'reports.noFollowUps')}
      </AppText>
    </Section>
  );
});
