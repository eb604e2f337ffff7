import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useServerClock } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentUser, useUserStorage } from '../../contexts/SessionContext';
import { useIsSocketReady, useSocketEvent } from '../../contexts/SocketContext';
import { useObservable } from '../../contexts/useObservable';
import { useLocale } from '../../i18n/locale';
import { useNavigationRef } from '../../routes/NavigationRefContext';
import { isApiError } from '../api/apiError';
import { queryKeys } from '../api/queryKeys';
import { runBackgroundSync, writeClockOffset } from './backgroundSync';
import type { DeviceContext } from './deviceContext';
import { displayMissedNotifications, displayNotifications } from './display';
import type { NotificationSettings } from './preference';
import { decodePressData } from './pressData';
import {
  cancelReminders,
  fetchUpcomingAppointments,
  scheduleReminders,
} from './reminders';
import { useNotificationSettings } from './useNotificationSettings';
import { useOpenNotification } from './useOpenNotification';

/** Connects the signed-in user's notifications to the device. It renders nothing. */
export function NotificationEffects(): null {
  const settings = useNotificationSettings();
  const context = useDeviceContext();
  usePushDelivery(context, settings);
  useReminders(context, settings?.status === 'enabled');
  useBackgroundFetch(settings?.status);
  useNotificationPresses();
  return null;
}

function useDeviceContext(): DeviceContext {
  const services = useServices();
  const api = useApi();
  const storage = useUserStorage();
  const { role } = useCurrentUser();
  const { i18n } = useTranslation();
  return useMemo(
    () => ({ services, api, storage, role, i18n }),
    [services, api, storage, role, i18n],
  );
}

/** A failed request is repeated at the next connection. Any other failure is a defect. */
function useFailureHandler(): (error: unknown) => void {
  const { crashReports } = useServices();
  return useCallback(
    error => {
      if (!isApiError(error)) {
        crashReports.reportError(error);
      }
    },
    [crashReports],
  );
}

function usePushDelivery(
  context: DeviceContext,
  settings: NotificationSettings | undefined,
): void {
  const isSocketReady = useIsSocketReady();
  const handleFailure = useFailureHandler();

  useSocketEvent('notification:new', notification => {
    displayNotifications(context, [notification]).catch(handleFailure);
  });

  // Runs at each connection, so an answer given offline reaches the server and no push is missed.
  useEffect(() => {
    if (
      !isSocketReady ||
      settings === undefined ||
      settings.status === 'undecided'
    ) {
      return;
    }
    if (settings.status !== 'enabled') {
      context.api.delete('/me/push-token').catch(handleFailure);
      return;
    }
    let isCurrent = true;
    context.api
      .put('/me/push-token', { body: { token: settings.pushToken } })
      .then(() => (isCurrent ? displayMissedNotifications(context) : undefined))
      .catch(handleFailure);
    return () => {
      isCurrent = false;
    };
  }, [context, handleFailure, isSocketReady, settings]);
}

function useReminders(context: DeviceContext, isEnabled: boolean): void {
  const clockOffsetMs = useObservable(useServerClock().offsetMs);
  const locale = useLocale();
  const handleFailure = useFailureHandler();
  const { data: appointments, dataUpdatedAt } = useQuery({
    queryKey: [...queryKeys.appointments, 'reminders'],
    queryFn: () => fetchUpcomingAppointments(context.api),
    enabled: isEnabled && context.role !== null,
  });

  // Each fetch schedules again, because triggers that have fired make room for later ones.
  useEffect(() => {
    if (isEnabled && appointments) {
      writeClockOffset(context.storage, clockOffsetMs).catch(handleFailure);
      scheduleReminders(context, appointments, clockOffsetMs).catch(
        handleFailure,
      );
    }
  }, [
    appointments,
    clockOffsetMs,
    context,
    dataUpdatedAt,
    handleFailure,
    isEnabled,
    locale,
  ]);
}

function useBackgroundFetch(
  status: NotificationSettings['status'] | undefined,
): void {
  const services = useServices();
  const handleFailure = useFailureHandler();

  useEffect(() => {
    if (status === 'enabled') {
      services.backgroundFetch
        .startBackgroundFetch(() => runBackgroundSync(services))
        .catch(handleFailure);
    } else if (status === 'disabled' || status === 'blocked') {
      services.backgroundFetch.stopBackgroundFetch().catch(handleFailure);
      cancelReminders(services.localNotifications).catch(handleFailure);
    }
  }, [handleFailure, services, status]);
}

function useNotificationPresses(): void {
  const { localNotifications } = useServices();
  const navigationRef = useNavigationRef();
  const openNotification = useEffectEvent(useOpenNotification());

  // The press that launched the app is delivered on subscription, so that waits for the navigator.
  useEffect(() => {
    let unsubscribeFromPresses: (() => void) | undefined;
    function subscribeToPresses(): void {
      unsubscribeFromPresses ??= localNotifications.subscribeToPresses(data => {
        const subject = decodePressData(data);
        if (subject) {
          openNotification(subject);
        }
      });
    }

    const unsubscribeFromReady = navigationRef.addListener(
      'ready',
      subscribeToPresses,
    );
    if (navigationRef.isReady()) {
      subscribeToPresses();
    }
    return () => {
      unsubscribeFromReady();
      unsubscribeFromPresses?.();
    };
  }, [localNotifications, navigationRef]);
}
