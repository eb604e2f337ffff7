import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOnline } from '../../contexts/ApiContext';
import { isConnectionError } from '../../services/api/apiError';
import { useSaveCredentialsDraft } from '../../services/api/credentials';
import {
  convertToDraft,
  hasInvalidText,
  type CredentialsForm,
} from './credentialsSchema';

type DraftStatus = 'unchanged' | 'saving' | 'saved' | 'invalid' | 'failed';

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
  // A save replaces the whole draft, so it would erase an invalid field's last valid text.
  const isInvalid = hasInvalidText(values);
  const canSave = isEnabled && isOnline && !isInvalid;
  const [initialDraft] = useState(draft);
  const { mutate, error, isIdle, isPending, variables } =
    useSaveCredentialsDraft();
  const needsSave =
    JSON.stringify(draft) !== JSON.stringify(variables ?? initialDraft) ||
    isConnectionError(error);

  useEffect(() => {
    if (!canSave || !needsSave) {
      return undefined;
    }
    const saveDraft = (): void => mutate(draft);
    const timer = setTimeout(saveDraft, DEBOUNCE_MS);
    const removeListener = navigation.addListener('beforeRemove', saveDraft);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [canSave, draft, mutate, navigation, needsSave]);

  if (isInvalid) {
    return 'invalid';
  }
  if (error || (needsSave && !isOnline)) {
    return 'failed';
  }
  if (needsSave || isPending) {
    return 'saving';
  }
  return isIdle ? 'unchanged' : 'saved';
}
