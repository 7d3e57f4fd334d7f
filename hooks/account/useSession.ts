import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { Session, SessionState } from '../../services/session/Session';
import { explainingHttps } from './needsHttps';

export type SessionHandle = SessionState & Pick<Session, 'signIn' | 'inspectLink' | 'acceptInvite' | 'setUpBusiness' | 'signOut'>;

export function useSession(): SessionHandle {
  const { session } = useServices();
  const state = useStore(session.state);
  return useMemo(() => {
    const { signIn, inspectLink, acceptInvite, setUpBusiness, signOut } = session;
    return { ...state, signIn: explainingHttps(signIn), inspectLink: explainingHttps(inspectLink), acceptInvite, setUpBusiness, signOut };
  }, [session, state]);
}
