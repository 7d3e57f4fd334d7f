import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Row } from '../../components/Stack';
import { newestFirst } from '../../domain/listFilters';
import { isEditable } from '../../domain/quotationStatus';
import type { Project } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { quotationReference } from '../../utils/quotationLabels';
import type { CalculatedLine } from '../../utils/screenParams/recordParams';
import type { CalculationForm } from './calculation';

interface AddToQuotationProps extends Pick<CalculatedLine, 'productId' | 'areaLabel'> {
  form: CalculationForm;
  project: Project | undefined;
}

/** Offers the project's newest draft, so that its rooms end up in one quotation. */
export function AddToQuotation({ form, project, productId, areaLabel }: AddToQuotationProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { open } = useAppNavigation();
  const quotations = useLocalRecords(localRecords => localRecords.quotations);
  const draft = useMemo(
    () => project && quotations.all.filter(({ projectId, status }) => projectId === project.id && isEditable(status)).sort(newestFirst)[0],
    [quotations, project]
  );
  const toDraft = useFormSubmit(form, async ({ line }) =>
    open('QuotationEditor', { id: draft?.id, calculated: { ...line, areaLabel, productId } })
  );
  const toNew = useFormSubmit(form, async ({ line }) =>
    open('QuotationEditor', { customerId: project?.customerId, projectId: project?.id, calculated: { ...line, areaLabel, productId } })
  );
  if (!draft) return <ActionButton label={t('addToQuotation')} onPress={toNew.submit} />;
  return (
    <Row wrap>
      <ActionButton grow small variant="tonal" label={t('newQuotation')} onPress={toNew.submit} />
      <ActionButton
        grow
        small
        label={draft.number ? t('addTo', { reference: quotationReference(draft) }) : t('addToDraft')}
        onPress={toDraft.submit}
      />
    </Row>
  );
}
