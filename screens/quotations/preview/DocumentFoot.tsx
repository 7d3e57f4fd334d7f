import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/Panel';
import type { QuotationDocument } from '../../../utils/quotationDocument';
import { SumRows } from '../SumRows';
import { PartyText } from './PartyText';

export function DocumentFoot({ document }: { document: QuotationDocument }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Panel>
      <SumRows sums={document.sums} total={document.total} />
      {!!document.terms && <PartyText caption={t('document.terms')} party={{ details: [document.terms] }} />}
    </Panel>
  );
}
