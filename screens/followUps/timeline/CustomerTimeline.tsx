import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Panel, Section } from '../../../components/Panel';
import { Spinner } from '../../../components/RemoteStatus';
import { Column } from '../../../components/Stack';
import { isOwner } from '../../../domain/access';
import { standingCompletion, timelineItems, type TimelineItem } from '../../../domain/followUps/timeline';
import { useCustomerHistory } from '../../../hooks/followUps/useCustomerHistory';
import { canUndo, useUndoCompletion } from '../../../hooks/followUps/useUndoCompletion';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { openSheet } from '../../../stores/followUpSheets';
import { TimelineEntry } from './TimelineEntry';

const ENTRIES_AT_ONCE = 12;

export function CustomerTimeline({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const { entries, isFetching, isPartial } = useCustomerHistory(customerId);
  const items = useMemo(() => timelineItems(entries), [entries]);
  const undo = useUndoCompletion();
  const [shown, setShown] = useState(ENTRIES_AT_ONCE);
  const me = useLocalRecords(localRecords => localRecords.me);
  const followUps = useLocalRecords(localRecords => localRecords.followUps);

  const actionsFor = (item: TimelineItem): { onUndo?: () => void; onCorrect?: () => void } => {
    const followUp = followUps.get(item.entry.entityId);
    const completion = followUp && standingCompletion(item, followUp);
    if (!completion) return {};
    const { completedAt, completedBy, outcome, undoInfo } = completion;
    const note = { followUpId: followUp.id, completedAt: undoInfo.requestedAt, note: outcome ?? '' };
    return {
      onUndo: canUndo(followUps, followUp) ? () => undo(followUp.id, completedAt) : undefined,
      onCorrect: outcome && (completedBy === me.id || isOwner(me)) ? () => openSheet({ kind: 'correctNote', ...note }) : undefined,
    };
  };

  return (
    <Section title={t('timeline.title')} action={isFetching && <Spinner />}>
      {isPartial && <Banner tone="muted" icon="cloud-off" message={t('timeline.partial')} />}
      <Panel>
        {items.length ? (
          <Column gap="md" role="list" aria-label={t('timeline.title')}>
            {items.slice(0, shown).map(item => (
              <TimelineEntry key={item.entry.id} {...item} {...actionsFor(item)} />
            ))}
          </Column>
        ) : (
          <AppText color="muted">{t('timeline.empty')}</AppText>
        )}
        {items.length > shown && <ActionButton small variant="quiet" label={t('timeline.earlier')} onPress={() => setShown(shown * 3)} />}
      </Panel>
    </Section>
  );
}
