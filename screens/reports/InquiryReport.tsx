import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { PROJECT_STATUSES } from '../../domain/vocabulary';
import { BarList } from './BarList';
import { HeadlineFigure } from './HeadlineFigure';
import type { StoredReport } from './storedReport';

export function InquiryReport({ report }: { report: StoredReport }): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'common']);
  const { newInquiries, projectsByStatus } = report;
  if (newInquiries === undefined || !projectsByStatus) return null;
  return (
    <>
      <Column role="group" aria-label={t('reports.inquiries.title')}>
        <Panel>
          <HeadlineFigure title={t('reports.inquiries.title')} basis={t('reports.inquiries.basis')} figure={newInquiries} />
        </Panel>
      </Column>
      <BarList
        subject="projects"
        bars={PROJECT_STATUSES.map(id => ({ id, label: t(`common:projectStatus.${id}`), size: projectsByStatus[id] }))}
      />
    </>
  );
}
