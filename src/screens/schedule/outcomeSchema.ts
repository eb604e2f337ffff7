import * as v from 'valibot';

import type { Schemas } from '../../services/api/types';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../utils/schemas';

type Prescription = Schemas['Prescription'];

export type OutcomeValues = Omit<
  Schemas['OutcomeRequest'],
  'corrects_outcome_id'
>;

export const OUTCOME_LIMITS = {
  diagnosis: 2000,
  advice: 4000,
  followUp: 2000,
  prescriptionCount: 30,
  drug: 200,
  dose: 200,
  duration: 100,
} as const;

const prescriptionSchema = v.pipe(
  v.object({
    drug: createOptionalTextSchema(OUTCOME_LIMITS.drug),
    dose: createOptionalTextSchema(OUTCOME_LIMITS.dose),
    duration: createOptionalTextSchema(OUTCOME_LIMITS.duration),
  }),
  v.forward(
    v.check(
      prescription => prescription.drug !== '' || isBlank(prescription),
      'required',
    ),
    ['drug'],
  ),
);

/** What signing needs. A draft may be incomplete. */
export const signableOutcomeSchema = v.object({
  diagnosis: createRequiredTextSchema(OUTCOME_LIMITS.diagnosis),
  prescriptions: v.array(prescriptionSchema),
  advice: createOptionalTextSchema(OUTCOME_LIMITS.advice),
  follow_up: createOptionalTextSchema(OUTCOME_LIMITS.followUp),
});

/** Picks the written content of `source`, without the prescriptions that were left blank. */
export function getOutcomeValues(
  source: OutcomeValues | undefined,
): OutcomeValues {
  return {
    diagnosis: source?.diagnosis ?? '',
    prescriptions: (source?.prescriptions ?? [])
      .filter(prescription => !isBlank(prescription))
      .map(({ drug, dose, duration }) => ({ drug, dose, duration })),
    advice: source?.advice ?? '',
    follow_up: source?.follow_up ?? '',
  };
}

function isBlank({ drug, dose, duration }: Prescription): boolean {
  return `${drug}${dose}${duration}`.trim() === '';
}
