import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { usePipelineCounts } from '../../hooks/dashboard/useDashboardCounts';
import { FigureTile } from './FigureTile';

export const PipelineTiles = memo(function PipelineTiles({ staffId }: { staffId?: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { open } = useAppNavigation();
  const { openInquiries, activeProjects } = usePipelineCounts(staffId);
  return (
    <Section title={t('pipeline')}>
      <Row>
        <FigureTile figure={openInquiries} label={t('openInquiries')} onPress={() => open('Customers', { openInquiry: true, staffId })} />
        <FigureTile figure={activeProjects} label={t('activeProjects')} onPress={() => open('Projects', { staffId })} />
      </Row>
    </Section>
  );
});
