import type { WriteAnswer } from '../../domain/answers';
import { newProduct, withFields } from '../../domain/recordChanges';
import type { Product } from '../../domain/records';
import type { ProductCreate, ProductPatch } from '../../domain/requests/productRequests';
import { notFound } from '../ApiError';
import { isQuoted, projectsSelecting } from '../repositories/quotationFacts';
import { deleteRecord, findRecords } from '../repositories/records';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { checkImage } from './photos';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

export async function requireProducts(scope: ReadScope, ids: string[]): Promise<Map<string, Product>> {
  const wanted = [...new Set(ids)];
  const products = await findRecords(scope, 'products', wanted);
  if (products.length < wanted.length) throw notFound('products');
  return new Map(products.map(product => [product.id, product]));
}

export async function createProduct(scope: WriteScope, request: ProductCreate): Promise<WriteAnswer<Product>> {
  await checkImage(scope, request.imageUrl);
  const product = newProduct(request, scope);
  await addRecord(scope, 'products', product);
  await logEvent(scope, 'products', product, { event: 'created', label: product.name });
  return written(product);
}

export async function editProduct(scope: WriteScope, id: string, patch: ProductPatch): Promise<WriteAnswer<Product>> {
  const before = await requireRecord(scope, 'products', id);
  await checkImage(scope, patch.imageUrl);
  const product = await saveChange(scope, 'products', before, withFields(before, patch));
  const switched = product.active ? 'reactivated' : 'deactivated';
  await logEvent(scope, 'products', product, { event: product.active === before.active ? 'edited' : switched, label: product.name });
  return patched(product, before, patch);
}

/** One that a quotation uses is deactivated instead. */
export async function deleteProduct(scope: WriteScope, id: string): Promise<WriteAnswer<Product>> {
  const product = await requireRecord(scope, 'products', id);
  if (await isQuoted(scope, id)) return editProduct(scope, id, { active: false });
  for (const project of await projectsSelecting(scope, id)) {
    await saveChange(scope, 'projects', project, { ...project, productIds: project.productIds.filter(selected => selected !== id) });
  }
  await deleteRecord(scope, 'products', id);
  await logEvent(scope, 'products', product, { event: 'deleted', label: product.name });
  return written(product);
}
