import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuRow } from '../../../components/MenuRow';
import { Panel } from '../../../components/Panel';
import { Column } from '../../../components/Stack';
import type { Customer, Project, Quotation } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { SPACE } from '../../../utils/designTokens';
import { joinWithDots } from '../../../utils/displayFormats';
import { ContactButtons } from '../../followUps/ContactButtons';
import { NewerVersionLink } from './NewerVersionLink';

interface QuotationLinksProps {
  quotation: Quotation;
  customer: Customer;
  project: Project | null;
}

export const QuotationLinks = memo(function QuotationLinks({ quotation, customer, project }: QuotationLinksProps): ReactElement {
  const { t } = useTranslation(['customers', 'projects']);
  const { open } = useAppNavigation();
  const isSuperseded = quotation.status === 'superseded';
  return (
    <Panel flush>
      {isSuperseded && <NewerVersionLink quotation={quotation} />}
      <MenuRow
        icon="person-outline"
        title={customer.name}
        subtitle={joinWithDots(t('one'), customer.archived && t('archive.pill'))}
        onPress={() => open('CustomerDetail', { id: customer.id })}
      />
      {!isSuperseded && (
        <Column style={styles.contact}>
          <ContactButtons customerId={customer.id} quotationId={quotation.id} />
        </Column>
      )}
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

const styles = StyleSheet.create({ contact: { paddingHorizontal: SPACE.ms, paddingBottom: SPACE.ms } });
