// A business and its people, made the way real ones are: the owner's link, set-up, then invites.
import { randomUUID } from 'node:crypto';
import type { SignInAnswer } from '../../domain/answers';
import type { Business } from '../../domain/records';
import { callApi, ApiUser, PASSWORD } from './ApiUser';
import type { ServerProcess } from './serverProcess';

export interface Shop {
  business: Business;
  owner: ApiUser;
  priya: ApiUser;
  rahul: ApiUser;
}

export const BUSINESS = {
  name: 'Kaveri Tiles',
  currency: 'INR',
  defaultUnit: 'sqft',
  taxPercent: '18',
  quotePrefix: 'Q-',
  country: 'IN',
  timeZone: 'Asia/Kolkata',
};

export const uniqueEmail = (name: string): string => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/** Takes a link, or any output that ends in one. */
export async function acceptLink(serverUrl: string, link: string, name: string, password = PASSWORD): Promise<ApiUser> {
  const token = link.split('token=').pop();
  const answer = await callApi<SignInAnswer>(`${serverUrl}/auth/accept-invite`, 'POST', { token, name, password });
  return new ApiUser(serverUrl, answer, password);
}

export async function hire(owner: ApiUser, name: string, email: string, role = 'sales'): Promise<ApiUser> {
  const { link } = await owner.call<{ link: string }>('POST', '/invites', { id: randomUUID(), email, role });
  return acceptLink(owner.serverUrl, link, name, owner.password);
}

export async function signInByApi(serverUrl: string, { email, password }: Pick<ApiUser, 'email' | 'password'>): Promise<ApiUser> {
  return new ApiUser(serverUrl, await callApi<SignInAnswer>(`${serverUrl}/auth/login`, 'POST', { email, password }), password);
}

export async function openShop(server: ServerProcess): Promise<Shop> {
  const owner = await acceptLink(server.url, await server.cli('invite-owner', uniqueEmail('meera')), 'Meera Shah');
  const business = await owner.item<Business>('POST', '/business', BUSINESS);
  const [priya, rahul] = await Promise.all([
    hire(owner, 'Priya Nair', uniqueEmail('priya')),
    hire(owner, 'Rahul Verma', uniqueEmail('rahul')),
  ]);
  return { business, owner, priya, rahul };
}
