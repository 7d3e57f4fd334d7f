import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { UnsentPill } from '../../../components/StatusPill';
import { SwipeActions, type SwipeSide } from '../../../components/SwipeActions';
import { Tappable } from '../../../components/Tappable';
import type { FollowUp } from '../../../domain/records';
import { useRedrawInNewZone, useToday } from '../../../hooks/app/useClock';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useAssigneeText } from '../../../hooks/followUps/useFollowUpLabels';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecordsAfterPaint } from '../../../hooks/records/useLocalRecords';
import { SPACE } from '../../../utils/designTokens';
import { joinWithDots, showDayAndTime } from '../../../utils/displayFormats';
import { channelName, quotationText, quoted } from '../../../utils/followUpText';
import { DueLabel } from './DueLabel';
import { LastContactLine } from './LastContactLine';
import { RowButtons } from './RowButtons';
import { RowCard } from './RowCard';

const PUT_OFF_FROM = 2;

interface FollowUpRowProps {
  followUp: FollowUp;
  /** Set while several rows are being selected. */
  selected?: boolean;
  onSelect?: (id: string) => void;
  /** On the customer's own page, the date takes the place of their name. */
  dated?: boolean;
  /** Where no tab or heading says which day it is on. */
  showsDay?: boolean;
}

export const FollowUpRow = memo(function FollowUpRow({ followUp, selected, onSelect, dated, showsDay }: FollowUpRowProps): ReactElement {
  const { t } = useTranslation('followUps');
  const { id, channel, dueAt, moveCount, ownerNote } = followUp;
  const { show, move, complete } = useFollowUpSheets();
  const today = useToday();
  useRedrawInNewZone();
  const showMoney = useAmountFormat();
  const customer = useLocalRecordsAfterPaint(({ customers }) => customers.get(followUp.customerId));
  const quotation = useLocalRecordsAfterPaint(({ quotations }) => quotations.get(followUp.quotationId ?? ''));
  const unsent = useLocalRecordsAfterPaint(({ unsentIds }) => unsentIds.has(id));
  const assignee = useAssigneeText(followUp.assignedUserId);
  const onSwipe = useCallback((side: SwipeSide) => (side === 'right' ? complete(id) : move(id)), [complete, move, id]);

  const selecting = selected !== undefined;
  const name = customer?.name ?? '';
  return (
    <SwipeActions
      enabled={!selecting}
      onSwipe={onSwipe}
      right={{ label: t('done'), icon: 'check', tone: 'success' }}
      left={{ label: t('move'), icon: 'update', tone: 'warning' }}
    >
      <RowCard selected={selected}>
        <Tappable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={() => (selecting ? onSelect?.(id) : show(id))}
          onLongPress={onSelect && (() => onSelect(id))}
          style={styles.summary}
        >
          {selecting && <Icon name={selected ? 'check-box' : 'check-box-outline-blank'} size={24} color={selected ? 'primary' : 'muted'} />}
          <Column fill gap="none">
            <View style={styles.line}>
              <AppText variant="strong" numberOfLines={2} style={styles.main}>
                {dated ? showDayAndTime(dueAt) : name}
              </AppText>
              {unsent && <UnsentPill />}
              <DueLabel dueAt={dueAt} shows={dated ? 'nothing' : showsDay ? 'dayAndTime' : 'time'} />
            </View>
            <View style={styles.line}>
              <AppText variant="detail" numberOfLines={quotation ? 1 : 2} style={styles.main}>
                {joinWithDots(channelName(channel), followUp.purpose)}
              </AppText>
              {moveCount >= PUT_OFF_FROM && (
                <AppText variant="caption" color="warning">
                  {t('row.moved', { count: moveCount })}
                </AppText>
              )}
              {!!assignee && (
                <AppText variant="caption" color="muted" numberOfLines={1} style={styles.assignee}>
                  {assignee}
                </AppText>
              )}
            </View>
            {!!ownerNote && (
              <AppText variant="detail" numberOfLines={3}>
                {quoted(ownerNote)}
              </AppText>
            )}
            {quotation && (
              <AppText variant="detail" color="muted">
                {quotationText(quotation, today, showMoney)}
              </AppText>
            )}
            {customer && <LastContactLine customer={customer} />}
          </Column>
        </Tappable>
        {!selecting && <RowButtons followUp={followUp} name={name} />}
      </RowCard>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.ms,
    paddingTop: SPACE.sm,
    paddingBottom: 6,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  assignee: { maxWidth: '100%' },
});
