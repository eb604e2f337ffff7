import {
  act,
  cleanup,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp, type RenderOptions } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createThread, sendMessages } from '../../../dev/testing/threads';
import { createPatient } from '../../../dev/testing/users';
import { runBackgroundSync } from './backgroundSync';

const server = setUpTestServer();

async function openSettings(options: RenderOptions): Promise<FakeServices> {
  const services = await renderApp(server, options);
  await userEvent.press(await screen.findByText('Settings'));
  return services;
}

async function setNotificationSwitch(value: boolean): Promise<void> {
  await fireEvent(
    await screen.findByRole('switch', {
      name: 'Notifications',
      disabled: false,
    }),
    'valueChange',
    value,
  );
}

async function startOptedIn(options: RenderOptions): Promise<FakeServices> {
  const services = await openSettings(options);
  await setNotificationSwitch(true);
  await screen.findByRole('switch', {
    name: 'Notifications',
    checked: true,
    disabled: false,
  });
  return services;
}

function listDisplayedTitles({ localNotifications }: FakeServices): string[] {
  return localNotifications
    .getDisplayed()
    .map(notification => notification.title);
}

function listReminderBodies({ localNotifications }: FakeServices): string[] {
  return localNotifications.getScheduled().map(reminder => reminder.body);
}

describe('display', () => {
  test('a push is displayed once, although a sync also finds it', async () => {
    const patient = await createPatient(server);
    const services = await startOptedIn({ user: patient });
    await act(() => createVisit(server, { patient }));
    await waitFor(() =>
      expect(listDisplayedTitles(services)).toEqual(['Payment confirmed']),
    );

    await services.backgroundFetch.runTask();

    expect(listDisplayedTitles(services)).toEqual(['Payment confirmed']);
  });

  test('a notification that arrived while the app was closed is displayed at launch', async () => {
    const patient = await createPatient(server);
    const { deviceStorage } = await startOptedIn({ user: patient });
    await cleanup();
    await createVisit(server, { patient });

    const services = await renderApp(server, { deviceStorage });

    await waitFor(() =>
      expect(listDisplayedTitles(services)).toEqual(['Payment confirmed']),
    );
  });

  test('the background task displays a message notification without its text', async () => {
    const { patient, doctor, threadId } = await createThread(server);
    const services = await startOptedIn({ user: patient });
    await cleanup();
    await sendMessages(server, doctor, threadId, ['Your pressure is high']);

    await runBackgroundSync(services);

    expect(services.localNotifications.getDisplayed()).toMatchObject([
      { title: 'New message', body: 'Your doctor wrote to you.' },
    ]);
  });

  test('the background task displays nothing without the opt-in', async () => {
    const { patient } = await createVisit(server);
    const services = await openSettings({ user: patient });

    await runBackgroundSync(services);

    expect(listDisplayedTitles(services)).toEqual([]);
  });

  test('the background task neither fetches nor signs out while the phone is locked', async () => {
    const patient = await createPatient(server);
    const services = await startOptedIn({ user: patient });
    await cleanup();
    await createVisit(server, { patient });
    services.secureStorage.getItem.mockRejectedValueOnce(
      new Error('device is locked'),
    );

    await runBackgroundSync(services);

    expect(listDisplayedTitles(services)).toEqual([]);
    expect(services.deviceStorage.secureItems.size).toBeGreaterThan(0);
  });

  test('opting in does not replay the inbox', async () => {
    const { patient } = await createVisit(server);
    const services = await startOptedIn({ user: patient });

    await runBackgroundSync(services);

    expect(listDisplayedTitles(services)).toEqual([]);
  });

  test('the press that launches the app opens the thread', async () => {
    const { patient, doctor, threadId } = await createThread(server);
    const closedApp = await startOptedIn({ user: patient });
    await cleanup();
    await sendMessages(server, doctor, threadId, ['Hello']);
    await runBackgroundSync(closedApp);

    await renderApp(server, {
      deviceStorage: closedApp.deviceStorage,
      configureServices: ({ localNotifications }) =>
        closedApp.localNotifications
          .getDisplayed()
          .forEach(localNotifications.pressNotification),
    });

    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });
});

describe('opt-in', () => {
  test('a blocked permission is explained, with a link to the system settings', async () => {
    const { permissions } = await openSettings({
      user: await createPatient(server),
    });
    permissions.setStatus('notifications', 'blocked');
    await setNotificationSwitch(true);

    await userEvent.press(await screen.findByText('Open settings'));

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  test('declining the invitation hides it without a system prompt', async () => {
    const { patient } = await createThread(server);
    const { permissions } = await renderApp(server, { user: patient });
    await userEvent.press(await screen.findByText('Messages'));

    await userEvent.press(await screen.findByText('Not now'));

    await waitFor(() =>
      expect(screen.queryByText('Never miss a visit')).not.toBeOnTheScreen(),
    );
    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });
});

describe('reminders', () => {
  test('a visit that is moved and then cancelled has reminders for the new time only, then none', async () => {
    const { patient, appointment } = await createVisit(server);
    const path = { id: appointment.id };
    const services = await startOptedIn({ user: patient });
    await waitFor(() =>
      expect(listReminderBodies(services)).toEqual(
        Array(3).fill(expect.stringMatching(/5:00\sPM/)),
      ),
    );

    await patient.api.post('/appointments/{id}/reschedule', {
      path,
      body: { starts_at: '2027-03-09T19:30:00+02:00' },
    });
    await waitFor(() =>
      expect(listReminderBodies(services)).toEqual(
        Array(3).fill(expect.stringMatching(/7:30\sPM/)),
      ),
    );

    await patient.api.post('/appointments/{id}/cancel', { path });
    await waitFor(() => expect(listReminderBodies(services)).toEqual([]));
  });

  test('opting out cancels the reminders', async () => {
    const { patient } = await createVisit(server);
    const services = await startOptedIn({ user: patient });
    await waitFor(() => expect(listReminderBodies(services)).toHaveLength(3));

    await setNotificationSwitch(false);

    await waitFor(() => expect(listReminderBodies(services)).toEqual([]));
  });
});
