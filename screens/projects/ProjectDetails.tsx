import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import type { Product, Project, ProjectArea } from '../../domain/records';
import { totalSqm } from '../../domain/tiles';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { showArea } from '../../utils/measurement';
import { CustomerQuotations } from '../customers/CustomerQuotations';
import { CustomerRow } from '../customers/CustomerRow';
import { ProductRow } from '../products/ProductRow';
import { AreaRow } from './AreaRow';
import { ProjectPills } from './ProjectPills';
import { ProjectRemoval } from './ProjectRemoval';

export function ProjectDetails({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('projects');
  const { open } = useAppNavigation();
  const { schedule } = useFollowUpSheets();
  const { id: projectId, customerId, areas } = project;
  const customer = useLocalRecords(localRecords => localRecords.customers.get(customerId));
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  const catalogue = useLocalRecords(localRecords => localRecords.products);
  const products = project.productIds.flatMap(id => catalogue.get(id) ?? []);
  const openProduct = useCallback(({ id }: Product) => open('ProductForm', { id }), [open]);
  const calculate = useCallback(
    ({ areaSqm, label }: ProjectArea) => open('Calculator', { areaSqm, areaLabel: label, projectId }),
    [open, projectId]
  );
  return (
    <Page
      title={t('one')}
      actions={<IconButton icon="edit" label={t('edit')} onPress={() => open('ProjectForm', { id: projectId, customerId })} />}
      footer={<ActionButton icon="event" label={t('schedule')} onPress={() => schedule({ customerId, projectId })} />}
    >
      <Panel>
        <AppText variant="title" heading={2}>
          {project.name}
        </AppText>
        <Row wrap gap="xs">
          <ProjectPills project={project} />
        </Row>
        <DetailRow label={fieldNames.siteAddress} value={project.siteAddress} />
        <DetailRow label={t('totalArea')} value={areas.length ? showArea(totalSqm(areas), unit) : null} />
      </Panel>
      {customer && <CustomerRow customer={customer} />}
      <Section title={fieldNames.areas}>
        {areas.map(area => (
          <AreaRow key={area.id} area={area} icon="calculate" onPress={calculate} />
        ))}
        <AppText variant="detail" color="muted">
          {t(areas.length ? 'areas.hint' : 'areas.none')}
        </AppText>
      </Section>
      <Section title={t('products.title')}>
        {products.map(product => (
          <ProductRow key={product.id} product={product} onPress={openProduct} />
        ))}
        {!products.length && (
          <AppText variant="detail" color="muted">
            {t('products.none')}
          </AppText>
        )}
      </Section>
      <CustomerQuotations customerId={customerId} projectId={projectId} />
      <ProjectRemoval project={project} />
    </Page>
  );
}
