import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DetailRow } from '../../../components/DetailRow';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import type { DocumentParty, QuotationDocument } from '../../../utils/quotationDocument';
import { ServerImage } from '../../products/ServerImage';
import { SumRows } from '../SumRows';

export function Party({ caption, party }: { caption?: string; party: Partial<DocumentParty> }): ReactElement {
  return (
    <Column gap="none">
      {!!caption && (
        <AppText variant="caption" color="primary">
          {caption}
        </AppText>
      )}
      {!!party.name && <AppText variant="strong">{party.name}</AppText>}
      {!!party.details?.length && (
        <AppText variant="detail" color="muted">
          {party.details.join('\n')}
        </AppText>
      )}
    </Column>
  );
}

export function DocumentHead({ document }: { document: QuotationDocument }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Panel>
      <Row top gap="ms">
        {!!document.logoUrl && <ServerImage url={document.logoUrl} size={56} />}
        <Column fill>
          <Party party={document.business} />
        </Column>
      </Row>
      <Column gap="none">
        {document.facts.map(fact => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </Column>
      <Party caption={t('document.customer')} party={document.customer} />
      {document.project && <Party caption={t('document.project')} party={document.project} />}
    </Panel>
  );
}

export function DocumentFoot({ document }: { document: QuotationDocument }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Panel>
      <SumRows sums={document.sums} total={document.total} />
      {!!document.terms && <Party caption={t('document.terms')} party={{ details: [document.terms] }} />}
    </Panel>
  );
}
