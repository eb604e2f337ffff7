import type { Schemas } from '../../services/api/types';

export type VerificationState = Schemas['DoctorStatus'] | 'revoked';

export function getVerificationState(
  credentials: Schemas['Credentials'],
): VerificationState {
  return credentials.is_revoked ? 'revoked' : credentials.status;
}
