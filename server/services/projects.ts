import type { WriteAnswer } from '../../domain/answers';
import { newProject, patchedProject } from '../../domain/recordChanges';
import type { Project } from '../../domain/records';
import type { ProjectCreate, ProjectPatch } from '../../domain/requests/projectRequests';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { followUpFilter, quotationFilter } from '../repositories/recordFilters';
import { countRecords, filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { Writing } from '../repositories/scope';
import { refreshDigest } from './digests';
import { requireProducts } from './products';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

async function afterChange(writing: Writing, project: Project, event: 'created' | 'edited' | 'deleted'): Promise<void> {
  await logEvent(writing, 'projects', project, { event, label: project.name });
  await refreshDigest(writing, await requireRecord(writing, 'customers', project.customerId));
}

export async function createProject(writing: Writing, request: ProjectCreate): Promise<WriteAnswer<Project>> {
  const customer = await requireRecord(writing, 'customers', request.customerId);
  await requireProducts(writing, request.productIds ?? []);
  const project = newProject(request, writing);
  await addRecord(writing, 'projects', project, { holderId: customer.assignedUserId });
  await afterChange(writing, project, 'created');
  return written(project);
}

export async function editProject(writing: Writing, id: string, patch: ProjectPatch): Promise<WriteAnswer<Project>> {
  const before = await requireRecord(writing, 'projects', id);
  await requireProducts(writing, patch.productIds ?? []);
  const project = await saveChange(writing, 'projects', before, patchedProject(before, patch, writing));
  await afterChange(writing, project, 'edited');
  return patched(project, before, patch);
}

/** Its follow-ups stay with the customer. */
export async function deleteProject(writing: Writing, id: string): Promise<WriteAnswer<Project>> {
  const project = await requireRecord(writing, 'projects', id);
  const { customerId } = project;
  if (await countRecords(writing, quotationFilter(writing, { customerId, projectId: id }))) {
    throw clash('has_quotations', refusals.projectHasQuotations);
  }
  for (const followUp of await filteredRecords(writing, followUpFilter(writing, { customerId }))) {
    if (followUp.projectId === id) await saveChange(writing, 'followUps', followUp, { ...followUp, projectId: null });
  }
  await deleteRecord(writing, 'projects', id);
  await afterChange(writing, project, 'deleted');
  return written(project);
}
