import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { RemoteStatus } from '../../components/RemoteStatus';
import { Row } from '../../components/Stack';
import { asDay } from '../../domain/days';
import { useServerQuery } from '../../hooks/api/useServerQuery';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { StaffFilter } from '../shared/StaffFilter';
import { namedRange, RANGE_NAMES, type DayRange, type RangeName } from './reportRanges';
import { ReportSections } from './ReportSections';
import type { StoredReport } from './storedReport';

export function SalesReportsScreen(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'reports' });
  const today = useToday();
  const [staffId, setStaffId] = useState(useScreenParams('Reports')?.staffId);
  const [chosen, setChosen] = useState<RangeName | DayRange>('month');
  const range = typeof chosen === 'string' ? namedRange(chosen, today) : chosen;
  const inOrder = range.from <= range.to;
  const query = { ...range, userId: staffId, timeZone: phoneTimeZone() };
  const { data, error, isFetching, refetch } = useServerQuery<StoredReport>('/reports', query, { enabled: inOrder });
  return (
    <Page
      title={t('title')}
      busy={isFetching && !!data}
      onRefresh={refetch}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
    >
      <ChipGroup<typeof chosen>
        hideLabel
        scrolls
        label={t('range')}
        options={RANGE_NAMES.map(value => ({ value, label: t(`ranges.${value}`) }))}
        value={chosen}
        onChange={setChosen}
      />
      <Row top gap="ms">
        {(['from', 'to'] as const).map(end => (
          <DateTimeField
            key={end}
            mode="date"
            label={t(end)}
            value={parseISO(range[end])}
            onChange={day => setChosen({ ...range, [end]: asDay(day) })}
          />
        ))}
      </Row>
      {inOrder ? <RemoteStatus data={data} error={error} refetch={refetch} /> : <Banner tone="danger" message={t('backwards')} />}
      {inOrder && data && <ReportSections report={data} />}
    </Page>
  );
}
