import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import type { QueuedWrite } from '../../hooks/sync/useUnsentWrites';
import { joinWithDots, showDayAndTime } from '../../utils/displayFormats';
import { writeTitle } from './describeWrite';

export function WaitingWriteRow({ entry: { subject, write, savedAt } }: { entry: QueuedWrite }): ReactElement {
  return (
    <Panel>
      <Column gap="none">
        <AppText variant="strong" numberOfLines={1}>
          {subject}
        </AppText>
        <AppText variant="detail" color="muted">
          {joinWithDots(writeTitle(write), showDayAndTime(savedAt))}
        </AppText>
      </Column>
    </Panel>
  );
}
