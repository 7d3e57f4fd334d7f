import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components/MenuRow';
import { Panel } from '../../../components/Panel';
import type { Customer, Project, Quotation } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { joinWithDots } from '../../../utils/displayFormats';
import { NewerVersionLink } from './NewerVersionLink';

interface QuotationLinksProps {
  quotation: Quotation;
  customer: Customer;
  project: Project | null;
}

export const QuotationLinks = memo(function QuotationLinks({ quotation, customer, project }: QuotationLinksProps): ReactElement {
  const { t } = useTranslation(['customers', 'projects']);
  const { open } = useAppNavigation();
  return (
    <Panel flush>
      {quotation.status === 'superseded' && <NewerVersionLink quotation={quotation} />}
      <MenuRow
        icon="person-outline"
        title={customer.name}
        subtitle={joinWithDots(t('one'), customer.archived && t('archive.pill'))}
        onPress={() => open('CustomerDetail', { id: customer.id })}
      />
      {project && (
        <MenuRow
          icon="home-work"
          title={project.name}
          subtitle={t('projects:one')}
          onPress={() => open('ProjectDetail', { id: project.id })}
        />
      )}
    </Panel>
  );
});
