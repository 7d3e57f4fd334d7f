import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { Customer } from '../../../domain/records';
import { agoText, lastContactText, lastOutcomeText, quoted } from '../../../utils/followUpText';

const ONE_LINE_FROM = 360;

/** The last outcome, and the last note that has words with its age. On one line, only the note is cut short. */
export function LastContactLine({ customer }: { customer: Customer }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const { lastContactAt, lastNote, lastNoteAt } = customer;
  const now = new Date();
  if (!lastContactAt) return null;
  if (!lastNote || !lastNoteAt)
    return (
      <AppText variant="detail" color="muted">
        {lastContactText(customer, now)}
      </AppText>
    );
  return (
    <Row wrap={width / fontScale < ONE_LINE_FROM} style={styles.line}>
      <AppText variant="label" color="muted" style={styles.whole}>
        {lastOutcomeText(customer)}
      </AppText>
      <AppText variant="detail" numberOfLines={1} style={styles.note}>
        {quoted(lastNote)}
      </AppText>
      <AppText variant="detail" color="muted" style={styles.whole}>
        {agoText(lastNoteAt, now)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0, columnGap: 6 }, whole: { flexShrink: 0 }, note: { flexShrink: 1 } });
