import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { linkChoices, type InquiryWork, type Links } from '../../../domain/followUps/inquiryWork';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import { linksText } from '../../../utils/followUpText';

interface LinkChipsProps {
  work: InquiryWork;
  value: Links;
  onChange: (links: Links) => void;
}

/** Which quotation or project a follow-up is about. Nothing is drawn for a customer who has neither. */
export function LinkChips({ work, value, onChange }: LinkChipsProps): ReactElement | null {
  const { t } = useTranslation('followUps');
  const records = useLocalRecordsReader()();
  const [first] = useState(value);
  const choices = linkChoices(work, first);
  if (choices.length < 2) return null;
  return (
    <ChipGroup
      label={t('plan.about')}
      options={choices.map((links, index) => ({ value: index, label: linksText(records, links) || t('plan.noLinks') }))}
      value={choices.findIndex(({ projectId, quotationId }) => projectId === value.projectId && quotationId === value.quotationId)}
      onChange={index => onChange(choices[index] ?? value)}
    />
  );
}
