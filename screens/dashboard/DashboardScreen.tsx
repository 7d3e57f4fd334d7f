import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useDashboardFigures } from '../../hooks/dashboard/useDashboardFigures';
import { StaffFilter } from '../shared/StaffFilter';
import { AcceptedChart } from './AcceptedChart';
import { FirstSteps } from './FirstSteps';
import { FollowUpTiles } from './FollowUpTiles';
import { MonthTiles } from './MonthTiles';
import { PipelineTiles } from './PipelineTiles';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { open } = useAppNavigation();
  const [staffId, setStaffId] = useState<string>();
  const { data, error, isFetching, refetch } = useDashboardFigures(staffId);
  return (
    <Page
      title={t('common:tabs.Dashboard')}
      busy={isFetching && !!data}
      onRefresh={refetch}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
    >
      <FirstSteps />
      <FollowUpTiles staffId={staffId} />
      <PipelineTiles staffId={staffId} />
      <MonthTiles staffId={staffId} figures={data} />
      <RemoteStatus data={data} error={error} refetch={refetch} />
      {data && (
        <Section
          title={t('chart')}
          action={<ActionButton small variant="quiet" label={t('reports.title')} onPress={() => open('Reports')} />}
        >
          <Panel>
            <AcceptedChart months={data.acceptedByMonth} />
          </Panel>
        </Section>
      )}
    </Page>
  );
}
