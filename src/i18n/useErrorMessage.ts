import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../services/api/apiError';
import type { Schemas } from '../services/api/types';
import { errors } from './en/errors';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    // A newer server can send a code that this version does not know.
    error =>
      t(
        `codes.${isApiError(error) && error.code in errors.codes ? error.code : 'unknown'}`,
      ),
    [t],
  );
}

function isFieldErrorCode(
  message: string,
): message is Schemas['FieldErrorCode'] {
  return message in errors.fields;
}

/** Returns a function that translates a FieldErrorCode. Any other `message` is already translated. */
export function useFieldErrorMessage(): (message?: string) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (message = 'invalid') =>
      isFieldErrorCode(message) ? t(`fields.${message}`) : message,
    [t],
  );
}
