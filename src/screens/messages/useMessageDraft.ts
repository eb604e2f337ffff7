import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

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
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const isEditedSinceFocusRef = useRef(false);
  const storageKey = `messageDraft.${threadId}`;

  // The same thread can be open higher in the stack, where its draft may have been changed or sent.
  useFocusEffect(
    useCallback(() => {
      isEditedSinceFocusRef.current = false;
      storage
        .read<MessageDraft>(storageKey)
        .then(storedDraft => {
          if (storedDraft && !isEditedSinceFocusRef.current) {
            setDraft(storedDraft);
          }
        })
        .catch((error: unknown) => crashReports.reportError(error));
    }, [crashReports, storage, storageKey]),
  );

  function saveDraft(nextDraft: MessageDraft): void {
    isEditedSinceFocusRef.current = true;
    setDraft(nextDraft);
    storage
      .write(storageKey, nextDraft)
      .catch((error: unknown) => crashReports.reportError(error));
  }

  return [draft, saveDraft];
}
