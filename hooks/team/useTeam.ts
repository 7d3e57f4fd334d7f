import type { ListAnswer } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import type { Invite, User } from '../../domain/records';
import { useServerQuery } from '../api/useServerQuery';

const EVERYONE = { limit: LIMITS.pageSize };

interface Team {
  /** Active people first, each group by name. */
  users: User[] | undefined;
  /** Those not yet accepted or revoked, for people who have not joined. */
  invites: Invite[];
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function useTeam(): Team {
  const users = useServerQuery<ListAnswer<User>>('/users', EVERYONE);
  const invites = useServerQuery<ListAnswer<Invite>>('/invites', EVERYONE);
  const emails = new Set(users.data?.items.map(({ email }) => email));
  return {
    users: users.data && [...users.data.items].sort((a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name)),
    invites: invites.data?.items.filter(({ status, email }) => status === 'pending' && !emails.has(email)) ?? [],
    error: users.error ?? invites.error,
    isFetching: users.isFetching || invites.isFetching,
    refetch: () => Promise.all([users.refetch(), invites.refetch()]),
  };
}
