import { useCallback } from 'react';

import { useCurrentUser } from '../../contexts/SessionContext';
import { useNavigationRef } from '../../routes/NavigationRefContext';
import { useMarkNotificationsRead } from '../api/notifications';
import { getDestination } from './destination';
import { getNavigationAction } from './navigationAction';
import type { NotificationSubject } from './pressData';

/** Returns the function that marks a notification as read and opens the screen that it is about. */
export function useOpenNotification(): (subject: NotificationSubject) => void {
  const navigationRef = useNavigationRef();
  const user = useCurrentUser();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    subject => {
      if (subject.id) {
        markRead({ ids: [subject.id] });
      }
      navigationRef.dispatch(
        getNavigationAction(
          getDestination(subject, user),
          navigationRef.getRootState()?.routes ?? [],
        ),
      );
    },
    [markRead, navigationRef, user],
  );
}
