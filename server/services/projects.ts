import type { WriteAnswer } from '../../domain/answers';
import { newProject, patchedProject } from '../../domain/recordChanges';
import type { Project } from '../../domain/records';
import type { ProjectCreate, ProjectPatch } from '../../domain/requests/projectRequests';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { followUpFilter, quotationFilter } from '../repositories/recordFilters';
import { countRecords, filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { WriteScope } from '../repositories/scope';
import { refreshSummary } from './digests';
import { requireProducts } from './products';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

async function afterChange(scope: WriteScope, project: Project, event: 'created' | 'edited' | 'deleted'): Promise<void> {
  await logEvent(scope, 'projects', project, { event, label: project.name });
  await refreshSummary(scope, await requireRecord(scope, 'customers', project.customerId));
}

export async function createProject(scope: WriteScope, request: ProjectCreate): Promise<WriteAnswer<Project>> {
  const customer = await requireRecord(scope, 'customers', request.customerId);
  await requireProducts(scope, request.productIds ?? []);
  const project = newProject(request, scope);
  await addRecord(scope, 'projects', project, { holderId: customer.assignedUserId });
  await afterChange(scope, project, 'created');
  return written(project);
}

export async function editProject(scope: WriteScope, id: string, patch: ProjectPatch): Promise<WriteAnswer<Project>> {
  const before = await requireRecord(scope, 'projects', id);
  await requireProducts(scope, patch.productIds ?? []);
  const project = await saveChange(scope, 'projects', before, patchedProject(before, patch, scope));
  await afterChange(scope, project, 'edited');
  return patched(project, before, patch);
}

/** Its follow-ups stay with the customer. */
export async function deleteProject(scope: WriteScope, id: string): Promise<WriteAnswer<Project>> {
  const project = await requireRecord(scope, 'projects', id);
  const { customerId } = project;
  if (await countRecords(scope, quotationFilter(scope, { customerId, projectId: id }))) {
    throw conflictError('has_quotations', refusals.projectHasQuotations);
  }
  for (const followUp of await filteredRecords(scope, followUpFilter(scope, { customerId }))) {
    if (followUp.projectId === id) await saveChange(scope, 'followUps', followUp, { ...followUp, projectId: null });
  }
  await deleteRecord(scope, 'projects', id);
  await afterChange(scope, project, 'deleted');
  return written(project);
}
