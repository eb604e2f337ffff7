import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import type { Schemas } from '../../services/api/types';
import { normalizeDigits } from '../../utils/digits';
import { LANGUAGES } from '../../utils/languages';
import {
  createIntegerSchema,
  createRequiredTextSchema,
} from '../../utils/schemas';

export const SEXES = ['female', 'male'] as const;
export const MAX_BIO_LENGTH = 1000;
export const MAX_FEE_EGP = 20_000;
const MAX_NAME_LENGTH = 100;
const MAX_SYNDICATE_DIGITS = 8;
const MAX_YEARS_EXPERIENCE = 70;

export const credentialsSchema = v.object({
  full_name_ar: createRequiredTextSchema(MAX_NAME_LENGTH),
  full_name_en: createRequiredTextSchema(MAX_NAME_LENGTH),
  sex: v.picklist(SEXES, 'required'),
  photo_path: v.pipe(
    v.string(),
    v.transform(path => path || undefined),
  ),
  specialty_id: v.number('required'),
  syndicate_no: v.pipe(
    v.string(),
    v.transform(text => normalizeDigits(text).replace(/\s/g, '')),
    v.nonEmpty('required'),
    v.regex(/^\d*$/, 'invalid'),
    v.maxLength(MAX_SYNDICATE_DIGITS, 'too_large'),
  ),
  license_image_path: v.pipe(v.string(), v.nonEmpty('required')),
  years_experience: createIntegerSchema(0, MAX_YEARS_EXPERIENCE),
  fee_egp: createIntegerSchema(1, MAX_FEE_EGP),
  languages: v.pipe(v.array(v.picklist(LANGUAGES)), v.nonEmpty('required')),
  bio_ar: createRequiredTextSchema(MAX_BIO_LENGTH),
  bio_en: createRequiredTextSchema(MAX_BIO_LENGTH),
});

export type CredentialsValues = v.InferInput<typeof credentialsSchema>;
export type CredentialsOutput = v.InferOutput<typeof credentialsSchema>;
export type CredentialsFieldName = keyof CredentialsValues;
export type CredentialsForm = UseFormReturn<
  CredentialsValues,
  unknown,
  CredentialsOutput
>;

/** The fields that staff check against the license. */
export const REVIEWED_FIELDS = [
  'full_name_ar',
  'full_name_en',
  'specialty_id',
  'syndicate_no',
  'license_image_path',
] as const;

export function hasReviewedChange(
  saved: Schemas['CredentialsDraft'],
  request: Schemas['CredentialsRequest'],
): boolean {
  return REVIEWED_FIELDS.some(name => saved[name] !== request[name]);
}

export function convertToFormValues(
  saved: Schemas['CredentialsDraft'],
  formatDigits: (text: string) => string,
): DefaultValues<CredentialsValues> {
  return {
    full_name_ar: saved.full_name_ar ?? '',
    full_name_en: saved.full_name_en ?? '',
    sex: saved.sex,
    photo_path: saved.photo_path ?? '',
    specialty_id: saved.specialty_id,
    syndicate_no: formatDigits(saved.syndicate_no ?? ''),
    license_image_path: saved.license_image_path ?? '',
    years_experience: formatDigits(String(saved.years_experience ?? '')),
    fee_egp: formatDigits(String(saved.fee_egp ?? '')),
    languages: saved.languages ?? ['ar'],
    bio_ar: saved.bio_ar ?? '',
    bio_en: saved.bio_en ?? '',
  };
}

/** Returns the fields of `values` that are valid so far. */
export function convertToDraft(
  values: Partial<CredentialsValues>,
): Schemas['CredentialsDraft'] {
  return Object.fromEntries(
    Object.entries(credentialsSchema.entries).flatMap(([name, schema]) => {
      const result = v.safeParse(schema, values[name as CredentialsFieldName]);
      return result.success ? [[name, result.output]] : [];
    }),
  );
}

/** Whether `values` holds typed text that `convertToDraft` would leave out. */
export function hasInvalidText(values: Partial<CredentialsValues>): boolean {
  const draft = convertToDraft(values);
  return Object.entries(values).some(
    ([name, value]) =>
      typeof value === 'string' && value.trim() !== '' && !(name in draft),
  );
}
