import type { Schemas } from '../../services/api/types';
import { toEpochMs } from '../../utils/time';

// These decide which actions a doctor is offered. The server enforces the rules.

type Appointment = Schemas['Appointment'];

/** Whether both sides have joined, which is what completing and signing need. */
export function isVisitHeld(appointment: Appointment): boolean {
  return (
    appointment.status === 'completed' ||
    (appointment.status === 'in_progress' &&
      appointment.patient_joined_at !== undefined &&
      appointment.doctor_joined_at !== undefined)
  );
}

/** Returns the action that closes a running visit, or null while neither is possible. */
export function getClosingAction(
  appointment: Appointment,
  now: number,
): 'complete' | 'no-show' | null {
  if (
    appointment.status !== 'in_progress' ||
    appointment.doctor_joined_at === undefined
  ) {
    return null;
  }
  if (appointment.patient_joined_at !== undefined) {
    return 'complete';
  }
  return now >= toEpochMs(appointment.no_show_opens_at) ? 'no-show' : null;
}

function isUpcoming({ status }: Appointment): boolean {
  return ['pending_payment', 'payment_submitted', 'confirmed'].includes(status);
}

export function canReportAbsence(appointment: Appointment): boolean {
  return isUpcoming(appointment) && !appointment.is_doctor_absent;
}

export function hasReportedAbsence(appointment: Appointment): boolean {
  return isUpcoming(appointment) && appointment.is_doctor_absent;
}

/** False for a booking that ended before the visit, which leaves no thread and no record to open. */
export function isBookingValid({ status }: Appointment): boolean {
  return status !== 'cancelled' && status !== 'expired';
}

export function isPatientWaiting(appointment: Appointment): boolean {
  return (
    appointment.status === 'in_progress' && appointment.is_other_side_in_call
  );
}

/** A deleted patient has no name, and no record to sign an outcome into. */
export function needsOutcome({
  status,
  outcome_id,
  patient,
}: Appointment): boolean {
  return (
    status === 'completed' &&
    outcome_id === undefined &&
    patient.full_name !== ''
  );
}
