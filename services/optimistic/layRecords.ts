import { newCustomer, newProduct, newProject, patchedCustomer, patchedProject, withFields } from '../../domain/recordChanges';
import type { Write } from '../../domain/writes';
import { reconsiderOutcome } from './digests';
import type { Step } from './Ledger';

export type WriteOf<Kind> = Write & { kind: Kind };

export function layCustomer(write: WriteOf<'customers'>, step: Step): void {
  const { ledger } = step;
  const customer = ledger.get('customers', write.id);
  if (write.action === 'create')
    return customer ? undefined : ledger.write('customers', newCustomer({ ...write.body, id: write.id }, step));
  if (!customer) return;
  if (write.action === 'delete') return customer.hasQuotations ? undefined : ledger.remove('customers', write.id);

  const edited = patchedCustomer(customer, write.body, step);
  ledger.write('customers', edited);
  if (edited.archived !== customer.archived) ledger.stir(customer.id);
  if (edited.assignedUserId === customer.assignedUserId) return;
  for (const followUp of ledger.ofCustomer('followUps', customer.id)) {
    const movesAlong = followUp.status === 'pending' && followUp.assignedUserId === customer.assignedUserId;
    if (movesAlong) ledger.write('followUps', { ...followUp, assignedUserId: edited.assignedUserId });
  }
}

export function layProject(write: WriteOf<'projects'>, step: Step): void {
  const { ledger } = step;
  const project = ledger.get('projects', write.id);
  if (write.action === 'create') {
    if (project || !ledger.get('customers', write.body.customerId)) return;
    ledger.write('projects', newProject({ ...write.body, id: write.id }, step));
    return ledger.stir(write.body.customerId, { closedByOutcome: false });
  }
  if (!project) return;
  ledger.stir(project.customerId);
  if (write.action === 'patch') return ledger.write('projects', patchedProject(project, write.body, step));

  const isLinked = ({ projectId }: { projectId: string | null }): boolean => projectId === project.id;
  if (ledger.ofCustomer('quotations', project.customerId).some(isLinked)) return;
  ledger.remove('projects', project.id);
  for (const followUp of ledger.ofCustomer('followUps', project.customerId).filter(isLinked)) {
    ledger.write('followUps', { ...followUp, projectId: null });
  }
  reconsiderOutcome(ledger, project.customerId);
}

export function layProduct(write: WriteOf<'products'>, step: Step): void {
  const { ledger } = step;
  const product = ledger.get('products', write.id);
  if (write.action === 'create') return product ? undefined : ledger.write('products', newProduct({ ...write.body, id: write.id }, step));
  if (!product) return;
  if (write.action === 'patch') return ledger.write('products', withFields(product, write.body));

  const isQuoted = ledger.table('quotations').all.some(({ lines }) => lines.some(line => line.productId === product.id));
  if (isQuoted) return ledger.write('products', { ...product, active: false });
  ledger.remove('products', product.id);
  for (const project of ledger.table('projects').all.filter(({ productIds }) => productIds.includes(product.id))) {
    ledger.write('projects', { ...project, productIds: project.productIds.filter(id => id !== product.id) });
  }
}
