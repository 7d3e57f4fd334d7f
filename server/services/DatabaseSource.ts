import type { Outlines, RecordSource } from '../../domain/effects/EffectContext';
import type { Customer, FollowUp, Product, Project, RecordKind, RecordTypes, StaffMember } from '../../domain/records';
import * as queries from '../repositories/effectQueries';
import { hasImage } from '../repositories/images';
import { findRecord, findRecords } from '../repositories/records';
import type { ReadScope } from '../repositories/scope';
import { findColleague } from '../repositories/users';

/** Thrown through an effect that has asked for something not read yet. It is no Error, since a stack trace costs more than the query. */
export class NotLoaded {
  constructor(readonly load: () => Promise<unknown>) {}
}

/**
 * Effects are synchronous, so that a device can run them too. Here the first request for anything stops the effect;
 * the server reads it and runs the effect again. So each write reads only what it turns out to need.
 */
export class DatabaseSource implements RecordSource {
  private readonly loaded = new Map<string, unknown>();

  constructor(private readonly scope: ReadScope) {}

  get<Kind extends RecordKind>(kind: Kind, id: string): RecordTypes[Kind] | undefined {
    return this.read(kind + id, () => findRecord(this.scope, kind, id));
  }

  ofCustomer<Kind extends keyof Outlines>(kind: Kind, customerId: string): Outlines[Kind][] {
    if (!this.get('customers', customerId)) return [];
    return this.read(`${kind} of ${customerId}`, async () => {
      const outlines = await queries.outlinesOfCustomer(this.scope, kind, customerId);
      return kind === 'followUps' ? this.remember('followUps', outlines) : outlines;
    });
  }

  products(ids: string[]): Product[] {
    return ids.length ? this.read(`products ${ids}`, () => findRecords(this.scope, 'products', ids)) : [];
  }

  deletedProducts(ids: string[]): Product[] {
    return this.read(`deleted products ${ids}`, () => queries.findDeletedProducts(this.scope, ids));
  }

  wasDeleted(kind: 'projects' | 'quotations', id: string): boolean {
    return this.read(`deleted ${kind} ${id}`, () => queries.wasDeleted(this.scope, kind, id));
  }

  otherCustomerWithPhone(customer: Customer): Customer | undefined {
    return this.read(`phone ${customer.phoneE164}`, () => queries.findCustomerWithPhone(this.scope, customer));
  }

  wasAssignee(customerId: string, userId: string): boolean {
    return this.read(`assignee ${customerId} ${userId}`, () => queries.wasAssignee(this.scope, customerId, userId));
  }

  isQuoted(productId: string): boolean {
    return this.read(`quoted ${productId}`, () => queries.isQuoted(this.scope, productId));
  }

  projectsSelecting(productId: string): Project[] {
    return this.read(`selecting ${productId}`, async () =>
      this.remember('projects', await queries.projectsSelecting(this.scope, productId))
    );
  }

  hasImage(url: string): boolean {
    return this.read(url, () => hasImage(this.scope.sql, this.scope.user, url.slice(url.lastIndexOf('/') + 1)));
  }

  staffMember(id: string): StaffMember | undefined {
    return id === this.scope.user.id ? this.scope.user : this.read(`user ${id}`, () => findColleague(this.scope, id));
  }

  /** Reads many customers and their pending follow-ups at once, which effects would otherwise ask for one by one. */
  async loadCustomers(ids: string[]): Promise<Customer[]> {
    const customers = this.remember('customers', await findRecords(this.scope, 'customers', ids));
    const followUpsOf = new Map(ids.map((id): [string, FollowUp[]] => [id, []]));
    for (const followUp of this.remember('followUps', await queries.pendingFollowUpsOf(this.scope, ids))) {
      followUpsOf.get(followUp.customerId)?.push(followUp);
    }
    for (const [id, followUps] of followUpsOf) this.loaded.set(`followUps of ${id}`, followUps);
    return customers;
  }

  private remember<Item extends { id: string }>(kind: RecordKind, records: Item[]): Item[] {
    for (const record of records) this.loaded.set(kind + record.id, record);
    return records;
  }

  private read<Value>(key: string, query: () => Promise<Value>): Value {
    if (this.loaded.has(key)) return this.loaded.get(key) as Value;
    throw new NotLoaded(async () => this.loaded.set(key, await query()));
  }
}
