import type { Schemas } from '../../services/api/types';
import { getJoinState, isHoldExpired } from '../../utils/appointment';

type Appointment = Schemas['Appointment'];

/** An appointment's status as its patient experiences it: finer than `status`, and moved by the clock. */
export type AppointmentStage =
  | 'paymentDue'
  | 'paymentRejected'
  | 'inReview'
  | 'doctorAbsent'
  | 'confirmed'
  | 'joinOpen'
  | 'doctorWaiting'
  | 'rejoinOpen'
  | 'joinClosed'
  | 'awaitingOutcome'
  | 'outcomeReady'
  | 'missed'
  | 'expired'
  | 'cancelled';

/** Whether the appointment is booked and its call has not started. Only then can it be changed. */
export function isAwaitingVisit(
  appointment: Appointment,
  now: number,
): boolean {
  const { status } = appointment;
  const isBooked =
    status === 'pending_payment' ||
    status === 'payment_submitted' ||
    status === 'confirmed';
  return isBooked && !isHoldExpired(appointment, now);
}

/** Returns the deadline to send a receipt, while the hold's clock runs. */
export function findHoldDeadline(
  appointment: Appointment,
  now: number,
): string | undefined {
  const isHeld =
    appointment.status === 'pending_payment' &&
    !isHoldExpired(appointment, now);
  return isHeld ? appointment.hold_expires_at : undefined;
}

export function needsRefundDestination({ refund }: Appointment): boolean {
  return refund?.status === 'due' && !refund.destination;
}

export function getAppointmentStage(
  appointment: Appointment,
  now: number,
): AppointmentStage {
  if (appointment.is_doctor_absent && isAwaitingVisit(appointment, now)) {
    return 'doctorAbsent';
  }
  switch (appointment.status) {
    case 'pending_payment':
      if (isHoldExpired(appointment, now)) {
        return 'expired';
      }
      return appointment.payment?.status === 'rejected'
        ? 'paymentRejected'
        : 'paymentDue';
    case 'payment_submitted':
      return 'inReview';
    case 'confirmed':
    case 'in_progress':
      return getCallStage(appointment, now);
    case 'completed':
      return appointment.outcome_id ? 'outcomeReady' : 'awaitingOutcome';
    case 'no_show':
      return 'missed';
    case 'cancelled':
    case 'expired':
      return appointment.status;
  }
}

function getCallStage(appointment: Appointment, now: number): AppointmentStage {
  const joinState = getJoinState(appointment, now);
  if (joinState === 'not_open') {
    return 'confirmed';
  }
  if (joinState !== 'open') {
    return 'joinClosed';
  }
  if (appointment.is_other_side_in_call) {
    return 'doctorWaiting';
  }
  return appointment.patient_joined_at ? 'rejoinOpen' : 'joinOpen';
}
