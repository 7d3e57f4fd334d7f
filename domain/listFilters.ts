// Shared by the lists and the dashboard, so that a tile's figure is the length of the list that it opens.
import { isActiveProject } from './inquiry';
import type { LocalRecords } from './LocalRecords';
import type { Customer, Project } from './records';
import { compareText } from './sortedRecords';

export const CUSTOMER_VIEWS = ['all', 'open', 'archived'] as const;
export type CustomerView = (typeof CUSTOMER_VIEWS)[number];

export function isInCustomerView(customer: Customer, view: CustomerView, staffId?: string): boolean {
  if (staffId && customer.assignedUserId !== staffId) return false;
  return view === 'archived' ? customer.archived : !customer.archived && (view === 'all' || customer.openInquiry);
}

export const activeProjectsOf = ({ projects, customers }: Pick<LocalRecords, 'projects' | 'customers'>, staffId?: string): Project[] =>
  projects.all.filter(project => {
    const customer = isActiveProject(project) && customers.get(project.customerId);
    return customer && isInCustomerView(customer, 'all', staffId);
  });

export const newestFirst = (one: { createdAt: string }, other: { createdAt: string }): number =>
  compareText(other.createdAt, one.createdAt);
