import type { Schemas } from '../services/api/types';

/** The languages that a doctor can list, in display order. */
export const LANGUAGES = [
  'ar',
  'en',
  'fr',
  'de',
  'it',
  'es',
] as const satisfies Schemas['Language'][];
