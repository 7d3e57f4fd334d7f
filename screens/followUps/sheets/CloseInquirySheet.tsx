import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Column, Row } from '../../../components/Stack';
import { orderableQuotations, unquotedProjects } from '../../../domain/followUps/closingActions';
import { useToday } from '../../../hooks/app/useClock';
import { useCloseInquiryForm } from '../../../hooks/followUps/useCloseInquiryForm';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import type { CloseInquiryQuestion } from '../../../stores/followUpSheets';
import { joinWithDots } from '../../../utils/displayFormats';
import { validityText } from '../../../utils/followUpText';
import { quotationReference } from '../../../utils/quotationLabels';
import { ChoiceRow } from './ChoiceRow';
import { ClosingActionRow } from './ClosingActionRow';

/** Lists all that follows from Ordered or Not interested, and saves it as one. */
export function CloseInquirySheet({ onClose: close, ...question }: CloseInquiryQuestion & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { customer, result, links, lostReason } = question;
  const onClose = (): void => {
    close();
    question.onClosed?.();
  };
  const { work, accepted, renews, items, accept, toggle, submit, failure } = useCloseInquiryForm(question, onClose);
  const [today, showMoney, projects] = [useToday(), useAmountFormat(), useLocalRecords(localRecords => localRecords.projects)];
  const quotations = result === 'ordered' ? orderableQuotations(work, links) : [];
  const won = projects.get(accepted?.projectId ?? '');
  const consequences = [
    accepted && renews && t('closeInquiry.renews', { quotation: quotationReference(accepted), version: accepted.version + 1 }),
    won && won.status !== 'won' && t('closeInquiry.becomesWon', { project: won.name }),
    work.quotations.length > 0 && t('closeInquiry.final'),
  ].filter(Boolean);
  const acceptLabel = t(renews ? 'closeInquiry.renew' : 'closeInquiry.accept');
  return (
    <BottomSheet
      title={t(`closeInquiry.title.${result}`, { name: customer.name })}
      subtitle={lostReason ? t(`lostReason.${lostReason}`) : undefined}
      onClose={onClose}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          <Row wrap>
            <ActionButton grow variant="outlined" label={t('closeInquiry.notNow')} onPress={onClose} />
            <ActionButton
              grow
              label={accepted ? acceptLabel : t('closeInquiry.confirm')}
              disabled={!accepted && !items.some(({ ticked }) => ticked)}
              onPress={submit}
            />
          </Row>
        </>
      }
    >
      {quotations.length > 0 && (
        <Column gap="none" role="radiogroup" aria-label={t('closeInquiry.which')}>
          <AppText variant="label">{t('closeInquiry.which')}</AppText>
          {quotations.map(quotation => (
            <ChoiceRow
              key={quotation.id}
              role="radio"
              label={joinWithDots(quotationReference(quotation), showMoney(quotation.total))}
              hint={joinWithDots(projects.get(quotation.projectId ?? '')?.name, validityText(quotation, today))}
              chosen={quotation === accepted}
              onPress={() => accept(quotation)}
            />
          ))}
          {unquotedProjects(work).length > 0 && (
            <ChoiceRow role="radio" label={t('closeInquiry.none')} chosen={!accepted} onPress={() => accept(undefined)} />
          )}
        </Column>
      )}
      {items.length > 0 && (
        <Column gap="none">
          {quotations.length > 0 && <AppText variant="label">{t('closeInquiry.rest')}</AppText>}
          {items.map(item => (
            <ClosingActionRow key={item.record.id} item={item} onPress={() => toggle(item)} />
          ))}
        </Column>
      )}
      {consequences.length > 0 && <Banner tone="muted" message={consequences.join(' ')} />}
    </BottomSheet>
  );
}
