import { refusals } from '../../locales/en/refusals';
import type { WriteAnswer } from '../answers';
import { newProject, patchedProject } from '../recordChanges';
import type { Project } from '../records';
import { conflictError } from '../Refusal';
import type { ProjectCreate, ProjectPatch } from '../requests/projectRequests';
import type { EffectContext } from './EffectContext';
import { logEvent, replacedText } from './events';
import { reconsiderOutcome, refreshInquiry, reopenInquiry } from './inquirySummary';
import { patched, requireProducts, written } from './lateWrites';

export function createProject(context: EffectContext, request: ProjectCreate): WriteAnswer<Project> {
  context.records.require('customers', request.customerId);
  requireProducts(context, request.productIds ?? []);
  const project = context.records.add('projects', newProject(request, context));
  logEvent(context, 'projects', project, { event: 'created' });
  reopenInquiry(context, project.customerId);
  return written(project);
}

const textsOf = ({ name, siteAddress, areas }: Project): Record<string, string | null> => ({
  name,
  siteAddress,
  areas: areas.map(({ label }) => label).join(', '),
});

export function editProject(context: EffectContext, id: string, patch: ProjectPatch): WriteAnswer<Project> {
  const before = context.records.require('projects', id);
  requireProducts(context, patch.productIds ?? []);
  const project = context.records.save('projects', patchedProject(before, patch, context));
  logEvent(context, 'projects', project, { event: 'edited', ...replacedText(before, project, patch, textsOf) });
  if (project.status !== before.status) refreshInquiry(context, project.customerId);
  return patched(project, before, patch);
}

/** Its follow-ups stay with the customer. */
export function deleteProject(context: EffectContext, id: string): WriteAnswer<Project> {
  const { records } = context;
  const project = records.require('projects', id);
  const isLinked = ({ projectId }: { projectId: string | null }): boolean => projectId === id;
  if (records.ofCustomer('quotations', project.customerId).some(isLinked))
    throw conflictError('has_quotations', refusals.projectHasQuotations);
  for (const followUp of records.ofCustomer('followUps', project.customerId).filter(isLinked))
    records.save('followUps', { ...followUp, projectId: null });
  records.remove('projects', id);
  logEvent(context, 'projects', project, { event: 'deleted' });
  reconsiderOutcome(context, project.customerId);
  return written(project);
}
