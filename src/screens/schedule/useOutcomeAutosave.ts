import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useUserStorage } from '../../contexts/SessionContext';
import type { RootStackParamList } from '../../routes/types';
import { useSaveOutcomeDraft } from '../../services/api/outcomes';
import { queryKeys } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import type { OutcomeValues } from './outcomeSchema';

const AUTOSAVE_DELAY_MS = 1000;

export type DraftTarget = RootStackParamList['OutcomeEditor'];

function getStorageKey({
  appointmentId,
  correctsOutcomeId,
}: DraftTarget): string {
  return `outcomeDraft.${correctsOutcomeId ?? appointmentId}`;
}

/** Text that an earlier editor left on the device before the server had it, or null. */
export function useUnsentDraft(
  target: DraftTarget,
): UseQueryResult<OutcomeValues | null> {
  const storage = useUserStorage();
  const storageKey = getStorageKey(target);
  return useQuery({
    queryKey: [...queryKeys.outcomes, 'unsent', storageKey],
    queryFn: () => storage.read<OutcomeValues>(storageKey).catch(() => null),
    staleTime: 'static',
    gcTime: 0,
  });
}

interface AutosaveOptions {
  target: DraftTarget;
  values: OutcomeValues;
  /** The content that needs no saving when the editor opens. */
  baselineValues: OutcomeValues;
  isPaused: boolean;
}

interface OutcomeAutosave {
  /** `local`: the device has changes that the server could not be given yet. */
  status: 'saved' | 'saving' | 'local';
  saveNow: () => Promise<Schemas['Outcome']>;
  deleteUnsentDraft: () => Promise<void>;
}

/**
 * Writes each change to encrypted storage at once, and to the server after a pause in typing, on
 * reconnection and on unmount. The stored copy is deleted when the server has the same content.
 */
export function useOutcomeAutosave(options: AutosaveOptions): OutcomeAutosave {
  const { target, values, baselineValues, isPaused } = options;
  const storage = useUserStorage();
  const { crashReports } = useServices();
  const isOnline = useIsOnline();
  const saveDraft = useSaveOutcomeDraft(target.appointmentId);
  const [savedContent, setSavedContent] = useState(() =>
    JSON.stringify(baselineValues),
  );
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const storageKey = getStorageKey(target);
  const content = JSON.stringify(values);
  const hasUnsentChanges = content !== savedContent;
  const shouldSend = hasUnsentChanges && isOnline && !isPaused;

  async function saveNow(): Promise<Schemas['Outcome']> {
    // A second save would make the previewed version stale.
    clearTimeout(timer.current);
    const draft = await saveDraft.mutateAsync({
      ...values,
      corrects_outcome_id: target.correctsOutcomeId,
    });
    setSavedContent(content);
    return draft;
  }

  const deleteUnsentDraft = (): Promise<void> => storage.remove(storageKey);

  const updateStoredCopy = useEffectEvent(() => {
    const update = hasUnsentChanges
      ? storage.write(storageKey, values)
      : deleteUnsentDraft();
    update.catch((error: unknown) => crashReports.reportError(error));
  });
  useEffect(() => updateStoredCopy(), [content, savedContent]);

  // A failure shows as the `local` status, and the next change or reconnection retries.
  const sendInBackground = useEffectEvent(
    () => void saveNow().catch(() => undefined),
  );
  useEffect(() => {
    if (shouldSend) {
      timer.current = setTimeout(() => sendInBackground(), AUTOSAVE_DELAY_MS);
    }
    return () => clearTimeout(timer.current);
  }, [shouldSend, content]);

  const sendOnUnmount = useEffectEvent(() => {
    if (shouldSend) {
      saveNow()
        .then(deleteUnsentDraft)
        .catch(() => undefined);
    }
  });
  useEffect(() => () => sendOnUnmount(), []);

  const unsentStatus = isOnline && !saveDraft.isError ? 'saving' : 'local';
  return {
    status: hasUnsentChanges ? unsentStatus : 'saved',
    saveNow,
    deleteUnsentDraft,
  };
}
