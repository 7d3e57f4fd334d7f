import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import type { Channel } from '../../../domain/vocabulary';
import type { ExplainedDueTime } from '../../../hooks/followUps/useDueTime';
import { withWholeTimes } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { CHANNEL_ICONS } from '../channelIcons';

interface PlanSummaryProps {
  channel: Channel;
  dueTime: Pick<ExplainedDueTime, 'at' | 'remarks' | 'isPast'>;
  /** Whatever else will be saved, such as the purpose. */
  details?: string;
  /** Makes the line the handle of the fields that are folded away. */
  fold?: { isOpen: boolean; onToggle: () => void };
}

/** Spells out what will be saved. */
export function PlanSummary({ channel, dueTime: { at, remarks, isPast }, details, fold }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation('followUps');
  const content = (
    <Column gap="none" aria-live="polite">
      <Row gap="ms">
        <Icon name={CHANNEL_ICONS[channel]} color={isPast ? 'danger' : 'primary'} />
        <Column fill gap="none">
          <AppText variant="strong">{withWholeTimes(planText({ channel, dueAt: at.toISOString() }))}</AppText>
          {!!details && (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {details}
            </AppText>
          )}
        </Column>
        {fold && (
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {t(fold.isOpen ? 'plan.fold' : 'plan.change')}
          </AppText>
        )}
      </Row>
      {(isPast ? [t('when.past')] : remarks).map(remark => (
        <AppText key={remark} variant="detail" color={isPast ? 'danger' : 'warning'} role={isPast ? 'alert' : undefined} numberOfLines={3}>
          {remark}
        </AppText>
      ))}
    </Column>
  );
  if (!fold) return content;
  return (
    <Tappable aria-expanded={fold.isOpen} onPress={fold.onToggle} style={styles.handle}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({ handle: { justifyContent: 'center' } });
