import { useEffect, useState } from 'react';
import type { AccountLink } from '../../domain/accountLinks';
import type { LinkDetails } from '../../domain/requests/accountRequests';
import { useSession } from './useSession';

interface Inspection {
  details?: LinkDetails;
  error?: unknown;
}

/** What the link's server says about it. Not a cached query, because the cache is stored and the token must not be. */
export function useLinkDetails({ serverUrl, token }: AccountLink): Inspection & { retry: () => void } {
  const { inspectLink } = useSession();
  const [inspection, setInspection] = useState<Inspection | null>(null);
  useEffect(() => {
    if (inspection) return;
    inspectLink(serverUrl, token).then(
      details => setInspection({ details }),
      (error: unknown) => setInspection({ error })
    );
  }, [inspection, inspectLink, serverUrl, token]);
  return { ...inspection, retry: () => setInspection(null) };
}
