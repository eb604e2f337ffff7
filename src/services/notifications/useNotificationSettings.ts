import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useUserStorage } from '../../contexts/SessionContext';
import { createRandomId } from '../../utils/randomId';
import { queryKeys } from '../api/queryKeys';
import { skipUnreadNotifications } from './display';
import {
  readNotificationSettings,
  writeNotificationPreference,
  type NotificationSettings,
} from './preference';

const SETTINGS_KEY = [...queryKeys.notifications, 'settings'];

/** Undefined while loading. It is read again when the app returns, as from the system's settings. */
export function useNotificationSettings(): NotificationSettings | undefined {
  const services = useServices();
  const storage = useUserStorage();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => readNotificationSettings(services, storage),
  }).data;
}

/** Saves the user's answer. Opting in shows the system's permission prompt. It also works offline. */
export function useSetNotificationsEnabled(): UseMutationResult<
  void,
  Error,
  boolean
> {
  const { permissions } = useServices();
  const api = useApi();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async isEnabled => {
      if (!isEnabled) {
        return writeNotificationPreference(storage, { isEnabled });
      }
      await permissions.requestPermission('notifications');
      // If this fails, the only effect is that unread notifications are displayed once more.
      await skipUnreadNotifications(api, storage).catch(() => undefined);
      return writeNotificationPreference(storage, {
        isEnabled,
        pushToken: createRandomId(),
      });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}
