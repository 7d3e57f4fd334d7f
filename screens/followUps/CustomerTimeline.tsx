import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Panel, Section } from '../../components/Panel';
import { Spinner } from '../../components/RemoteStatus';
import { Column } from '../../components/Stack';
import type { Activity } from '../../domain/activity';
import { isUndoable } from '../../domain/followUps/transitions';
import { useCustomerHistory } from '../../hooks/followUps/useCustomerHistory';
import { useFollowUpSaves } from '../../hooks/followUps/useFollowUpSaves';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { TimelineEntry } from './TimelineEntry';

const ENTRIES_AT_ONCE = 12;

const isCompletion = ({ detail }: Activity): boolean => detail.event === 'completed' || detail.event === 'logged';

export function CustomerTimeline({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const { entries, isFetching, isPartial } = useCustomerHistory(customerId);
  const { undoCompletion } = useFollowUpSaves();
  const [shown, setShown] = useState(ENTRIES_AT_ONCE);
  const followUps = useLocalRecords(localRecords => localRecords.followUps);
  const theirs = useMemo(() => followUps.all.filter(followUp => followUp.customerId === customerId), [followUps, customerId]);

  // Only a follow-up's newest completion can be undone.
  const offersUndo = (entry: Activity): boolean => {
    const followUp = followUps.get(entry.entityId);
    const successors = theirs.filter(({ previousId }) => previousId === entry.entityId);
    return (
      !!followUp &&
      isUndoable(followUp, successors) &&
      entry === entries.find(other => other.entityId === followUp.id && isCompletion(other))
    );
  };

  return (
    <Section title={t('timeline.title')} action={isFetching && <Spinner />}>
      {isPartial && <Notice tone="muted" icon="cloud-off" message={t('timeline.partial')} />}
      <Panel>
        {entries.length ? (
          <Column gap="md" role="list" aria-label={t('timeline.title')}>
            {entries.slice(0, shown).map(entry => (
              <TimelineEntry key={entry.id} entry={entry} onUndo={offersUndo(entry) ? () => undoCompletion(entry.entityId) : undefined} />
            ))}
          </Column>
        ) : (
          <AppText color="muted">{t('timeline.empty')}</AppText>
        )}
        {entries.length > shown && <ActionButton small variant="quiet" label={t('timeline.earlier')} onPress={() => setShown(shown * 3)} />}
      </Panel>
    </Section>
  );
}
