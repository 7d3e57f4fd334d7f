// The ready-written messages: which one fits, and how it is filled in.
import { statusOn } from '../quotationStatus';
import type { Customer, Quotation } from '../records';

export const MESSAGE_KINDS = ['thanks', 'quotation', 'unreachable'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

const NAMES = ['customer', 'salesperson', 'business'] as const;

/** There is none for a product, since a quotation may hide those. */
export const PLACEHOLDERS = {
  thanks: NAMES,
  quotation: [...NAMES, 'number', 'total', 'lastDay'],
  unreachable: NAMES,
} as const satisfies Record<MessageKind, readonly string[]>;

export type MessageValues = Partial<Record<(typeof PLACEHOLDERS)[MessageKind][number], string>>;

const PLACEHOLDER = /\{([^{}\s]+)\}/g;

/** `isOnItsPage` says that the user is looking at the quotation, which then counts for more than an unanswered call. */
export function messageKindFor(
  { noAnswerRun }: Pick<Customer, 'noAnswerRun'>,
  quotation: Quotation | undefined,
  today: string,
  isOnItsPage: boolean
): MessageKind {
  const isOnOffer = !!quotation && statusOn(quotation, today) === 'sent';
  if (isOnOffer && (isOnItsPage || !noAnswerRun)) return 'quotation';
  return noAnswerRun ? 'unreachable' : 'thanks';
}

/** In one pass, so that braces in a customer's name stay as they are. */
export function fillMessage(text: string, values: MessageValues): string {
  const known = new Map(Object.entries(values));
  return text.replace(PLACEHOLDER, (written, name: string) => known.get(name) ?? written);
}

/** The first that would reach the customer unfilled, as it was written. */
export const unknownPlaceholder = (text: string, kind: MessageKind): string | undefined =>
  text.match(PLACEHOLDER)?.find(written => !PLACEHOLDERS[kind].some(name => written === `{${name}}`));
