import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/Panel';
import type { DocumentSummary } from '../../../utils/quotationDocument';
import { SumRows } from '../SumRows';
import { PartyText } from './PartyText';

export const DocumentFoot = memo(function DocumentFoot({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Panel>
      <SumRows sums={document.sums} total={document.total} />
      {!!document.terms && <PartyText caption={t('document.terms')} party={{ details: [document.terms] }} />}
    </Panel>
  );
});
