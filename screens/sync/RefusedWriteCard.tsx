import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { versionToRevise, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';
import { refusalReason, typedText, writeTitle } from './describeWrite';
import { TypedValues } from './TypedValues';
import { existingCustomerId, useRefusalActions } from './useRefusalActions';

interface RefusedWriteCardProps {
  item: RefusedWrite;
  onFix: (item: RefusedWrite) => void;
}

export const RefusedWriteCard = memo(function RefusedWriteCard({ item, onFix }: RefusedWriteCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { refused, held } = item;
  const { subject, write, refusal } = refused;
  const actions = useRefusalActions();
  const { run, busy, failure } = useAsyncAction();
  const isDuplicate = refusal?.answer.code === 'duplicate_phone';
  const isOutOfReach = refusal?.status === 404 || refusal?.status === 403 || (isDuplicate && !refusal.answer.existingId);
  const maySendToOwner = useLocalRecords(({ me }) => !isOwner(me)) && isOutOfReach;
  const isCustomerHere = useLocalRecords(({ customers }) => customers.has(refused.customer?.id ?? ''));
  const mayRevise = useLocalRecords(all => !!versionToRevise(item, all));
  // A quotation never goes back to an earlier status.
  const mayRetry = refusal?.answer.code !== 'wrong_status';
  const mayFix = (isDuplicate || refusal?.status === 400) && typedText(write).length > 0;

  const button = (label: string, variant: ActionButtonProps['variant'], act: (item: RefusedWrite) => unknown): ReactElement => (
    <ActionButton
      small
      grow
      label={label}
      spokenLabel={t('actionOn', { action: label, subject })}
      variant={variant}
      disabled={busy}
      onPress={() => void run(async () => act(item))}
    />
  );

  return (
    <Panel>
      <Column gap="none">
        <AppText variant="strong">{subject}</AppText>
        <AppText variant="detail" color="muted">
          {joinWithDots(writeTitle(write), showDayAndTime(refused.savedAt))}
        </AppText>
      </Column>
      <Banner tone="warning" message={refusalReason(refused, isCustomerHere)} />
      <TypedValues write={write} />
      {held.map(entry => (
        <Column key={entry.key} gap="xs">
          <AppText variant="label">{joinWithDots(t('heldBack'), writeTitle(entry.write))}</AppText>
          <TypedValues write={entry.write} />
        </Column>
      ))}
      <Banner tone="danger" message={failure} />
      {!!existingCustomerId(item) && button(t('actions.openExisting'), 'primary', actions.openExisting)}
      {maySendToOwner && button(t('actions.sendToOwner'), 'primary', actions.sendToOwner)}
      {mayRevise && button(t('actions.keepAsRevision'), 'primary', actions.keepAsRevision)}
      <Row wrap>
        {mayFix && button(t('actions.fix'), 'tonal', onFix)}
        {mayRetry && button(t('actions.retry'), 'tonal', actions.retry)}
        {button(t('common:discard'), 'danger', actions.discard)}
      </Row>
    </Panel>
  );
});
