import type { AnyBody, Write } from './writes';

export const fieldsOf = (write: Write): AnyBody => ('body' in write && write.body) || {};

export const withBody = (write: Write, fields: AnyBody): Write => ({ ...write, body: { ...fieldsOf(write), ...fields } }) as Write;

export const isDraftEdit = (write: Write): boolean => write.kind === 'quotations' && write.action === 'patch' && !write.body.status;
