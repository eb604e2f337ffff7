import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createChatService } from '../services/chat/chatService';
import type { MessageQueue } from '../services/chat/messageQueue';
import { useActiveSession } from './ActiveSessionContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [MessageQueueContext, useMessageQueue] =
  createRequiredContext<MessageQueue>('MessageQueueContext');

export { useMessageQueue };

/** Sends and receives the signed-in user's messages, whichever screen is open. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const session = useActiveSession();
  const [chat] = useState(() => createChatService(services, session));

  useEffect(() => chat.start(), [chat]);

  return (
    <MessageQueueContext value={chat.queue}>{children}</MessageQueueContext>
  );
}
