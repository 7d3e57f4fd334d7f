import type { ReactElement } from 'react';
import { RefusedRecordCard } from '../sync/RefusedRecordCard';

export { MissingCustomer } from './MissingCustomer';

export const RefusedChange = ({ customerId }: { customerId: string }): ReactElement => <RefusedRecordCard recordId={customerId} />;
