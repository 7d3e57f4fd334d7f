import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { newestFirst } from '../../domain/listFilters';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCustomerHistory } from '../../hooks/followUps/useCustomerHistory';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { QuotationRow } from '../quotations/QuotationRow';

/** A customer's quotations, or those of one of their projects. */
export function CustomerQuotations({ customerId, projectId }: { customerId: string; projectId?: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { open } = useAppNavigation();
  // A device keeps only open quotations; the history brings the rest.
  const { isPartial } = useCustomerHistory(customerId);
  const hasAny = useLocalRecords(localRecords => localRecords.customers.get(customerId)?.hasQuotations);
  const all = useLocalRecords(localRecords => localRecords.quotations);
  const quotations = useMemo(
    () => all.all.filter(each => each.customerId === customerId && (!projectId || each.projectId === projectId)).sort(newestFirst),
    [all, customerId, projectId]
  );
  const note = isPartial && hasAny ? t('quotations.partial') : !quotations.length && t('quotations.none');
  return (
    <Section
      title={t('quotations.title')}
      action={
        <ActionButton
          small
          variant="tonal"
          icon="add"
          label={t('quotations.add')}
          onPress={() => open('QuotationEditor', { customerId, projectId })}
        />
      }
    >
      {quotations.map(quotation => (
        <QuotationRow key={quotation.id} quotation={quotation} />
      ))}
      {note && (
        <AppText variant="detail" color="muted">
          {note}
        </AppText>
      )}
    </Section>
  );
}
