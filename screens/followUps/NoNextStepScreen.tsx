import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { cardStyle } from '../../components/styles/cardStyle';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../contexts/appearance';
import { byUrgency, type UnattendedInquiry } from '../../domain/followUps/noNextStep';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useNoNextStep } from '../../hooks/followUps/useFollowUpCounts';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { SPACE } from '../../utils/designTokens';
import { agoText, lastContactText, quotationText } from '../../utils/followUpText';

const InquiryRow = memo(function InquiryRow({ id, customer, quotation }: UnattendedInquiry): ReactElement {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { open } = useAppNavigation();
  const { schedule } = useFollowUpSheets();
  const today = useToday();
  const showMoney = useAmountFormat();
  const now = new Date();
  return (
    <View style={styles.card}>
      <Tappable onPress={() => open('CustomerDetail', { id })} style={styles.summary}>
        <AppText variant="strong" numberOfLines={2}>
          {customer.name}
        </AppText>
        {quotation && <AppText variant="detail">{quotationText(quotation, today, showMoney)}</AppText>}
        <AppText variant="detail" color="muted">
          {lastContactText(customer, now) ?? t('noNextStep.neverContacted', { when: agoText(customer.createdAt, now) })}
        </AppText>
      </Tappable>
      <ActionButton
        small
        variant="tonal"
        label={t('schedule')}
        spokenLabel={t('scheduleFor', { name: customer.name })}
        onPress={() => schedule({ customerId: id, quotationId: quotation?.id })}
      />
    </View>
  );
});

const renderRow = (inquiry: UnattendedInquiry): ReactElement => <InquiryRow {...inquiry} />;

export function NoNextStepScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const customers = useNoNextStep(useScreenParams('NoNextStep')?.staffId);
  const quotations = useLocalRecords(localRecords => localRecords.quotations);
  const today = useToday();
  const inquiries = useMemo(() => byUrgency(customers, quotations, today), [customers, quotations, today]);
  return (
    <Page fixed title={t('noNextStep.title')}>
      <RecordList
        items={inquiries}
        listKey="inquiries"
        renderRow={renderRow}
        empty={<EmptyState icon="task-alt" title={t('noNextStep.empty')} message={t('noNextStep.emptyHint')} />}
      />
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.ms,
    ...cardStyle(palette),
  },
  summary: { flex: 1, padding: SPACE.ms },
}));
