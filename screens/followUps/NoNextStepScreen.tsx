import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { byUrgency, type UnattendedInquiry } from '../../domain/followUps/noNextStep';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useNoNextStep } from '../../hooks/followUps/useFollowUpCounts';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { StaffFilter } from '../shared/StaffFilter';
import { NoNextStepRow } from './NoNextStepRow';

const renderRow = (inquiry: UnattendedInquiry): ReactElement => <NoNextStepRow {...inquiry} />;

export function NoNextStepScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const [staffId, setStaffId] = useState(useScreenParams('NoNextStep')?.staffId);
  const customers = useNoNextStep(staffId);
  const quotations = useLocalRecords(localRecords => localRecords.quotations);
  const today = useToday();
  const inquiries = useMemo(() => byUrgency(customers, quotations, today), [customers, quotations, today]);
  return (
    <Page fixed title={t('noNextStep.title')} actions={<StaffFilter value={staffId} onChange={setStaffId} />}>
      <RecordList
        items={inquiries}
        listKey={staffId ?? ''}
        renderRow={renderRow}
        empty={<EmptyState icon="task-alt" title={t('noNextStep.empty')} message={t('noNextStep.emptyHint')} />}
      />
    </Page>
  );
}
