import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { cardStyle } from '../../components/styles/cardStyle';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../contexts/appearance';
import { isOwner } from '../../domain/access';
import { quotationsOf } from '../../domain/followUps/customerRecords';
import { isUndecided } from '../../domain/followUps/inquiryWork';
import type { UnattendedInquiry } from '../../domain/followUps/noNextStep';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useCanRecordOrder } from '../../hooks/followUps/useCloseInquiryForm';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { SPACE } from '../../utils/designTokens';
import { agoText, lastContactText, quotationText } from '../../utils/followUpText';

/** With less room than this, the buttons go underneath. */
const NARROWEST_SUMMARY = 220;

export const NoNextStepRow = memo(function NoNextStepRow({ id, customer, quotation }: UnattendedInquiry): ReactElement {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { open } = useAppNavigation();
  const { schedule, recordOrder } = useFollowUpSheets();
  const [today, showMoney, canRecordOrder] = [useToday(), useAmountFormat(), useCanRecordOrder(customer)];
  const assignee = useLocalRecords(({ me, staff }) => (isOwner(me) ? staff.get(customer.assignedUserId)?.name : undefined));
  // One that has ended gives no urgency, but is still what the call will be about.
  const shown = useLocalRecords(({ quotations }) => quotation ?? quotationsOf(quotations, id).findLast(isUndecided));
  const room = { flexBasis: NARROWEST_SUMMARY * useWindowDimensions().fontScale };
  const { name } = customer;
  const now = new Date();
  return (
    <View style={styles.card}>
      <Tappable onPress={() => open('CustomerDetail', { id })} style={[styles.summary, room]}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        {customer.hasUnrecordedOrder && (
          <AppText variant="label" color="warning">
            {t('closeInquiry.unrecorded')}
          </AppText>
        )}
        {shown && <AppText variant="detail">{quotationText(shown, today, showMoney)}</AppText>}
        <AppText variant="detail" color="muted">
          {lastContactText(customer, now) ?? t('noNextStep.neverContacted', { when: agoText(customer.createdAt, now) })}
        </AppText>
        {!!assignee && (
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {t('noNextStep.whose', { name: assignee })}
          </AppText>
        )}
      </Tappable>
      <Row wrap gap="xs" style={styles.buttons}>
        {canRecordOrder && (
          <ActionButton
            small
            variant="tonal"
            label={t('closeInquiry.record')}
            spokenLabel={t('closeInquiry.recordFor', { name })}
            onPress={() => recordOrder(id)}
          />
        )}
        <ActionButton
          small
          variant={canRecordOrder ? 'quiet' : 'tonal'}
          label={t('schedule')}
          spokenLabel={t('scheduleFor', { name })}
          onPress={() => schedule({ customerId: id, quotationId: shown?.id })}
        />
      </Row>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', ...cardStyle(palette) },
  summary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.ms, paddingVertical: SPACE.sm },
  buttons: { maxWidth: '100%', marginLeft: 'auto', padding: SPACE.sm, paddingLeft: 0 },
}));
