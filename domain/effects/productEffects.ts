import type { WriteAnswer } from '../answers';
import { newProduct, withFields } from '../recordChanges';
import type { Product } from '../records';
import { notFound } from '../Refusal';
import type { ProductCreate, ProductPatch } from '../requests/productRequests';
import type { EffectContext } from './EffectContext';
import { logEvent, replacedText } from './events';
import { patched, written } from './lateWrites';

function checkPhoto({ source }: EffectContext, url: string | null | undefined): void {
  if (url && !source.hasImage(url)) throw notFound('images');
}

export function createProduct(context: EffectContext, request: ProductCreate): WriteAnswer<Product> {
  checkPhoto(context, request.imageUrl);
  const product = context.records.add('products', newProduct(request, context));
  logEvent(context, 'products', product, { event: 'created' });
  return written(product);
}

export function editProduct(context: EffectContext, id: string, patch: ProductPatch): WriteAnswer<Product> {
  const before = context.records.require('products', id);
  checkPhoto(context, patch.imageUrl);
  const product = context.records.save('products', withFields(before, patch));
  const switched = product.active ? 'reactivated' : 'deactivated';
  const replaced = replacedText(before, product, patch, ({ name, code, finish }) => ({ name, code, finish }));
  logEvent(context, 'products', product, { event: product.active === before.active ? 'edited' : switched, ...replaced });
  return patched(product, before, patch);
}

/** One that a quotation uses is deactivated instead. */
export function deleteProduct(context: EffectContext, id: string): WriteAnswer<Product> {
  const { records, source } = context;
  const product = records.require('products', id);
  if (source.isQuoted(id)) return editProduct(context, id, { active: false });
  for (const project of source.projectsSelecting(id)) {
    records.save('projects', { ...project, productIds: project.productIds.filter(selected => selected !== id) });
  }
  records.remove('products', id);
  logEvent(context, 'products', product, { event: 'deleted' });
  return written(product);
}
