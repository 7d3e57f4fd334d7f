import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import type { Write } from '../../domain/writes';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { typedValues } from './describeWrite';

export function TypedValues({ write }: { write: Write }): ReactElement {
  const localRecords = useLocalRecords(all => all);
  return (
    <Column gap="xs">
      {typedValues(write, localRecords).map(({ label, value }) => (
        <AppText key={label} variant="detail" selectable>
          <AppText variant="detail" color="muted">{`${label}: `}</AppText>
          {value}
        </AppText>
      ))}
    </Column>
  );
}
