import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { activeProjectsOf, newestFirst } from '../../domain/listFilters';
import type { Project } from '../../domain/records';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { ListCount } from '../shared/ListCount';
import { StaffFilter } from '../shared/StaffFilter';
import { ProjectRow } from './ProjectRow';

const renderRow = (project: Project): ReactElement => <ProjectRow withCustomer project={project} />;

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const [staffId, setStaffId] = useState(useScreenParams('Projects')?.staffId);
  const projects = useLocalRecords(localRecords => localRecords.projects);
  const customers = useLocalRecords(localRecords => localRecords.customers);
  const active = useMemo(() => activeProjectsOf({ projects, customers }, staffId).sort(newestFirst), [projects, customers, staffId]);
  return (
    <Page fixed title={t('active')} actions={<StaffFilter value={staffId} onChange={setStaffId} />}>
      <RecordList
        items={active}
        listKey={staffId ?? ''}
        renderRow={renderRow}
        header={active.length ? <ListCount text={t('count', { count: active.length })} /> : undefined}
        empty={<EmptyState icon="home-work" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Page>
  );
}
