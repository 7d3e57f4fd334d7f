import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { RemoteStatus } from '../../components/RemoteStatus';
import { Column } from '../../components/Stack';
import type { Activity } from '../../domain/activity';
import { useActivityLog } from '../../hooks/team/useActivityLog';
import { StaffFilter } from '../shared/StaffFilter';
import { ActivityRow } from './ActivityRow';

const renderRow = (activity: Activity): ReactElement => <ActivityRow activity={activity} />;

export function ActivityLogScreen(): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'log' });
  const [staffId, setStaffId] = useState<string>();
  const { log, error, isFetching, refresh, older } = useActivityLog(staffId);
  return (
    <Page
      fixed
      title={t('title')}
      busy={isFetching && !!log}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
      top={(!log || !!error) && <RemoteStatus data={log} error={error} refetch={refresh} />}
    >
      {log && (
        <RecordList
          items={log.items}
          renderRow={renderRow}
          onRefresh={refresh}
          empty={<EmptyState icon="history" title={t('empty')} message={t('emptyMessage')} />}
          footer={
            <Column>
              <Banner tone="danger" message={older.failure} />
              {!!log.nextCursor && <ActionButton variant="tonal" label={t('older')} busy={older.busy} onPress={older.load} />}
            </Column>
          }
        />
      )}
    </Page>
  );
}
