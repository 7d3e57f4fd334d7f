import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { usePending } from '../../hooks/followUps/useFollowUpCounts';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { FollowUpRow } from './list/FollowUpRow';

/** What is planned with one customer, and the ways to plan more. */
export function CustomerFollowUps({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const { schedule, logContact } = useFollowUpSheets();
  const pending = usePending().filter(followUp => followUp.customerId === customerId);
  return (
    <Section title={t('title')}>
      {pending.map(followUp => (
        <FollowUpRow dated key={followUp.id} followUp={followUp} />
      ))}
      {!pending.length && <AppText color="muted">{t('timeline.nonePending')}</AppText>}
      <Row wrap>
        <ActionButton grow variant="tonal" icon="event" label={t('schedule')} onPress={() => schedule({ customerId })} />
        <ActionButton grow variant="outlined" icon="edit-note" label={t('logContact')} onPress={() => logContact(customerId)} />
      </Row>
    </Section>
  );
}
