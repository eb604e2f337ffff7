import { getDestination, type Destination } from './destination';
import type { NotificationSubject } from './pressData';

const patient = { role: 'patient', is_staff: false } as const;
const doctor = { role: 'doctor', is_staff: false } as const;
const params = { appointmentId: 'visit' };

test.each<[NotificationSubject, Destination]>([
  [
    { kind: 'payment_confirmed', appointment_id: 'visit' },
    { name: 'AppointmentDetail', params },
  ],
  [
    { kind: 'payment_rejected', appointment_id: 'visit' },
    { name: 'Payment', params },
  ],
  [
    { kind: 'hold_deadline', appointment_id: 'visit' },
    { name: 'Payment', params },
  ],
  [
    { kind: 'call_waiting', appointment_id: 'visit' },
    { name: 'PreCall', params },
  ],
  [
    { kind: 'outcome_signed', appointment_id: 'visit', outcome_id: 'outcome' },
    { name: 'Outcome', params: { outcomeId: 'outcome' } },
  ],
  [
    { kind: 'message_received', thread_id: 'thread' },
    { name: 'Thread', params: { threadId: 'thread' } },
  ],
])('a patient’s %j opens %j', (subject, expected) => {
  expect(getDestination(subject, patient)).toEqual(expected);
});

test.each<[NotificationSubject, Destination]>([
  [
    { kind: 'appointment_booked', appointment_id: 'visit' },
    { name: 'Visit', params },
  ],
  [
    { kind: 'join_opens', appointment_id: 'visit' },
    { name: 'Visit', params },
  ],
  [
    { kind: 'reassigned_from_you', appointment_id: 'visit' },
    { name: 'DoctorTabs', params: { screen: 'Schedule' } },
  ],
  [
    { kind: 'credentials_rejected' },
    { name: 'DoctorTabs', params: { screen: 'DoctorProfile' } },
  ],
])('a doctor’s %j opens %j', (subject, expected) => {
  expect(getDestination(subject, doctor)).toEqual(expected);
});

test('staff go to the inbox, since their navigator has no visit screens', () => {
  const subject: NotificationSubject = {
    kind: 'payment_confirmed',
    appointment_id: 'visit',
  };

  expect(getDestination(subject, { ...patient, is_staff: true })).toEqual({
    name: 'Notifications',
  });
});
