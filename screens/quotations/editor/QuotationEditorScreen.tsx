import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { isEditable } from '../../../domain/quotationStatus';
import { useScreenParams } from '../../../hooks/app/useAppNavigation';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import { MissingQuotation } from '../MissingQuotation';
import { DraftEditor } from './DraftEditor';

export function QuotationEditorScreen(): ReactElement {
  const { t } = useTranslation('quotations');
  const { id, ...start } = useScreenParams('QuotationEditor') ?? {};
  const readLocalRecords = useLocalRecordsReader();
  // Read once, so that a sync never replaces what is being typed.
  const [saved] = useState(() => (id ? readLocalRecords().quotations.get(id) : undefined));
  if (id && !saved) return <MissingQuotation />;
  if (!saved || isEditable(saved.status)) return <DraftEditor saved={saved} {...start} />;
  return (
    <Page title={t('editor.editTitle')}>
      <EmptyState icon="lock-outline" title={t('editor.locked')} />
    </Page>
  );
}
