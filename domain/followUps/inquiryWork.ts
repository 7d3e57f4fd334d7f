// What is open with one customer, and which of it a follow-up is about.
import { isActiveProject } from '../inquiry';
import type { RecordTables } from '../LocalRecords';
import type { FollowUp, Project, Quotation } from '../records';
import { pendingOf, projectsOf, quotationsOf } from './customerRecords';

export type Links = Pick<FollowUp, 'projectId' | 'quotationId'>;

export interface InquiryWork {
  /** Sent or expired, newest first. */
  quotations: Quotation[];
  /** Neither won nor lost. */
  projects: Project[];
  /** In due order. */
  pending: FollowUp[];
}

export const NO_LINKS: Links = { projectId: null, quotationId: null };

export const isUndecided = ({ status }: Quotation): boolean => status === 'sent' || status === 'expired';

export function inquiryWorkOf(records: Pick<RecordTables, 'quotations' | 'projects' | 'followUps'>, customerId: string): InquiryWork {
  return {
    quotations: quotationsOf(records.quotations, customerId).filter(isUndecided).reverse(),
    projects: projectsOf(records.projects, customerId).filter(isActiveProject),
    pending: pendingOf(records.followUps, customerId),
  };
}

export const hasLinks = ({ projectId, quotationId }: Partial<Links>): boolean => !!(projectId || quotationId);
export const linksOf = ({ projectId = null, quotationId = null }: Partial<Links>): Links => ({ projectId, quotationId });
export const linksTo = ({ id, projectId }: Quotation): Links => ({ projectId, quotationId: id });

const onlyOne = <Item>(items: readonly Item[]): Item | undefined => (items.length === 1 ? items[0] : undefined);

/** The given links, or else the only undecided quotation, or else the only active project. */
export function linksOrDefault(given: Partial<Links>, { quotations, projects }: InquiryWork): Links {
  if (hasLinks(given)) return linksOf(given);
  const quotation = onlyOne(quotations);
  return quotation ? linksTo(quotation) : linksOf({ projectId: onlyOne(projects)?.id });
}

/** What a follow-up can be about: nothing in particular, the links that it has, or any open quotation or project. */
export function linkChoices({ quotations, projects }: InquiryWork, current: Links): Links[] {
  const all = [...quotations.map(linksTo), ...projects.map(({ id }) => linksOf({ projectId: id })), NO_LINKS];
  const isCurrent = ({ projectId, quotationId }: Links): boolean =>
    quotationId === current.quotationId && (!!quotationId || projectId === current.projectId);
  return all.some(isCurrent) ? all.map(links => (isCurrent(links) ? current : links)) : [current, ...all];
}

/** The one to complete or move in place of adding another: the user's own first, and one about the same quotation before the earliest. */
export function plannedFollowUp(pending: readonly FollowUp[], userId: string, quotationId?: string | null): FollowUp | undefined {
  const own = pending.filter(({ assignedUserId }) => assignedUserId === userId);
  const candidates = own.length ? own : pending;
  return candidates.find(followUp => quotationId && followUp.quotationId === quotationId) ?? candidates[0];
}
