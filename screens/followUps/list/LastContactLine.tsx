import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { Customer } from '../../../domain/records';
import { agoText, lastContactText, lastOutcomeText, quoted } from '../../../utils/followUpText';

/** With less room than this, the note takes a line of its own. */
const NARROWEST_NOTE = 200;

/** The last outcome, and the last note that has words with its age. Only the note is cut short. */
export function LastContactLine({ customer }: { customer: Customer }): ReactElement | null {
  const room = { flexBasis: NARROWEST_NOTE * useWindowDimensions().fontScale };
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
    <Row wrap style={styles.line}>
      <AppText variant="label" color="muted">
        {lastOutcomeText(customer)}
      </AppText>
      <Row style={[styles.line, styles.rest, room]}>
        <AppText variant="detail" numberOfLines={1} style={styles.note}>
          {quoted(lastNote)}
        </AppText>
        <AppText variant="detail" color="muted" style={styles.whole}>
          {agoText(lastNoteAt, now)}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: 6 },
  rest: { flexGrow: 1, flexShrink: 1 },
  whole: { flexShrink: 0 },
  note: { flexShrink: 1 },
});
