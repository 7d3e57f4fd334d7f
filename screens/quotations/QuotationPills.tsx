import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import type { QuotationStatus } from '../../domain/vocabulary';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import type { Tone } from '../../utils/designTokens';

const TONES: Record<QuotationStatus, Tone> = {
  draft: 'muted',
  sent: 'primary',
  accepted: 'success',
  rejected: 'danger',
  expired: 'warning',
  superseded: 'muted',
};

export function QuotationPills({ id, status }: { id: string; status: QuotationStatus }): ReactElement {
  const { t } = useTranslation();
  const isUnsent = useLocalRecords(localRecords => localRecords.unsentIds.has(id));
  return (
    <>
      <StatusPill label={t(`quotationStatus.${status}`)} tone={TONES[status]} />
      {isUnsent && <UnsentPill />}
    </>
  );
}
