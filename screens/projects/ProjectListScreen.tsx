import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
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

const VIEWS = ['active', 'all'] as const;

const renderRow = (project: Project): ReactElement => <ProjectRow withCustomer project={project} />;

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const [staffId, setStaffId] = useState(useScreenParams('Projects')?.staffId);
  const projects = useLocalRecords(localRecords => localRecords.projects);
  const customers = useLocalRecords(localRecords => localRecords.customers);
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const listed = useMemo(() => {
    const isOfStaff = ({ customerId }: Project): boolean => !staffId || customers.get(customerId)?.assignedUserId === staffId;
    return (view === 'active' ? activeProjectsOf({ projects, customers }, staffId) : projects.all.filter(isOfStaff)).sort(newestFirst);
  }, [projects, customers, view, staffId]);
  const options = VIEWS.map(value => ({ value, label: t(`show.${value}`) }));
  return (
    <Page
      fixed
      title={t('title')}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
      top={<ChipGroup hideLabel label={t('show.label')} options={options} value={view} onChange={setView} />}
    >
      <RecordList
        items={listed}
        listKey={`${view} ${staffId}`}
        renderRow={renderRow}
        header={listed.length ? <ListCount text={t('count', { count: listed.length })} /> : undefined}
        empty={<EmptyState icon="home-work" title={t(`empty.${view}`)} message={t('empty.message')} />}
      />
    </Page>
  );
}
