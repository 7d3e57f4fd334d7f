import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import type { SwipeSide } from '../../../components/slidingProps';
import { Column, Row } from '../../../components/Stack';
import { UnsentPill } from '../../../components/StatusPill';
import { cardStyle } from '../../../components/styles/cardStyle';
import { SwipeActions } from '../../../components/SwipeActions';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { daysSince } from '../../../domain/followUps/lists';
import type { FollowUp } from '../../../domain/records';
import { useHasPassed, useRedrawInNewZone, useToday } from '../../../hooks/app/useClock';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords, useLocalRecordsAfterPaint } from '../../../hooks/records/useLocalRecords';
import { SPACE } from '../../../utils/designTokens';
import { joinWithDots, showDayAndTime, showTime } from '../../../utils/displayFormats';
import { channelName, lastContactText, quotationText } from '../../../utils/followUpText';
import { CHANNEL_ICONS } from '../channelIcons';
import { RowButtons } from './RowButtons';

interface FollowUpRowProps {
  followUp: FollowUp;
  /** Set while several rows are being selected. */
  selected?: boolean;
  onSelect?: (id: string) => void;
  /** On the customer's own page, the date takes the place of their name. */
  dated?: boolean;
  showsDay?: boolean;
}

function DueLabel({ dueAt, dated }: { dueAt: string; dated?: boolean }): ReactElement | null {
  const { t } = useTranslation('followUps');
  const passed = useHasPassed(dueAt);
  const count = daysSince(dueAt, new Date());
  const time = showTime(dueAt);
  if (dated && !passed) return null;
  const late = count > 0 ? t('row.overdue', { count }) : t(dated ? 'row.lateAlone' : 'row.late', { time });
  const lateColor = count > 0 ? 'danger' : 'warning';
  return (
    <AppText variant="label" color={passed ? lateColor : 'text'}>
      {passed ? late : time}
    </AppText>
  );
}

/** Fades as soon as its follow-up is finished or moved. The list takes it away a frame later. */
function Card({ followUp: { id, dueAt }, selected, children }: FollowUpRowProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const leaving = useLocalRecords(({ followUps }) => followUps.get(id)?.status !== 'pending' || followUps.get(id)?.dueAt !== dueAt);
  return (
    <View testID="follow-up-row" aria-hidden={leaving} style={[styles.card, selected && styles.selected, leaving && styles.leaving]}>
      {children}
    </View>
  );
}

export const FollowUpRow = memo(function FollowUpRow({ followUp, selected, onSelect, dated }: FollowUpRowProps): ReactElement {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { id, channel, assignedUserId } = followUp;
  const { show, move, complete } = useFollowUpSheets();
  const today = useToday();
  useRedrawInNewZone();
  const showMoney = useAmountFormat();
  const customer = useLocalRecordsAfterPaint(({ customers }) => customers.get(followUp.customerId));
  const quotation = useLocalRecordsAfterPaint(({ quotations }) => quotations.get(followUp.quotationId ?? ''));
  const colleague = useLocalRecordsAfterPaint(({ me, staff }) => (assignedUserId === me.id ? undefined : staff.get(assignedUserId)?.name));
  const unsent = useLocalRecordsAfterPaint(({ unsentIds }) => unsentIds.has(id));
  const onSwipe = useCallback((side: SwipeSide) => (side === 'right' ? complete(id) : move(id)), [complete, move, id]);

  const selecting = selected !== undefined;
  const name = customer?.name ?? '';
  const lastContact = customer && lastContactText(customer, new Date());
  const ownAvatar = dated ? <Avatar icon={CHANNEL_ICONS[channel]} /> : <Avatar name={name} />;

  return (
    <SwipeActions
      testID={`swipe-${id}`}
      enabled={!selecting}
      onSwipe={onSwipe}
      right={{ label: t('done'), icon: 'check', tone: 'success' }}
      left={{ label: t('move'), icon: 'update', tone: 'warning' }}
    >
      <Card followUp={followUp} selected={selected}>
        <Tappable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={() => (selecting ? onSelect?.(id) : show(id))}
          onLongPress={onSelect && (() => onSelect(id))}
          style={styles.summary}
        >
          {selecting ? (
            <Avatar icon={selected ? 'check-box' : 'check-box-outline-blank'} tone={selected ? 'primary' : 'muted'} />
          ) : (
            ownAvatar
          )}
          <Column fill gap="none">
            <View style={styles.headline}>
              <AppText variant="strong" numberOfLines={2} style={styles.name}>
                {dated ? showDayAndTime(followUp.dueAt) : name}
              </AppText>
              <DueLabel dueAt={followUp.dueAt} dated={dated} />
            </View>
            <AppText variant="detail" numberOfLines={2}>
              {joinWithDots(channelName(channel), followUp.purpose)}
            </AppText>
            {quotation && (
              <AppText variant="detail" color="muted">
                {quotationText(quotation, today, showMoney)}
              </AppText>
            )}
            {!!lastContact && (
              <AppText variant="detail" color="muted" numberOfLines={2}>
                {joinWithDots(lastContact, customer.lastNote && t('row.note', { note: customer.lastNote }))}
              </AppText>
            )}
            {(unsent || !!colleague) && (
              <Row wrap>
                {!!colleague && (
                  <AppText variant="detail" color="muted" numberOfLines={1}>
                    {t('row.assignee', { name: colleague })}
                  </AppText>
                )}
                {unsent && <UnsentPill />}
              </Row>
            )}
          </Column>
        </Tappable>
        {!selecting && <RowButtons followUp={followUp} name={name} />}
      </Card>
    </SwipeActions>
  );
});

const useStyles = themedStyles(palette => ({
  card: cardStyle(palette),
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.ms, padding: SPACE.ms },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  leaving: { opacity: 0.4, pointerEvents: 'none' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
