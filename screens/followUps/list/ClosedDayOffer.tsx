import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Column, Row } from '../../../components/Stack';
import { asDay } from '../../../domain/days';
import { useFollowUpsOnClosedDays } from '../../../hooks/followUps/useFollowUpsOnClosedDays';
import { openSheet } from '../../../stores/followUpSheets';
import { showDay } from '../../../utils/displayFormats';

/** One day at a time, since each has its own next open day. */
export function ClosedDayOffer(): ReactElement | null {
  const { t } = useTranslation('followUps');
  const { followUps: all, leave } = useFollowUpsOnClosedDays();
  const [first] = all;
  if (!first) return null;
  const day = asDay(first.dueAt);
  const followUps = all.filter(({ dueAt }) => asDay(dueAt) === day);
  const count = followUps.length;
  return (
    <Column gap="xs">
      <Banner tone="warning" icon="event-busy" message={t('closedDay.message', { count, day: showDay(day) })} />
      <Row wrap>
        <ActionButton small grow variant="outlined" label={t('closedDay.keep')} onPress={() => leave(day)} />
        <ActionButton
          small
          grow
          variant="tonal"
          label={t('closedDay.move', { count })}
          onPress={() => openSheet({ kind: 'moveMany', followUps, proposedDay: day })}
        />
      </Row>
    </Column>
  );
}
