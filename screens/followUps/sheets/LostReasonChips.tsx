import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { LOST_REASONS, type LostReason } from '../../../domain/vocabulary';

interface LostReasonChipsProps {
  value: LostReason | null;
  /** A tap on the chosen one gives null. */
  onChange: (reason: LostReason | null) => void;
}

export function LostReasonChips({ value, onChange }: LostReasonChipsProps): ReactElement {
  const { t } = useTranslation('followUps');
  const options = LOST_REASONS.map(reason => ({ value: reason, label: t(`lostReason.${reason}`) }));
  return (
    <ChipGroup
      label={t('lostReason.label')}
      options={options}
      value={value}
      onChange={reason => onChange(reason === value ? null : reason)}
    />
  );
}
