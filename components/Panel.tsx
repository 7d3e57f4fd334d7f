import type { ReactElement, ReactNode } from 'react';
import { themedStyles } from '../contexts/appearance';
import { SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { cardStyle } from './styles/cardStyle';

/** A white card. `flush` is for a group of `flat` ListRows, which bring their own padding. */
export function Panel({ children, flush }: { children: ReactNode; flush?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={flush ? 'none' : 'ms'} style={[styles.panel, !flush && styles.padded]}>
      {children}
    </Column>
  );
}

export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      <Row>
        <AppText variant="strong" heading={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  panel: { ...cardStyle(palette, 'panel'), overflow: 'hidden' },
  padded: { padding: SPACE.md },
  title: { flex: 1 },
}));
