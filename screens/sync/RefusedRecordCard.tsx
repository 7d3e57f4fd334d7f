import { useState, type ReactElement } from 'react';
import { useRefusedWrite, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { FixSheet } from './FixSheet';
import { RefusedWriteCard } from './RefusedWriteCard';

/** A record's refused write, for that record's own page. It draws nothing when there is none. */
export function RefusedRecordCard({ recordId }: { recordId: string }): ReactElement | null {
  const item = useRefusedWrite(recordId);
  const [fixing, setFixing] = useState<RefusedWrite | null>(null);
  if (!item) return null;
  return (
    <>
      <RefusedWriteCard item={item} onFix={setFixing} />
      {fixing && <FixSheet item={fixing} onClose={() => setFixing(null)} />}
    </>
  );
}
