import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useUserStorage } from '../../contexts/SessionContext';
import type { MessageDraft } from '../../services/chat/messageQueue';

export const EMPTY_DRAFT: MessageDraft = { body: '' };

/** The thread's unsent text and image. It is stored encrypted, so it outlives the screen and the app. */
export function useMessageDraft(
  threadId: string,
): [MessageDraft, (draft: MessageDraft) => void] {
  const { crashReports } = useServices();
  const storage = useUserStorage();
  const [draft, setDraft] = useState<MessageDraft | null>(null);
  const storageKey = `messageDraft.${threadId}`;

  useEffect(() => {
    storage
      .read<MessageDraft>(storageKey)
      // What the user typed during the read takes precedence.
      .then(storedDraft => setDraft(typedDraft => typedDraft ?? storedDraft))
      .catch((error: unknown) => crashReports.reportError(error));
  }, [crashReports, storage, storageKey]);

  function saveDraft(nextDraft: MessageDraft): void {
    setDraft(nextDraft);
    storage
      .write(storageKey, nextDraft)
      .catch((error: unknown) => crashReports.reportError(error));
  }

  return [draft ?? EMPTY_DRAFT, saveDraft];
}
