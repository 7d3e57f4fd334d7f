import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { RemoteStatus } from '../../components/RemoteStatus';
import { isOwner } from '../../domain/access';
import { chartMonths } from '../../domain/figuresOfMonth';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useMonthFigures } from '../../hooks/dashboard/useDashboardCounts';
import { useDashboardFigures } from '../../hooks/dashboard/useDashboardFigures';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { NextFollowUp } from '../followUps/NextFollowUp';
import { StaffFilter } from '../shared/StaffFilter';
import { AcceptedChart } from './AcceptedChart';
import { FirstSteps } from './FirstSteps';
import { FollowUpTiles } from './FollowUpTiles';
import { MonthTiles } from './MonthTiles';
import { PipelineTiles } from './PipelineTiles';
import { StaffProgressTable } from './StaffProgressTable';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { open } = useAppNavigation();
  const today = useToday();
  const me = useLocalRecords(localRecords => localRecords.me);
  const [chosenId, setChosenId] = useState<string>();
  // An owner may become a salesperson with someone still chosen.
  const staffId = isOwner(me) ? chosenId : undefined;
  // A salesperson also sees quotations that others made for their customers, but is counted only for their own.
  const quoterId = isOwner(me) ? staffId : me.id;
  const { data, error, isFetching, refetch } = useDashboardFigures(staffId);
  const month = useMonthFigures(quoterId, data);
  const months = useMemo(() => data && chartMonths(data, today, month.acceptedValue), [data, today, month.acceptedValue]);
  return (
    <Page
      title={t('common:tabs.Dashboard')}
      busy={isFetching && !!data}
      onRefresh={refetch}
      actions={<StaffFilter value={staffId} onChange={setChosenId} />}
    >
      <FirstSteps />
      <FollowUpTiles staffId={staffId} />
      {isOwner(me) ? <StaffProgressTable staffId={staffId} /> : <NextFollowUp />}
      <PipelineTiles staffId={staffId} />
      <MonthTiles staffId={quoterId} figures={month} />
      <Section
        title={t('chart')}
        action={<ActionButton small variant="quiet" label={t('reports.title')} onPress={() => open('Reports', { staffId })} />}
      >
        <RemoteStatus data={data} error={error} refetch={refetch} />
        {months && (
          <Panel>
            <AcceptedChart months={months} />
          </Panel>
        )}
      </Section>
    </Page>
  );
}
