import type { ApiError } from '../services/api/apiError';
import type { Schemas } from '../services/api/types';

/** Makes the type check fail when the contract gains a code that has no translation. */
export interface ErrorTexts {
  codes: Record<ApiError['code'], string>;
  fields: Record<Schemas['FieldErrorCode'], string>;
}
