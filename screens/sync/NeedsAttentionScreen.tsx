import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { RecordList } from '../../components/RecordList';
import { Column, Row } from '../../components/Stack';
import { UnsentPill } from '../../components/StatusPill';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useUnsentWrites, type QueuedWrite, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';
import { failureMessage } from '../../utils/failures';
import { writeTitle } from './describeWrite';
import { FixSheet } from './FixSheet';
import { RefusedWriteCard } from './RefusedWriteCard';

type Item = { id: string } & ({ type: 'heading' } | { type: 'stuck'; stuck: RefusedWrite } | { type: 'waiting'; entry: QueuedWrite });

const typeOf = (item: Item): string => item.type;
const underHeading = (heading: string, items: Item[]): Item[] => (items.length ? [{ id: heading, type: 'heading' }, ...items] : []);

function WaitingRow({ entry: { subject, write, savedAt } }: { entry: QueuedWrite }): ReactElement {
  return (
    <Panel>
      <Row>
        <Column fill gap="none">
          <AppText variant="strong" numberOfLines={1}>
            {subject}
          </AppText>
          <AppText variant="detail" color="muted">
            {joinWithDots(writeTitle(write), showDayAndTime(savedAt))}
          </AppText>
        </Column>
        <UnsentPill />
      </Row>
    </Panel>
  );
}

export function NeedsAttentionScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { stuck, moving } = useUnsentWrites();
  const { online, error, syncing, syncNow } = useSyncState();
  const [fixing, setFixing] = useState<RefusedWrite | null>(null);

  const items = useMemo(() => {
    const refused = stuck.map((each): Item => ({ id: each.refused.key, type: 'stuck', stuck: each }));
    const waiting = moving.map((entry): Item => ({ id: entry.key, type: 'waiting', entry }));
    return [...underHeading(t('needsAttention'), refused), ...underHeading(t('waiting'), waiting)];
  }, [stuck, moving, t]);

  const renderRow = useCallback((item: Item) => {
    if (item.type === 'waiting') return <WaitingRow entry={item.entry} />;
    // Keyed, so that a recycled card does not carry another's failure along.
    if (item.type === 'stuck') return <RefusedWriteCard key={item.id} stuck={item.stuck} onFix={setFixing} />;
    return (
      <AppText variant="strong" heading={2}>
        {item.id}
      </AppText>
    );
  }, []);

  const trouble = online ? error && failureMessage(error) : t('offline');
  return (
    <Page
      fixed
      title={t('title')}
      top={trouble && <Notice tone={online ? 'warning' : 'muted'} icon={online ? undefined : 'cloud-off'} message={trouble} />}
      footer={<ActionButton variant="tonal" icon="sync" label={t('syncNow')} busy={syncing} onPress={() => void syncNow()} />}
    >
      <RecordList
        items={items}
        renderRow={renderRow}
        getItemType={typeOf}
        empty={<EmptyState icon="cloud-done" title={t('empty.title')} message={t('empty.message')} />}
      />
      {fixing && <FixSheet stuck={fixing} onClose={() => setFixing(null)} />}
    </Page>
  );
}
