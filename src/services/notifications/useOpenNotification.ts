import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { useCurrentUser } from '../../contexts/SessionContext';
import { useNavigationRef } from '../../routes/NavigationRefContext';
import { useMarkNotificationsRead } from '../api/notifications';
import { getDestination } from './destination';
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
      const { name, params } = getDestination(subject, user);
      // The tabs are already at the bottom of the stack. Other screens open above a running call.
      navigationRef.dispatch(
        CommonActions.navigate(name, params, { pop: name === 'DoctorTabs' }),
      );
    },
    [markRead, navigationRef, user],
  );
}
