import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { linksOf } from '../../../domain/followUps/inquiryWork';
import type { ClosingAction } from '../../../domain/followUps/closingActions';
import { useAssigneeText, useLinksText } from '../../../hooks/followUps/useFollowUpLabels';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { joinWithDots, showDay } from '../../../utils/displayFormats';
import { quotationReference } from '../../../utils/quotationLabels';
import { ChoiceRow } from './ChoiceRow';

export function ClosingActionRow({ item, onPress }: { item: ClosingAction; onPress: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const showMoney = useAmountFormat();
  const about = useLinksText(linksOf('projectId' in item.record ? item.record : {}));
  const assignee = useAssigneeText(item.action === 'cancel' ? item.record.assignedUserId : undefined);
  const words = (): { label: string; hint?: string } => {
    const { action, record } = item;
    if (action === 'reject')
      return {
        label: t('closeInquiry.reject', { quotation: quotationReference(record) }),
        hint: joinWithDots(showMoney(record.total), about),
      };
    if (action === 'cancel')
      return {
        label: t(`closeInquiry.cancel.${record.channel}`, { day: showDay(record.dueAt) }),
        hint: joinWithDots(record.purpose, about, assignee),
      };
    return { label: t(`closeInquiry.${action}`, { project: record.name }) };
  };
  return <ChoiceRow role="checkbox" {...words()} chosen={item.ticked} onPress={onPress} />;
}
