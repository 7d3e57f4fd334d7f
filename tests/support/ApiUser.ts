// One signed-in person, as an API client with shortcuts for making records.
import { randomUUID } from 'node:crypto';
import type { ItemAnswer, ListAnswer, SignInAnswer } from '../../domain/answers';
import type { Customer, FollowUp, Product, Project, Quotation } from '../../domain/records';

type Fields = Record<string, unknown>;
type WithId = { id: string };

export const PASSWORD = 'glazed-vitrified-600';
const HOUR = 3_600_000;

export class ApiRefusal extends Error {
  constructor(
    request: string,
    readonly status: number,
    readonly answer: Fields
  ) {
    super(`${request} answered ${status}: ${JSON.stringify(answer)}`);
  }
}

/** Rejects with an ApiRefusal unless the answer is a success. */
export async function callApi<Answer>(url: string, method: string, body?: object, headers: Record<string, string> = {}): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    // No kept connections: one would be stale after a restart.
    headers: { connection: 'close', ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const answer = JSON.parse((await response.text()) || '{}');
  if (!response.ok) throw new ApiRefusal(`${method} ${new URL(url).pathname}`, response.status, answer);
  return answer;
}

let phonesUsed = 0;

export class ApiUser {
  readonly id: string;
  readonly name: string;
  readonly email: string;
  accessToken: string;
  private refreshToken: string | undefined;

  constructor(
    readonly serverUrl: string,
    { user, accessToken, refreshToken }: Pick<SignInAnswer, 'user' | 'accessToken'> & Partial<SignInAnswer>,
    readonly password = PASSWORD
  ) {
    ({ id: this.id, name: this.name, email: this.email } = user);
    this.accessToken = accessToken;
    this.refreshToken = refreshToken;
  }

  /** An expired access token is refreshed once, as the app would. */
  async call<Answer>(method: string, path: string, body?: object, headers?: Record<string, string>): Promise<Answer> {
    const send = (): Promise<Answer> =>
      callApi(this.serverUrl + path, method, body, { authorization: `Bearer ${this.accessToken}`, ...headers });
    try {
      return await send();
    } catch (error) {
      const { refreshToken } = this;
      if (!(error instanceof ApiRefusal && error.status === 401 && refreshToken)) throw error;
      this.accessToken = (await callApi<SignInAnswer>(`${this.serverUrl}/auth/refresh`, 'POST', { refreshToken })).accessToken;
      return send();
    }
  }

  /** For after a sign-in has lapsed or been ended. */
  async signInAgain(): Promise<void> {
    const credentials = { email: this.email, password: this.password };
    const { accessToken, refreshToken } = await callApi<SignInAnswer>(`${this.serverUrl}/auth/login`, 'POST', credentials);
    Object.assign(this, { accessToken, refreshToken });
  }

  /** Like `call`, for the routes that answer `{ item }`. */
  async item<Item>(method: string, path: string, body?: object): Promise<Item> {
    return (await this.call<ItemAnswer<Item>>(method, path, body)).item;
  }

  /** Every page of a list. */
  async list<Item>(path: string, query: Record<string, string> = {}): Promise<Item[]> {
    const page = await this.call<ListAnswer<Item>>('GET', `${path}?${new URLSearchParams({ limit: '1000', ...query })}`);
    return page.nextCursor ? [...page.items, ...(await this.list<Item>(path, { ...query, cursor: page.nextCursor }))] : page.items;
  }

  addCustomer(fields: Fields = {}): Promise<Customer> {
    return this.create('/customers', { name: 'Anita Rao', phone: String(9_000_000_000 + ++phonesUsed), ...fields });
  }

  addProject(customer: WithId, fields: Fields = {}): Promise<Project> {
    return this.create('/projects', { customerId: customer.id, name: 'Kitchen', ...fields });
  }

  /** A call, due in an hour. */
  addFollowUp(customer: WithId, fields: Fields = {}): Promise<FollowUp> {
    return this.create('/follow-ups', { customerId: customer.id, dueAt: new Date(Date.now() + HOUR), channel: 'call', ...fields });
  }

  /** 600×600 Glossy, 4 to a box, at 1,000 a box. */
  addProduct(fields: Fields = {}): Promise<Product> {
    const tile = { name: 'Statuario White', code: 'SW-6060', finish: 'Glossy', widthMm: 600, heightMm: 600, tilesPerBox: 4 };
    return this.create('/products', { ...tile, rate: '1000', rateBasis: 'box', ...fields });
  }

  /** A draft for 16 boxes. */
  addQuotation(customer: WithId, product: WithId, fields: Fields = {}): Promise<Quotation> {
    return this.create('/quotations', { customerId: customer.id, lines: [{ productId: product.id, boxes: 16 }], ...fields });
  }

  share(quotation: WithId): Promise<Quotation> {
    return this.item('POST', `/quotations/${quotation.id}/share`, {});
  }

  async uploadImage(bytes: Uint8Array): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/png' }), 'picture.png');
    return (await this.item<{ url: string }>('POST', '/images', form)).url;
  }

  private create<Item>(path: string, fields: Fields): Promise<Item> {
    return this.item('POST', path, { id: randomUUID(), ...fields });
  }
}
