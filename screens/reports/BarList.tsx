import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel, Section } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { ReportRow } from './ReportRow';
import { ShareBar } from './ShareBar';

interface Bar {
  id: string;
  label: string;
  size: number;
  /** Shown at the right, in place of the size. */
  figure?: string;
}

interface BarListProps {
  /** Names its title, caption and empty text. */
  subject: 'lost' | 'byStatus' | 'byStaff' | 'projects';
  bars: Bar[];
  isEmpty?: boolean;
}

export function BarList({ subject, bars, isEmpty = bars.every(({ size }) => !size) }: BarListProps): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'reports' });
  const longest = Math.max(...bars.map(({ size }) => size));
  return (
    <Section title={t(`${subject}.title`)}>
      <AppText variant="detail" color="muted">
        {t(`${subject}.${isEmpty ? 'empty' : 'caption'}`)}
      </AppText>
      {!isEmpty && (
        <Column role="group" aria-label={t(`${subject}.title`)}>
          <Panel>
            {bars.map(({ id, label, size, figure }) => (
              <Column key={id} gap="xs">
                <ReportRow label={label} value={figure ?? size} />
                <ShareBar whole={longest} parts={[{ size, tone: 'primary' }]} />
              </Column>
            ))}
          </Panel>
        </Column>
      )}
    </Section>
  );
}
