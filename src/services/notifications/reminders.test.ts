import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/testing/createFakeServices';
import { createI18n } from '../../i18n/createI18n';
import { createApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { generateEncryptionKey } from '../session/cipher';
import {
  createUserStorage,
  type ClosableUserStorage,
} from '../session/userStorage';
import type { DeviceContext } from './deviceContext';
import { writeNotificationPreference } from './preference';
import { deriveReminders, scheduleReminders } from './reminders';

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

describe('scheduleReminders', () => {
  let services: FakeServices;
  let storage: ClosableUserStorage;
  let context: DeviceContext;

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    services = createFakeServices({ apiUrl: '' });
    services.permissions.setStatus('notifications', 'granted');
    storage = createUserStorage(services.storage, generateEncryptionKey());
    await writeNotificationPreference(storage, {
      isEnabled: true,
      pushToken: 'token',
    });
    context = {
      services,
      storage,
      api: createApiClient({ baseUrl: '' }),
      role: 'patient',
      i18n: createI18n('en'),
    };
  });
  afterEach(() => jest.useRealTimers());

  test('keeps a trigger that the system is late to fire', async () => {
    await scheduleReminders(context, [hold], 0);
    jest.setSystemTime(Date.parse('2027-03-08T08:05:00+02:00'));

    await scheduleReminders(context, [hold], 0);

    expect(services.localNotifications.getScheduled()).toHaveLength(1);
  });

  test('cancels the trigger of an earlier time when the new one has just passed', async () => {
    await scheduleReminders(context, [hold], 0);
    const movedHold = { ...hold, hold_expires_at: '2027-03-07T09:55:00+02:00' };

    await scheduleReminders(context, [movedHold], 0);

    expect(services.localNotifications.getScheduled()).toEqual([]);
  });

  test('leaves no reminder after a sign-out during the scheduling', async () => {
    const { localNotifications } = services;
    jest
      .spyOn(localNotifications, 'getScheduledIds')
      .mockImplementationOnce(() => storage.close().then(() => []));

    await scheduleReminders(context, [buildAppointment()], 0);

    expect(localNotifications.getScheduled()).toEqual([]);
  });
});
