import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useLocale } from '../i18n/locale';
import { useCurrentUserQuery, useUpdateUser } from '../services/api/account';
import type { ActiveSession } from '../services/session/activeSession';
import { ActiveSessionContext, useActiveSession } from './ActiveSessionContext';
import { useIsOnline } from './ApiContext';
import { useOnForeground } from './useOnForeground';

interface Props extends PropsWithChildren {
  session: ActiveSession;
}

/** Provides the signed-in user's API client, query cache, storage and socket. */
export function ActiveSessionProvider({
  session,
  children,
}: Props): ReactElement {
  return (
    <ActiveSessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.offlineCacheOptions}
      >
        <SessionEffects />
        {children}
      </PersistQueryClientProvider>
    </ActiveSessionContext>
  );
}

function SessionEffects(): null {
  useSocketConnection();
  useUserSynchronization();
  return null;
}

function useSocketConnection(): void {
  const { socket } = useActiveSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      socket.retryNow();
    }
  }, [socket, isOnline]);
  useEffect(() => socket.start(), [socket]);
  useOnForeground(socket.retryNow);
}

/** Keeps the stored user equal to the server's, and the server's locale equal to the app's. */
function useUserSynchronization(): void {
  const session = useActiveSession();
  const user = useCurrentUserQuery({ refetchOnMount: true }).data;
  const { mutate: updateUser } = useUpdateUser();
  const locale = useLocale();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (user !== session.storedUser) {
      session.storeUser(user);
    }
  }, [session, user]);

  // Not a reaction to `user.locale`: two devices in two languages would overwrite it forever.
  const saveLocale = useEffectEvent(() => {
    if (isOnline && user.locale !== locale) {
      updateUser({ locale });
    }
  });
  useEffect(() => saveLocale(), [locale, isOnline]);
}
