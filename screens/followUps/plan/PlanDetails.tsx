import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import type { InquiryWork, Links } from '../../../domain/followUps/inquiryWork';
import type { Customer } from '../../../domain/records';
import type { Channel } from '../../../domain/vocabulary';
import type { TextBinding } from '../../../hooks/followUps/useSheetForm';
import { AssigneeChips } from './AssigneeChips';
import { ChannelChips } from './ChannelChips';
import { LinkChips } from './LinkChips';

interface PlanDetailsProps {
  customer: Customer;
  work: InquiryWork;
  channel: Channel;
  purpose: TextBinding;
  links: Links;
  assignedUserId: string;
  onChannel: (channel: Channel) => void;
  onChange: (changed: { links: Links } | { assignedUserId: string }) => void;
}

/** What is seldom changed, and so folds away behind the line that spells out the plan. */
export function PlanDetails({
  customer,
  work,
  channel,
  purpose,
  links,
  assignedUserId,
  onChannel,
  onChange,
}: PlanDetailsProps): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Column gap="ms">
      <ChannelChips hideLabel={false} label={t('plan.channel')} value={channel} onChange={onChannel} />
      <TextField label={t('plan.purpose')} placeholder={t('plan.purposeExample')} {...purpose} />
      <LinkChips work={work} value={links} onChange={chosen => onChange({ links: chosen })} />
      <AssigneeChips customer={customer} value={assignedUserId} onChange={id => onChange({ assignedUserId: id })} />
    </Column>
  );
}
