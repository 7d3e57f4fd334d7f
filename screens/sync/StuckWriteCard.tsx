import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import { useAttempt } from '../../hooks/useAttempt';
import { useShowroom } from '../../hooks/useShowroom';
import type { QueuedWrite, StuckWrite } from '../../hooks/useUnsentWork';
import { dotted, showDayAndTime } from '../../utils/displayFormats';
import { refusalReason, typedFacts, typedText, writeTitle } from './describeWrite';
import { existingCustomerId, useWaysOut } from './useWaysOut';

function TypedFacts({ entry }: { entry: QueuedWrite }): ReactElement {
  const showroom = useShowroom(all => all);
  return (
    <Column gap="xs">
      {typedFacts(entry.write, showroom).map(({ label, value }) => (
        <AppText key={label} variant="detail" selectable>
          <AppText variant="detail" color="muted">{`${label}: `}</AppText>
          {value}
        </AppText>
      ))}
    </Column>
  );
}

interface StuckWriteCardProps {
  stuck: StuckWrite;
  onFix: (stuck: StuckWrite) => void;
}

export const StuckWriteCard = memo(function StuckWriteCard({ stuck, onFix }: StuckWriteCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { refused, held } = stuck;
  const { subject, write, refusal } = refused;
  const waysOut = useWaysOut();
  const { run, busy, failure } = useAttempt();
  const isDuplicate = refusal?.answer.code === 'duplicate_phone';
  const isOutOfReach = refusal?.status === 404 || refusal?.status === 403 || (isDuplicate && !refusal.answer.existingId);
  const maySendToOwner = useShowroom(({ me }) => !isOwner(me)) && isOutOfReach;
  const mayFix = (isDuplicate || refusal?.status === 400) && typedText(write).length > 0;

  const button = (label: string, variant: ActionButtonProps['variant'], act: (stuck: StuckWrite) => unknown): ReactElement => (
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
          {dotted(writeTitle(write), showDayAndTime(refused.savedAt))}
        </AppText>
      </Column>
      <Notice tone="warning" message={refusalReason(refused)} />
      <TypedFacts entry={refused} />
      {held.map(entry => (
        <Column key={entry.key} gap="xs">
          <AppText variant="label">{dotted(t('heldBack'), writeTitle(entry.write))}</AppText>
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
