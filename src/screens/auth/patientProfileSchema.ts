import * as v from 'valibot';

import type { Schemas } from '../../services/api/types';
import { normalizePhone } from '../../utils/phone';
import { createRequiredTextSchema } from '../../utils/schemas';

export const MINIMUM_AGE_YEARS = 18;
const MAX_NAME_LENGTH = 100;

export interface PatientProfileValues {
  full_name: string;
  birth_date: string;
  sex: string;
  phone: string;
  has_consented: boolean;
}

/** `latestBirthDate` is the YYYY-MM-DD birth date of someone who comes of age today. */
export function createPatientProfileSchema(
  latestBirthDate: string,
): v.GenericSchema<PatientProfileValues, Schemas['PatientProfileRequest']> {
  return v.object({
    full_name: createRequiredTextSchema(MAX_NAME_LENGTH),
    birth_date: v.pipe(
      v.string(),
      v.nonEmpty('required'),
      v.check(birthDate => birthDate <= latestBirthDate, 'underage'),
    ),
    sex: v.pipe(v.string(), v.picklist(['female', 'male'], 'required')),
    phone: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('required'),
      v.transform(normalizePhone),
      v.string('invalid_phone'),
    ),
    has_consented: v.pipe(v.boolean(), v.value(true, 'consent_required')),
  });
}
