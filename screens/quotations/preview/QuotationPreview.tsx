import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Panel';
import { RecordList } from '../../../components/RecordList';
import { Column, Row } from '../../../components/Stack';
import { useIsPainted } from '../../../components/useIsPainted';
import { isEditable, shareObstacle, statusOn } from '../../../domain/quotationStatus';
import type { Quotation, QuotationLine } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { SPACE } from '../../../utils/designTokens';
import { documentSummary, moneyFormatOf, type DocumentSources } from '../../../utils/quotationDocument';
import { quotationReference } from '../../../utils/quotationLabels';
import { RefusedRecordCard } from '../../sync/RefusedRecordCard';
import { DocumentFoot } from './DocumentFoot';
import { DocumentHead } from './DocumentHead';
import { DocumentLineRow } from './DocumentLineRow';
import { QuotationControls } from './QuotationControls';
import { QuotationLinks } from './QuotationLinks';
import { useQuotationActions } from '../../../hooks/quotations/useQuotationActions';

const NO_LINES: QuotationLine[] = [];

export function QuotationPreview({ quotation, sources }: { quotation: Quotation; sources: DocumentSources }): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const navigation = useAppNavigation();
  const actions = useQuotationActions(quotation, sources);
  const { hideImages, hideNames } = actions.visibility;
  const document = useMemo(() => documentSummary(quotation, sources), [quotation, sources]);
  const money = moneyFormatOf(quotation, sources.business);
  const renderRow = useCallback(
    (line: QuotationLine) => <DocumentLineRow quotationLine={line} money={money} hideImages={hideImages} hideNames={hideNames} />,
    [money, hideImages, hideNames]
  );
  // The lines start below the fold, so they wait for the first frame, and then give way to taps.
  const isPainted = useDeferredValue(useIsPainted());
  const status = statusOn(quotation, sources.today);
  const isDraft = isEditable(status);
  const obstacle = shareObstacle(quotation, sources.today);

  const header = (
    <Column gap="md" style={styles.header}>
      <RefusedRecordCard recordId={quotation.id} />
      <QuotationControls quotation={quotation} status={status} total={document.total} actions={actions} />
      <QuotationLinks quotation={quotation} customer={sources.customer} project={sources.project} />
      <Section title={t('preview.customerView')}>
        <DocumentHead document={document} />
      </Section>
    </Column>
  );

  const footer = (
    <>
      <Banner tone="danger" message={actions.failure} />
      <Banner tone={isDraft ? 'warning' : 'muted'} message={obstacle && t(`preview.obstacle.${obstacle}`)} />
      <Row wrap>
        {isDraft && (
          <ActionButton
            grow
            variant="tonal"
            icon="edit"
            label={t('common:edit')}
            disabled={!!actions.waitingFor}
            onPress={() => navigation.open('QuotationEditor', { id: quotation.id })}
          />
        )}
        {!obstacle && (
          <ActionButton
            grow
            icon="share"
            label={t(isDraft ? 'preview.share' : 'preview.shareAgain')}
            busy={actions.waitingFor === 'share'}
            onPress={actions.share}
          />
        )}
      </Row>
    </>
  );

  return (
    <Page
      fixed
      title={quotationReference(quotation)}
      actions={isDraft && <IconButton icon="delete-outline" label={t('preview.deleteDraft')} onPress={actions.deleteDraft} />}
      footer={footer}
    >
      <RecordList
        items={isPainted ? quotation.lines : NO_LINES}
        renderRow={renderRow}
        header={header}
        footer={isPainted ? <DocumentFoot document={document} /> : undefined}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
