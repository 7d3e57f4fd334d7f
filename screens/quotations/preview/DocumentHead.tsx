import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/DetailRow';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import type { DocumentSummary } from '../../../utils/quotationDocument';
import { ServerImage } from '../../products/ServerImage';
import { PartyText } from './PartyText';

export const DocumentHead = memo(function DocumentHead({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Panel>
      <Row top gap="ms">
        {!!document.logoUrl && <ServerImage url={document.logoUrl} size={56} />}
        <Column fill>
          <PartyText party={document.business} />
        </Column>
      </Row>
      <Column gap="none">
        {document.facts.map(fact => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </Column>
      <PartyText caption={t('document.customer')} party={document.customer} />
      {document.project && <PartyText caption={t('document.project')} party={document.project} />}
    </Panel>
  );
});
