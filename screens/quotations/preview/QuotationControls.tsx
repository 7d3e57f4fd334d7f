import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { isDecidable, isEditable, isRevisable } from '../../../domain/quotationStatus';
import type { Quotation } from '../../../domain/records';
import type { QuotationStatus } from '../../../domain/vocabulary';
import { fieldNames } from '../../../locales/en/validation';
import { showDate } from '../../../utils/displayFormats';
import { QuotationPills } from '../QuotationPills';
import { TaxRateBanner } from '../TaxRateBanner';
import type { QuotationActions } from '../../../hooks/quotations/useQuotationActions';

interface QuotationControlsProps {
  quotation: Quotation;
  status: QuotationStatus;
  total: string;
  actions: QuotationActions;
}

/** The part of the preview that is for staff: the status, what can be done next, and the two switches. */
export function QuotationControls({ quotation, status, total, actions }: QuotationControlsProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const { id, parentId, taxPercent, sentAt, acceptedAt } = quotation;
  const isCurrent = status !== 'superseded';
  return (
    <Panel>
      <Column gap="none">
        <Row wrap>
          <AppText variant="title" style={styles.total}>
            {total}
          </AppText>
          <QuotationPills id={id} status={status} />
        </Row>
        {!!sentAt && (
          <AppText variant="detail" color="muted">
            {acceptedAt ? t('preview.acceptedOn', { date: showDate(acceptedAt) }) : t('preview.sentOn', { date: showDate(sentAt) })}
          </AppText>
        )}
      </Column>
      {isEditable(status) && !!parentId && <TaxRateBanner taxPercent={taxPercent} onChange={actions.setTaxPercent} />}
      {status === 'expired' && (
        <ActionButton small variant="tonal" icon="check" label={t('preview.renew')} onPress={() => actions.decide('accepted')} />
      )}
      {isDecidable(status) && (
        <Row wrap>
          <ActionButton
            grow
            small
            variant="tonal"
            icon="check"
            label={t('common:quotationStatus.accepted')}
            onPress={() => actions.decide('accepted')}
          />
          <ActionButton
            grow
            small
            variant="danger"
            icon="close"
            label={t('common:quotationStatus.rejected')}
            onPress={() => actions.decide('rejected')}
          />
        </Row>
      )}
      {isCurrent && (
        <>
          <Row wrap>
            {isRevisable(status) && (
              <ActionButton
                grow
                small
                variant="outlined"
                icon="edit"
                label={t('preview.revise')}
                busy={actions.waitingFor === 'revise'}
                onPress={actions.revise}
              />
            )}
            <ActionButton grow small variant="outlined" icon="event" label={t('preview.followUp')} onPress={actions.scheduleFollowUp} />
          </Row>
          <Column gap="none">
            {(['hideImages', 'hideNames'] as const).map(name => (
              <SwitchRow
                key={name}
                label={fieldNames[name]}
                value={actions.visibility[name]}
                disabled={!!actions.waitingFor}
                onChange={hidden => actions.setVisibility({ [name]: hidden })}
              />
            ))}
            {!isEditable(status) && (
              <AppText variant="detail" color="muted">
                {t('preview.oneOff')}
              </AppText>
            )}
          </Column>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
