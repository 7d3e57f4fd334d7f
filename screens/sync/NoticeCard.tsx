import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useLocalRecords, useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSyncNotices, type SyncNotice } from '../../hooks/sync/useSyncNotices';
import { noticeText, offersSchedule } from './noticeText';

export const NoticeCard = memo(function NoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  const { t } = useTranslation('sync');
  const { dismiss } = useSyncNotices();
  const { open } = useAppNavigation();
  const sheets = useFollowUpSheets();
  const readLocalRecords = useLocalRecordsReader();
  const staff = useLocalRecords(all => all.staff);
  const customerId = useLocalRecords(({ customers }) => customers.get(notice.customerId ?? '')?.id);

  const schedule = (): void => {
    const { projectId, quotationId } = readLocalRecords().followUps.get(notice.recordId ?? '') ?? {};
    sheets.schedule({ customerId, projectId, quotationId });
  };
  const button = (label: string, variant: ActionButtonProps['variant'], act?: () => void): ReactElement => (
    <ActionButton
      small
      grow
      label={label}
      spokenLabel={notice.subject ? t('actionOn', { action: label, subject: notice.subject }) : label}
      variant={variant}
      onPress={() => {
        act?.();
        dismiss([notice]);
      }}
    />
  );

  return (
    <Panel>
      <AppText>{noticeText(notice, staff)}</AppText>
      {notice.about === 'ownerNote' && (
        <AppText variant="detail" color="muted" selectable>
          {notice.text}
        </AppText>
      )}
      <Row wrap>
        {!!customerId && offersSchedule(notice) && button(t('notices.schedule'), 'primary', schedule)}
        {!!customerId && button(t('notices.openCustomer'), 'tonal', () => open('CustomerDetail', { id: customerId }))}
        {button(t('notices.dismiss'), 'outlined')}
      </Row>
    </Panel>
  );
});
