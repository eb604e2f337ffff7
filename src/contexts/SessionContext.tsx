import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useCurrentUserQuery } from '../services/api/account';
import type { Schemas } from '../services/api/types';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '../services/session/sessionManager';
import type { UserStorage } from '../services/session/userStorage';
import { useActiveSession } from './ActiveSessionContext';
import { useServerConnection } from './ApiContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';

const [SessionContext, useSession] =
  createRequiredContext<SessionManager>('SessionContext');

export { useSession };

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const connection = useServerConnection();
  const [manager] = useState(() => createSessionManager(services, connection));

  useEffect(() => {
    void manager.restore();
  }, [manager]);

  return <SessionContext value={manager}>{children}</SessionContext>;
}

export function useSessionState(): SessionState {
  return useObservable(useSession().state);
}

/** The signed-in user. It is available at once, also offline. */
export function useCurrentUser(): Schemas['User'] {
  return useCurrentUserQuery({ refetchOnMount: false }).data;
}

export function useUserStorage(): UserStorage {
  return useActiveSession().storage;
}
