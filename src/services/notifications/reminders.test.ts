import type { Schemas } from '../api/types';
import { deriveReminders } from './reminders';

const NOW = Date.parse('2027-03-07T09:00:00+02:00');

function buildAppointment(
  changes: Partial<Schemas['Appointment']> = {},
): Schemas['Appointment'] {
  return {
    id: 'visit',
    status: 'confirmed',
    starts_at: '2027-03-08T17:00:00+02:00',
    join_opens_at: '2027-03-08T16:50:00+02:00',
    is_doctor_absent: false,
    ...changes,
  } as Schemas['Appointment'];
}

const hold = buildAppointment({
  status: 'pending_payment',
  hold_expires_at: '2027-03-08T09:00:00+02:00',
});

test('a confirmed visit has reminders 24 hours before, 1 hour before and when Join opens', () => {
  expect(deriveReminders([buildAppointment()], 'patient', NOW)).toMatchObject([
    { kind: 'day_before', dueAt: Date.parse('2027-03-07T17:00:00+02:00') },
    { kind: 'hour_before', dueAt: Date.parse('2027-03-08T16:00:00+02:00') },
    { kind: 'join_opens', dueAt: Date.parse('2027-03-08T16:50:00+02:00') },
  ]);
});

test('an unpaid hold has one reminder, an hour before its deadline', () => {
  expect(deriveReminders([hold], 'patient', NOW)).toMatchObject([
    { kind: 'hold_deadline', dueAt: Date.parse('2027-03-08T08:00:00+02:00') },
  ]);
});

test('a doctor has no reminder for an unpaid hold', () => {
  expect(deriveReminders([hold], 'doctor', NOW)).toEqual([]);
});

test('a visit that the doctor cannot attend has no reminder', () => {
  expect(
    deriveReminders(
      [buildAppointment({ is_doctor_absent: true })],
      'patient',
      NOW,
    ),
  ).toEqual([]);
});

test('past reminders are left out', () => {
  const now = Date.parse('2027-03-08T16:00:00+02:00');

  expect(deriveReminders([buildAppointment()], 'patient', now)).toMatchObject([
    { kind: 'join_opens' },
  ]);
});

test('the count stays under the 50 triggers that Android allows', () => {
  const appointments = Array.from({ length: 30 }, (_item, index) =>
    buildAppointment({ id: `visit-${index}` }),
  );

  expect(deriveReminders(appointments, 'doctor', NOW).length).toBeLessThan(50);
});
