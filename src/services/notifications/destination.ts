import type { RootStackParamList } from '../../routes/types';
import type { Schemas } from '../api/types';
import type { NotificationSubject } from './pressData';

export type Destination = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

const INBOX: Destination = { name: 'Notifications' };

/** Returns the screen that `subject` is about, among those that the navigator of `user` has. */
export function getDestination(
  subject: NotificationSubject,
  user: Pick<Schemas['User'], 'role' | 'is_staff'>,
): Destination {
  const {
    kind,
    appointment_id: appointmentId,
    outcome_id: outcomeId,
    thread_id: threadId,
  } = subject;
  if (user.is_staff || user.role === null) {
    return INBOX;
  }
  if (threadId) {
    return { name: 'Thread', params: { threadId } };
  }
  if (outcomeId) {
    return { name: 'Outcome', params: { outcomeId } };
  }
  if (appointmentId && kind === 'call_waiting') {
    return { name: 'PreCall', params: { appointmentId } };
  }
  return user.role === 'doctor'
    ? getDoctorDestination(subject)
    : getPatientDestination(subject);
}

function getPatientDestination({
  kind,
  appointment_id: appointmentId,
}: NotificationSubject): Destination {
  if (!appointmentId) {
    return INBOX;
  }
  const needsPayment = kind === 'payment_rejected' || kind === 'hold_deadline';
  return {
    name: needsPayment ? 'Payment' : 'AppointmentDetail',
    params: { appointmentId },
  };
}

function getDoctorDestination({
  kind,
  appointment_id: appointmentId,
}: NotificationSubject): Destination {
  if (kind === 'reassigned_from_you') {
    // The previous doctor can no longer open the appointment.
    return { name: 'DoctorTabs', params: { screen: 'Schedule' } };
  }
  return appointmentId
    ? { name: 'Visit', params: { appointmentId } }
    : { name: 'DoctorTabs', params: { screen: 'DoctorProfile' } };
}
