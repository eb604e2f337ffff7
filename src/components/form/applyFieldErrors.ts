import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { isApiError } from '../../services/api/apiError';

/** Shows the server's field errors at their fields, and returns whether `error` had any. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): boolean {
  const fieldErrors = isApiError(error) ? Object.entries(error.fields) : [];
  fieldErrors.forEach(([name, code], index) => {
    setError(
      name as FieldPath<Values>,
      { type: 'server', message: code },
      { shouldFocus: index === 0 },
    );
  });
  return fieldErrors.length > 0;
}
