import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Stack';
import type { DocumentParty } from '../../../utils/quotationDocument';

export function PartyText({ caption, party }: { caption?: string; party: Partial<DocumentParty> }): ReactElement {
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
