import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import type { QueuedWrite, RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';
import { refusalReason, typedFacts, typedText, writeTitle } from './describeWrite';
import { existingCustomerId, useRefusalActions } from './useRefusalActions';

function TypedFacts({ entry }: { entry: QueuedWrite }): ReactElement {
  const localRecords = useLocalRecords(all => all);
  return (
    <Column gap="xs">
      {typedFacts(entry.write, localRecords).map(({ label, value }) => (
        <AppText key={label} variant="detail" selectable>
          <AppText variant="detail" color="muted">{`${label}: `}</AppText>
          {value}
        </AppText>
      ))}
    </Column>
  );
}

interface RefusedWriteCardProps {
  stuck: RefusedWrite;
  onFix: (stuck: RefusedWrite) => void;
}

export const RefusedWriteCard = memo(function RefusedWriteCard({ stuck, onFix }: RefusedWriteCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { refused, held } = stuck;
  const { subject, write, refusal } = refused;
  const waysOut = useRefusalActions();
  const { run, busy, failure } = useAsyncAction();
  const isDuplicate = refusal?.answer.code === 'duplicate_phone';
  const isOutOfReach = refusal?.status === 404 || refusal?.status === 403 || (isDuplicate && !refusal.answer.existingId);
  const maySendToOwner = useLocalRecords(({ me }) => !isOwner(me)) && isOutOfReach;
  const mayFix = (isDuplicate || refusal?.status === 400) && typedText(write).length > 0;

  const button = (label: string, variant: ActionButtonProps['variant'], act: (stuck: RefusedWrite) => unknown): ReactElement => (
    <ActionButton
      small
      grow
      label={label}
      spokenLabel={t('actionOn', { action: label, subject })}
      variant={variant}
      disabled={busy}
      onPress={() => void run(async () => act(stuck))}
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
      <Notice tone="warning" message={refusalReason(refused)} />
      <TypedFacts entry={refused} />
      {held.map(entry => (
        <Column key={entry.key} gap="xs">
          <AppText variant="label">{joinWithDots(t('heldBack'), writeTitle(entry.write))}</AppText>
          <TypedFacts entry={entry} />
        </Column>
      ))}
      <Notice tone="danger" message={failure} />
      {!!existingCustomerId(stuck) && button(t('actions.openExisting'), 'primary', waysOut.openExisting)}
      {maySendToOwner && button(t('actions.sendToOwner'), 'primary', waysOut.sendToOwner)}
      <Row wrap>
        {mayFix && button(t('actions.fix'), 'tonal', onFix)}
        {button(t('actions.retry'), 'tonal', waysOut.retry)}
        {button(t('common:discard'), 'danger', waysOut.discard)}
      </Row>
    </Panel>
  );
});
