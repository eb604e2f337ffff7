import type { Schemas } from '../../services/api/types';
import { buildScheduleRows } from './scheduleRows';

type Appointment = Schemas['Appointment'];

const NOW = Date.parse('2027-03-08T16:00:00+02:00');

function buildAppointment(
  wallClockStart: string,
  overrides: Partial<Appointment> = {},
): Appointment {
  const startsAt = `${wallClockStart}:00+02:00`;
  return {
    status: 'confirmed',
    starts_at: startsAt,
    join_opens_at: new Date(Date.parse(startsAt) - 10 * 60_000).toISOString(),
    join_closes_at: new Date(Date.parse(startsAt) + 30 * 60_000).toISOString(),
    is_doctor_absent: false,
    ...overrides,
  } as Appointment;
}

function describeRows(...appointments: Appointment[]): (string | null)[] {
  return buildScheduleRows(appointments, NOW).map(row =>
    row.isFeatured ? 'featured' : row.heading,
  );
}

test("features today's next visit and heads the rest by day", () => {
  expect(
    describeRows(
      buildAppointment('2027-03-08T17:00'),
      buildAppointment('2027-03-08T18:00'),
      buildAppointment('2027-03-08T23:30'),
      buildAppointment('2027-03-09T00:00'),
    ),
  ).toEqual(['featured', 'later_today', null, 'day']);
});

test('features every visit that can be joined now', () => {
  expect(
    describeRows(
      buildAppointment('2027-03-08T15:45'),
      buildAppointment('2027-03-08T16:00'),
    ),
  ).toEqual(['featured', 'featured']);
});

test('does not feature a visit on a later day', () => {
  expect(describeRows(buildAppointment('2027-03-09T17:00'))).toEqual(['day']);
});

test('does not feature a visit that the doctor cannot attend', () => {
  expect(
    describeRows(
      buildAppointment('2027-03-08T17:00', { is_doctor_absent: true }),
    ),
  ).toEqual(['day']);
});
