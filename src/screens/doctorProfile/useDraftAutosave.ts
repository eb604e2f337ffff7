import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOnline } from '../../contexts/ApiContext';
import { isConnectionError } from '../../services/api/apiError';
import { useSaveCredentialsDraft } from '../../services/api/credentials';
import { convertToDraft, type CredentialsForm } from './credentialsSchema';

export type DraftStatus = 'unchanged' | 'saving' | 'saved' | 'failed';

const DEBOUNCE_MS = 800;

/** Saves the form as a draft when typing pauses, on reconnection, and when the screen is left. */
export function useDraftAutosave(
  control: CredentialsForm['control'],
  isEnabled: boolean,
): DraftStatus {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const values = useWatch({ control });
  const draft = useMemo(() => convertToDraft(values), [values]);
  const [initialDraft] = useState(draft);
  const { mutate, error, isIdle, isPending, variables } =
    useSaveCredentialsDraft();
  const needsSave =
    JSON.stringify(draft) !== JSON.stringify(variables ?? initialDraft) ||
    isConnectionError(error);

  useEffect(() => {
    if (!isEnabled || !isOnline || !needsSave) {
      return undefined;
    }
    const saveDraft = (): void => mutate(draft);
    const timer = setTimeout(saveDraft, DEBOUNCE_MS);
    const removeListener = navigation.addListener('beforeRemove', saveDraft);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [draft, isEnabled, isOnline, mutate, navigation, needsSave]);

  if (error || (needsSave && !isOnline)) {
    return 'failed';
  }
  if (needsSave || isPending) {
    return 'saving';
  }
  return isIdle ? 'unchanged' : 'saved';
}
