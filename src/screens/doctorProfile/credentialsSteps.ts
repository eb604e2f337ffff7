import type { CredentialsFieldName } from './credentialsSchema';

export const STEPS = ['personal', 'license', 'practice', 'review'] as const;

export type Step = (typeof STEPS)[number];

export const fieldsByStep: Record<Step, CredentialsFieldName[]> = {
  personal: ['full_name_ar', 'full_name_en', 'sex', 'photo_path'],
  license: ['specialty_id', 'syndicate_no', 'license_image_path'],
  practice: ['years_experience', 'fee_egp', 'languages', 'bio_ar', 'bio_en'],
  review: [],
};

/** Returns the first step with a field for which `isMatch` holds, or `review` without one. */
export function findStep(
  isMatch: (name: CredentialsFieldName) => boolean,
): Step {
  return STEPS.find(step => fieldsByStep[step].some(isMatch)) ?? 'review';
}
