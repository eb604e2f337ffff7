import type { Schemas } from '../../src/services/api/types';
import { submitProof, type TestVisit } from './appointments';
import type { DevServer } from './devServer';
import { createDoctor, createStaff, type TestUser } from './users';

export const REJECT_REASON = 'The amount on the receipt is EGP 400.';

/** Submits a proof for an unpaid visit, and has staff reject it. */
export async function rejectProof(
  server: DevServer,
  visit: TestVisit,
  reason: string = REJECT_REASON,
): Promise<void> {
  const payment = await submitProof(visit);
  const staff = await createStaff(server);
  await staff.api.post('/staff/payments/{id}/reject', {
    path: { id: payment.id },
    body: { reason },
  });
}

export async function changeFee(
  doctor: TestUser,
  feeEgp: number,
): Promise<void> {
  // A verified doctor's credentials have every field that the request needs.
  const credentials = (await doctor.api.get(
    '/me/credentials',
  )) as Schemas['CredentialsRequest'];
  await doctor.api.put('/me/credentials', {
    body: { ...credentials, fee_egp: feeEgp },
  });
}

export async function reportAbsence({
  doctor,
  appointment,
}: TestVisit): Promise<void> {
  await doctor.api.post('/appointments/{id}/absence', {
    path: { id: appointment.id },
  });
}

/** Has staff propose a new doctor, Karim Adel, for the visit. */
export async function proposeDoctor(
  server: DevServer,
  { appointment }: TestVisit,
): Promise<TestUser> {
  const doctor = await createDoctor(server, {
    credentials: {
      full_name_ar: 'كريم عادل',
      full_name_en: 'Karim Adel',
      sex: 'male',
      years_experience: 9,
    },
  });
  const staff = await createStaff(server);
  await staff.api.post('/staff/reassignments', {
    body: { appointment_id: appointment.id, to_doctor_id: doctor.id },
  });
  return doctor;
}

/** Has staff send the visit's due refund, which needs a saved destination. */
export async function sendRefund(
  server: DevServer,
  { patient, appointment }: TestVisit,
): Promise<void> {
  const { refund } = await patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
  if (!refund) {
    throw new Error(`appointment ${appointment.id} has no refund`);
  }
  const staff = await createStaff(server);
  await staff.api.post('/staff/refunds/{id}/mark-sent', {
    path: { id: refund.id },
    body: refund.destination,
  });
}
