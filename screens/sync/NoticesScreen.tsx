import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSyncNotices, type SyncNotice } from '../../hooks/sync/useSyncNotices';
import { NoticeCard } from './NoticeCard';
import { useReportInView } from './screenInView';

const renderRow = (notice: SyncNotice): ReactElement => <NoticeCard notice={notice} />;

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { notices, dismiss } = useSyncNotices();
  const { back } = useAppNavigation();
  const newestFirst = useMemo(() => [...notices].reverse(), [notices]);
  useReportInView('Notices');
  const dismissAll = (): void => {
    dismiss(notices);
    back();
  };
  return (
    <Page
      fixed
      title={t('notices.title')}
      footer={notices.length > 1 && <ActionButton variant="tonal" label={t('notices.dismissAll')} onPress={dismissAll} />}
    >
      <RecordList
        items={newestFirst}
        listKey="notices"
        renderRow={renderRow}
        empty={<EmptyState icon="done-all" title={t('notices.empty.title')} message={t('notices.empty.message')} />}
      />
    </Page>
  );
}
