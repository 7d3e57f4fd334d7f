import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { IconButton } from '../../components/IconButton';
import { Panel, Section } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { asDay } from '../../domain/days';
import { dayAfter } from '../../domain/followUps/lists';
import { useToday } from '../../hooks/app/useClock';
import { writeFieldNames } from '../../locales/en/writes';
import { showDay } from '../../utils/displayFormats';

interface ClosedDatesPanelProps {
  value: readonly string[];
  onChange: (dates: string[]) => void;
}

/** Dates that have passed close nothing, so they are not shown, and go with the next change. */
export function ClosedDatesPanel({ value, onChange }: ClosedDatesPanelProps): ReactElement {
  const { t } = useTranslation('followUps');
  const today = useToday();
  const [picked, setPicked] = useState(() => dayAfter(new Date(), 1));
  const coming = value.filter(day => day >= today);
  const add = (): void => {
    onChange([...coming, asDay(picked)].sort());
    // Holidays often come several in a row.
    setPicked(dayAfter(picked, 1));
  };
  return (
    <Section title={writeFieldNames.closedDates}>
      <Panel>
        <AppText variant="detail" color="muted">
          {t('closedDates.hint')}
        </AppText>
        {coming.length > 0 && (
          <Column gap="none" role="list" aria-label={writeFieldNames.closedDates}>
            {coming.map(day => (
              <Row key={day} role="listitem">
                <AppText variant="strong" style={styles.day}>
                  {showDay(day)}
                </AppText>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('closedDates.remove', { day: showDay(day) })}
                  onPress={() => onChange(coming.filter(other => other !== day))}
                />
              </Row>
            ))}
          </Column>
        )}
        <Row>
          <DateTimeField mode="date" label={t('when.date')} value={picked} earliest={parseISO(today)} onChange={setPicked} />
        </Row>
        <ActionButton
          variant="tonal"
          icon="event-busy"
          label={t('closedDates.add')}
          disabled={asDay(picked) < today || coming.includes(asDay(picked))}
          onPress={add}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
