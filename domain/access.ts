import type { Customer, StaffMember } from './records';

type Person = Pick<StaffMember, 'id' | 'role'>;
type Assigned = Pick<Customer, 'assignedUserId'>;

export const isOwner = (person: Pick<StaffMember, 'role'>): boolean => person.role === 'owner';

/** A customer's projects, quotations and follow-ups go with the customer. */
export const maySeeCustomer = (person: Person, customer: Assigned): boolean => isOwner(person) || customer.assignedUserId === person.id;

export const mayTakeFollowUp = (person: StaffMember, customer: Assigned): boolean => person.active && maySeeCustomer(person, customer);
