import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { IconButton } from '../../components/IconButton';
import { Panel, Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { asDay } from '../../domain/days';
import { addDaysTo } from '../../domain/quotationStatus';
import { useToday } from '../../hooks/app/useClock';
import { writeFieldNames } from '../../locales/en/writes';
import { showDay } from '../../utils/displayFormats';

interface ClosedDatesPanelProps {
  value: readonly string[];
  onChange: (dates: string[]) => void;
}

export function ClosedDatesPanel({ value: dates, onChange }: ClosedDatesPanelProps): ReactElement {
  const { t } = useTranslation('followUps');
  const today = useToday();
  // Holidays often come several in a row.
  const add = (): void => onChange([...dates, addDaysTo(dates.at(-1) ?? today, 1)]);
  return (
    <Section title={writeFieldNames.closedDates}>
      <Panel>
        <AppText variant="detail" color="muted">
          {t('closedDates.hint')}
        </AppText>
        {dates.map((day, index) => (
          <Row key={index} style={styles.date}>
            <DateTimeField
              mode="date"
              label={t('closedDates.one', { position: index + 1 })}
              value={parseISO(day)}
              earliest={parseISO(today)}
              onChange={picked => onChange(dates.map((other, place) => (place === index ? asDay(picked) : other)))}
            />
            <IconButton
              icon="close"
              color="muted"
              label={t('closedDates.remove', { day: showDay(day) })}
              onPress={() => onChange(dates.filter((_, place) => place !== index))}
            />
          </Row>
        ))}
        <ActionButton variant="tonal" icon="add" label={t('closedDates.add')} onPress={add} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ date: { alignItems: 'flex-end' } });
