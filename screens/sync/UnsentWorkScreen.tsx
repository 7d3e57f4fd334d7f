import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useUnsentWrites, type QueuedWrite, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { SPACE } from '../../utils/designTokens';
import { failureMessage } from '../../utils/failures';
import { FixSheet } from './FixSheet';
import { RefusedWriteCard } from './RefusedWriteCard';
import { useReportInView } from './screenInView';
import { WaitingWriteRow } from './WaitingWriteRow';

type Item = { id: string } & (
  { type: 'heading' } | { type: 'refused'; refusedWrite: RefusedWrite } | { type: 'waiting'; entry: QueuedWrite }
);

const typeOf = (item: Item): string => item.type;
const underHeading = (heading: string, items: Item[]): Item[] => (items.length ? [{ id: heading, type: 'heading' }, ...items] : []);

export function UnsentWorkScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { needsAttention, sendable } = useUnsentWrites();
  const { online, error, syncing, syncNow } = useSyncState();
  const [fixing, setFixing] = useState<RefusedWrite | null>(null);
  useReportInView('UnsentWork');

  const items = useMemo(() => {
    const refused = needsAttention.map((each): Item => ({ id: each.refused.key, type: 'refused', refusedWrite: each }));
    const waiting = sendable.map((entry): Item => ({ id: entry.key, type: 'waiting', entry }));
    return [...underHeading(t('needsAttention'), refused), ...underHeading(t('waiting'), waiting)];
  }, [needsAttention, sendable, t]);

  const renderRow = useCallback((item: Item) => {
    if (item.type === 'waiting') return <WaitingWriteRow entry={item.entry} />;
    // Keyed, so that a recycled card does not carry another's failure along.
    if (item.type === 'refused') return <RefusedWriteCard key={item.id} item={item.refusedWrite} onFix={setFixing} />;
    return (
      <AppText variant="strong" heading={2}>
        {item.id}
      </AppText>
    );
  }, []);

  const trouble = online ? error && failureMessage(error) : t('offline');
  const header = trouble ? (
    <View style={styles.header}>
      <Banner tone={online ? 'warning' : 'muted'} icon={online ? undefined : 'cloud-off'} message={trouble} />
    </View>
  ) : undefined;
  return (
    <Page
      fixed
      title={t('title')}
      footer={<ActionButton variant="tonal" icon="sync" label={t('syncNow')} busy={syncing} onPress={() => void syncNow()} />}
    >
      <RecordList
        items={items}
        renderRow={renderRow}
        getItemType={typeOf}
        header={header}
        empty={<EmptyState icon="cloud-done" title={t('empty.title')} message={t('empty.message')} />}
      />
      {fixing && <FixSheet item={fixing} onClose={() => setFixing(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
