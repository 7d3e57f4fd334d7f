import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { Quotation } from '../../domain/records';
import { useNextFollowUp } from '../../hooks/followUps/useNextFollowUp';
import { showDay } from '../../utils/displayFormats';

export function NextStepPill({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const next = useNextFollowUp(quotation);
  if (!next) return <StatusPill tone="warning" label={t('list.noNextStep')} />;
  return <StatusPill tone="muted" label={`${t(`common:channel.${next.channel}`)} ${showDay(next.dueAt)}`} />;
}
