import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useLiveFigures } from '../../hooks/useLiveFigures';
import { StaffFilter } from '../shared/StaffFilter';
import { FirstSteps } from './FirstSteps';
import { FollowUpTiles } from './FollowUpTiles';
import { MonthFigures } from './MonthFigures';
import { PipelineTiles } from './PipelineTiles';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const [staffId, setStaffId] = useState<string>();
  const { data, error, isFetching, refetch } = useLiveFigures(staffId);
  return (
    <Page
      title={t('tabs.Dashboard')}
      busy={isFetching && !!data}
      onRefresh={refetch}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
    >
      <FirstSteps />
      <FollowUpTiles staffId={staffId} />
      <PipelineTiles staffId={staffId} />
      <MonthFigures staffId={staffId} figures={data} />
      <RemoteStatus data={data} error={error} refetch={refetch} />
    </Page>
  );
}
