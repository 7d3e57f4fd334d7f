// A write may arrive long after it was made. These store it in the way that its author meant.
import { refusals } from '../../locales/en/refusals';
import { fieldNames } from '../../locales/en/validation';
import type { WriteAnswer } from '../answers';
import type { Product } from '../records';
import { notFound } from '../Refusal';
import { RuleError } from '../RuleError';
import type { EffectContext } from './EffectContext';

/** When the user did it, kept between the record's last state and now. */
export function ownTime({ now }: EffectContext, claimed: string | undefined, earliest: string | null): string {
  const time = earliest && claimed && claimed < earliest ? earliest : claimed;
  return time && time < now ? time : now;
}

interface Links {
  projectId?: string | null;
  quotationId?: string | null;
}

function checkedLink(context: EffectContext, customerId: string, field: keyof Links, id: string): string | null {
  const [kind, name] =
    field === 'projectId' ? (['projects', fieldNames.project] as const) : (['quotations', fieldNames.quotation] as const);
  const linked = context.records.get(kind, id);
  if (linked && linked.customerId !== customerId) throw new RuleError(field, refusals.otherCustomer(name));
  if (linked) return id;
  if (!context.source.wasDeleted(kind, id)) throw notFound(kind);
  context.remarks.add('link_dropped');
  return null;
}

/** The links that differ from `before`. Each must be the same customer's; one to a record deleted meanwhile is dropped. */
export function checkedLinks(context: EffectContext, customerId: string, wanted: Links, before: Links = {}): Links {
  const links: Links = {};
  for (const field of ['projectId', 'quotationId'] as const) {
    const id = wanted[field];
    if (id !== undefined && id !== before[field]) links[field] = id && checkedLink(context, customerId, field, id);
  }
  return links;
}

/** A product that was deleted meanwhile comes back, inactive. */
export function requireProducts({ source, records, remarks, at }: EffectContext, ids: string[]): Map<string, Product> {
  const wanted = [...new Set(ids)];
  const products = new Map(source.products(wanted).map(product => [product.id, product]));
  const missing = wanted.filter(id => !products.has(id));
  for (const deleted of missing.length ? source.deletedProducts(missing) : []) {
    const imageUrl = deleted.imageUrl && source.hasImage(deleted.imageUrl) ? deleted.imageUrl : null;
    products.set(deleted.id, records.add('products', { ...deleted, imageUrl, active: false, updatedAt: at }));
    remarks.add('product_restored');
  }
  if (products.size < wanted.length) throw notFound('products');
  return products;
}

export const written = <Item>(item: Item): WriteAnswer<Item> => ({ item, conflict: false });

/** The patch has been applied; `conflict` says whether its author had missed a change. */
export function patched<Item extends { updatedAt: string }>(item: Item, before: Item, patch: { updatedAt?: string }): WriteAnswer<Item> {
  return { item, conflict: patch.updatedAt !== undefined && patch.updatedAt !== before.updatedAt };
}
