import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';

export const showPercent = (percent: string | null): string | null => percent && `${Number(percent)}%`;

/** A title and what it counts, with its figure at the right. */
export function HeadlineFigure({ title, basis, figure }: { title: string; basis: string; figure: string | number | null }): ReactElement {
  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="muted">
          {basis}
        </AppText>
      </Column>
      {figure !== null && <AppText variant="figure">{figure}</AppText>}
    </Row>
  );
}
