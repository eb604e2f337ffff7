import type { Schemas } from '../../src/services/api/types';
import type { DevServer } from './devServer';
import {
  createDoctor,
  createPatient,
  createStaff,
  uploadSampleImage,
  type TestUser,
} from './users';

/** The Monday after `INITIAL_TIME`, 32 hours later. */
export const DEFAULT_START = '2027-03-08T17:00:00+02:00';

export interface VisitOptions {
  status?: Schemas['AppointmentStatus'];
  patient?: TestUser;
  doctor?: TestUser;
  startsAt?: string;
  reason?: string;
}

export interface TestVisit {
  patient: TestUser;
  doctor: TestUser;
  /** The appointment as its patient sees it. */
  appointment: Schemas['Appointment'];
}

export function addMinutes(instant: string, minutes: number): number {
  return Date.parse(instant) + minutes * 60_000;
}

/**
 * Books an appointment and takes it to `status` (`confirmed` by default) through the API.
 * `expired`, `in_progress`, `completed` and `no_show` move the server's clock forward.
 */
export async function createVisit(
  server: DevServer,
  options: VisitOptions = {},
): Promise<TestVisit> {
  const patient = options.patient ?? (await createPatient(server));
  const doctor = options.doctor ?? (await createDoctor(server));
  const { fee_egp } = await patient.api.get('/doctors/{id}', {
    path: { id: doctor.id },
  });
  const booked = await patient.api.post('/appointments', {
    body: {
      doctor_id: doctor.id,
      starts_at: options.startsAt ?? DEFAULT_START,
      reason: options.reason ?? 'Headaches and high readings for two weeks.',
      fee_egp,
    },
  });

  await advanceVisit(
    server,
    { patient, doctor, appointment: booked },
    options.status ?? 'confirmed',
  );
  const appointment = await patient.api.get('/appointments/{id}', {
    path: { id: booked.id },
  });
  return { patient, doctor, appointment };
}

export async function submitProof({
  patient,
  appointment,
}: TestVisit): Promise<Schemas['Payment']> {
  return patient.api.post('/appointments/{id}/payments', {
    path: { id: appointment.id },
    body: {
      proof_path: await uploadSampleImage(patient, 'payment_proof'),
      method: 'wallet',
      sender: '01012345678',
    },
  });
}

export async function signOutcome(
  { doctor, appointment }: TestVisit,
  content: Partial<Schemas['OutcomeRequest']> = {},
): Promise<Schemas['Outcome']> {
  const draft = await doctor.api.post('/appointments/{id}/outcomes', {
    path: { id: appointment.id },
    body: {
      diagnosis: 'High blood pressure, stage 1',
      advice: 'Less salt, and a 30-minute walk on five days a week.',
      prescriptions: [
        { drug: 'Amlodipine', dose: '5 mg, once a day', duration: '30 days' },
      ],
      follow_up: 'In two weeks, with home readings.',
      ...content,
    },
  });
  return doctor.api.post('/outcomes/{id}/sign', { path: { id: draft.id } });
}

async function advanceVisit(
  server: DevServer,
  visit: TestVisit,
  status: Schemas['AppointmentStatus'],
): Promise<void> {
  const { patient, doctor, appointment } = visit;
  const path = { id: appointment.id };

  switch (status) {
    case 'pending_payment':
      break;
    case 'expired':
      await server.setClock(
        addMinutes(appointment.hold_expires_at ?? appointment.starts_at, 1),
      );
      break;
    case 'payment_submitted':
      await submitProof(visit);
      break;
    case 'confirmed': {
      const payment = await submitProof(visit);
      const staff = await createStaff(server);
      await staff.api.post('/staff/payments/{id}/confirm', {
        path: { id: payment.id },
      });
      break;
    }
    case 'cancelled':
      await advanceVisit(server, visit, 'confirmed');
      await patient.api.post('/appointments/{id}/cancel', { path });
      break;
    case 'in_progress':
      await advanceVisit(server, visit, 'confirmed');
      await server.setClock(appointment.starts_at);
      await patient.api.post('/appointments/{id}/join', { path });
      await doctor.api.post('/appointments/{id}/join', { path });
      break;
    case 'completed':
      await advanceVisit(server, visit, 'in_progress');
      await server.setClock(appointment.ends_at);
      await doctor.api.post('/appointments/{id}/complete', { path });
      break;
    case 'no_show':
      await advanceVisit(server, visit, 'confirmed');
      await server.setClock(appointment.no_show_opens_at);
      await doctor.api.post('/appointments/{id}/join', { path });
      await doctor.api.post('/appointments/{id}/no-show', { path });
      break;
  }
}
