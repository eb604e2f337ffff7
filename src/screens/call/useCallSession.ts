import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSession } from '../../contexts/ActiveSessionContext';
import { useApi } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSocket } from '../../contexts/SocketContext';
import { useObservable } from '../../contexts/useObservable';
import { joinCall } from '../../services/api/calls';
import type {
  CallOptions,
  CallSession,
  CallSettings,
} from '../../services/call/types';
import { createObservable } from '../../utils/observable';
import { useIsInBackground } from './useIsInBackground';

/** Joins on mount and hangs up on unmount. It returns null until the session has started. */
export function useCallSession(
  appointmentId: string,
  role: CallOptions['role'],
  initialSettings: CallSettings,
): CallSession | null {
  const { t } = useTranslation('call');
  const { call } = useServices();
  const api = useApi();
  const socket = useSocket();
  const { changeRefetcher } = useActiveSession();
  const isInBackground = useIsInBackground();
  const [currentSession] = useState(() =>
    createObservable<CallSession | null>(null),
  );

  const startSession = useEffectEvent(() =>
    call.startCall({
      role,
      socket,
      settings: initialSettings,
      requestAccess: () => joinCall(api, appointmentId),
      notice: {
        channelName: t('notice.channelName'),
        title: t('notice.title'),
        body: t('notice.body'),
      },
    }),
  );

  // A join changes the appointment for both sides. Refetching its lists at once would compete
  // with the negotiation for the network and the JavaScript thread.
  useEffect(() => changeRefetcher.startBatching(), [changeRefetcher]);

  useEffect(() => {
    const session = startSession();
    currentSession.setValue(session);
    return () => session.hangUp();
  }, [currentSession]);

  useEffect(() => {
    currentSession.getValue()?.setInBackground(isInBackground);
  }, [currentSession, isInBackground]);

  // The call's first render is large. Deferred, it yields to the join response and the signals.
  return useDeferredValue(useObservable(currentSession));
}
