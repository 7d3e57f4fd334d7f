import type { WriteAnswer } from '../../domain/answers';
import { newProduct, withFields } from '../../domain/recordChanges';
import type { Product } from '../../domain/records';
import type { ProductCreate, ProductPatch } from '../../domain/requests/productRequests';
import { notFound } from '../ApiError';
import { isQuoted, projectsSelecting } from '../repositories/quotationFacts';
import { deleteRecord, findRecords } from '../repositories/records';
import type { Viewing, Writing } from '../repositories/scope';
import { checkImage } from './photos';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

export async function requireProducts(viewing: Viewing, ids: string[]): Promise<Map<string, Product>> {
  const wanted = [...new Set(ids)];
  const products = await findRecords(viewing, 'products', wanted);
  if (products.length < wanted.length) throw notFound('products');
  return new Map(products.map(product => [product.id, product]));
}

export async function createProduct(writing: Writing, request: ProductCreate): Promise<WriteAnswer<Product>> {
  await checkImage(writing, request.imageUrl);
  const product = newProduct(request, writing);
  await addRecord(writing, 'products', product);
  await logEvent(writing, 'products', product, { event: 'created', label: product.name });
  return written(product);
}

export async function editProduct(writing: Writing, id: string, patch: ProductPatch): Promise<WriteAnswer<Product>> {
  const before = await requireRecord(writing, 'products', id);
  await checkImage(writing, patch.imageUrl);
  const product = await saveChange(writing, 'products', before, withFields(before, patch));
  const switched = product.active ? 'reactivated' : 'deactivated';
  await logEvent(writing, 'products', product, { event: product.active === before.active ? 'edited' : switched, label: product.name });
  return patched(product, before, patch);
}

/** One that a quotation uses is deactivated instead. */
export async function deleteProduct(writing: Writing, id: string): Promise<WriteAnswer<Product>> {
  const product = await requireRecord(writing, 'products', id);
  if (await isQuoted(writing, id)) return editProduct(writing, id, { active: false });
  for (const project of await projectsSelecting(writing, id)) {
    await saveChange(writing, 'projects', project, { ...project, productIds: project.productIds.filter(selected => selected !== id) });
  }
  await deleteRecord(writing, 'products', id);
  await logEvent(writing, 'products', product, { event: 'deleted', label: product.name });
  return written(product);
}
