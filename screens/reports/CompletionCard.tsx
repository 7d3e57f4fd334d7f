import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { CONTACT_RESULTS, LOST_REASONS } from '../../domain/vocabulary';
import { joinWithDots } from '../../utils/displayFormats';
import { HeadlineFigure, showPercent } from './HeadlineFigure';
import { ReportRow } from './ReportRow';
import { ShareBar } from './ShareBar';
import type { StoredFigures } from './storedReport';

// Only these fill the bar, so that its length is the percentage beside it.
const DONE_STATES = [
  { state: 'doneOnTime', tone: 'success' },
  { state: 'doneLate', tone: 'warning' },
] as const;

export function CompletionCard({ name, figures }: { name: string; figures: StoredFigures }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common', 'followUps']);
  const { due, cancelled, results, moved, lostReasons } = figures;
  const done = figures.doneOnTime + figures.doneLate;
  const outcomes = [
    ...CONTACT_RESULTS.map(result => ({ label: t(`common:result.${result}`), value: results[result] })),
    { label: t('reports.followUps.noOutcome'), value: CONTACT_RESULTS.reduce((left, result) => left - results[result], done) },
  ].filter(({ value }) => value > 0);
  const reasons = joinWithDots(
    ...LOST_REASONS.map(reason => !!lostReasons?.[reason] && `${t(`followUps:lostReason.${reason}`)} ${lostReasons[reason]}`)
  );
  return (
    <Column role="group" aria-label={t('reports.followUps.of', { name })}>
      <Panel>
        <HeadlineFigure
          title={name}
          basis={t('reports.followUps.completed', { done, of: due - cancelled })}
          figure={showPercent(figures.completionPercent)}
        />
        <ShareBar whole={due - cancelled} parts={DONE_STATES.map(({ state, tone }) => ({ size: figures[state], tone }))} />
        <Row top gap="lg">
          <Column fill gap="xs">
            <AppText variant="label" color="muted">
              {t('reports.followUps.due', { count: due })}
            </AppText>
            {DONE_STATES.map(({ state, tone }) => (
              <ReportRow key={state} tone={tone} label={t(`reports.followUps.${state}`)} value={figures[state]} />
            ))}
            <ReportRow label={t('reports.followUps.open')} value={figures.open} />
            <ReportRow label={t('reports.followUps.cancelled')} value={cancelled} />
            {moved !== undefined && <ReportRow label={t('reports.followUps.moved')} value={moved} />}
          </Column>
          <Column fill gap="xs">
            <AppText variant="label" color="muted">
              {t(done ? 'reports.followUps.outcomes' : 'reports.followUps.noOutcomes')}
            </AppText>
            {outcomes.map(outcome => (
              <ReportRow key={outcome.label} {...outcome} />
            ))}
          </Column>
        </Row>
        {!!reasons && (
          <AppText variant="detail" color="muted">
            {t('reports.followUps.lost', { reasons })}
          </AppText>
        )}
      </Panel>
    </Column>
  );
}
