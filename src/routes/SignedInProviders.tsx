import type { PropsWithChildren, ReactElement } from 'react';

import { ChatProvider } from '../contexts/ChatContext';
import { NotificationEffects } from '../services/notifications/NotificationEffects';

/** The feature providers of a signed-in user. They remount when the user changes. */
export function SignedInProviders({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ChatProvider>
      <NotificationEffects />
      {children}
    </ChatProvider>
  );
}
