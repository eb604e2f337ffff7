import { act, screen, userEvent } from '@testing-library/react-native';

import { createVisit } from '../../dev/testing/appointments';
import type { FakeServices } from '../../dev/testing/createFakeServices';
import { setUpRequestInterceptor } from '../../dev/testing/interceptRequests';
import { renderApp } from '../../dev/testing/renderApp';
import { openTab, pressButton } from '../../dev/testing/screenActions';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createThread } from '../../dev/testing/threads';
import { createDoctor, createStaff } from '../../dev/testing/users';
import { encodePressData } from '../services/notifications/pressData';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

/**
 * Lets the server apply each write whose path matches `pathPattern`, and holds its reply. The
 * returned function delivers the reply, and resolves when the app has handled it.
 */
function holdReply(pathPattern: RegExp): () => Promise<void> {
  let resolveRelease = (): void => undefined;
  const release = new Promise<void>(resolve => {
    resolveRelease = resolve;
  });
  interceptor.setHandler(async ({ method, url = '' }, sendRequest) => {
    const response = await sendRequest();
    if (method !== 'get' && pathPattern.test(url)) {
      await release;
    }
    return response;
  });
  return () =>
    act(async () => {
      resolveRelease();
      // The query client notifies its observers in a timer.
      await new Promise(resolve => setImmediate(resolve));
      await new Promise(resolve => setTimeout(resolve, 0));
    });
}

describe('the release of a hold that is too close to move', () => {
  async function releaseHold(): Promise<() => Promise<void>> {
    await server.setClock('2027-03-12T10:00:00+02:00');
    const { patient } = await createVisit(server, {
      status: 'pending_payment',
      startsAt: '2027-03-12T17:00:00+02:00',
    });
    await renderApp(server, { user: patient });
    await openTab('Appointments');
    await pressButton('Pay EGP 450');
    await pressButton(/Switch to Sun 14 Mar/);
    const deliverReply = holdReply(/\/cancel$/);
    await pressButton('Switch time');
    await screen.findByText('This time is no longer held');
    return deliverReply;
  }

  test('opens the new booking when its reply follows the refetch', async () => {
    const deliverReply = await releaseHold();

    await deliverReply();

    expect(
      await screen.findByText('Confirm and hold this time'),
    ).toBeOnTheScreen();
  });

  test('keeps the tabs when the patient has gone back before its reply', async () => {
    const deliverReply = await releaseHold();
    await pressButton('Back');

    await deliverReply();

    expect(screen.getByRole('tab', { name: 'Appointments' })).toBeOnTheScreen();
  });
});

describe('a thread that a notification opens during a request', () => {
  async function openThread(
    services: FakeServices,
    threadId: string,
  ): Promise<void> {
    await act(() =>
      services.localNotifications.pressNotification({
        data: encodePressData({
          kind: 'message_received',
          thread_id: threadId,
        }),
      }),
    );
    await screen.findByLabelText('Write a message');
  }

  async function openThreadWhileRescheduling(): Promise<() => Promise<void>> {
    const { patient, threadId } = await createThread(server, {
      startsAt: '2027-03-10T15:00:00+02:00',
    });
    const services = await renderApp(server, { user: patient });
    await openTab('Appointments');
    await pressButton('Details');
    await pressButton(/Reschedule/);
    await userEvent.press(
      await screen.findByRole('radio', { name: /4:00.PM/ }),
    );
    const deliverReply = holdReply(/\/reschedule$/);
    await pressButton(/Move to/);
    await openThread(services, threadId);
    return deliverReply;
  }

  async function openThreadWhileBooking(): Promise<() => Promise<void>> {
    const { patient, threadId } = await createThread(server, {
      startsAt: '2027-03-10T15:00:00+02:00',
    });
    const services = await renderApp(server, { user: patient });
    await pressButton(/2:00.PM/);
    const deliverReply = holdReply(/^\/appointments$/);
    await pressButton('Confirm and hold this time');
    await openThread(services, threadId);
    return deliverReply;
  }

  test('stays open when a reschedule is answered', async () => {
    const deliverReply = await openThreadWhileRescheduling();

    await deliverReply();

    await screen.findByText('Appointment moved');
    expect(screen.getByLabelText('Write a message')).toBeOnTheScreen();
  });

  test('leads back to the moved appointment, not to the picker', async () => {
    const deliverReply = await openThreadWhileRescheduling();
    await deliverReply();
    await screen.findByText('Appointment moved');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Reschedule/ }),
    ).toBeOnTheScreen();
  });

  test('leads back to the payment of a booking', async () => {
    const deliverReply = await openThreadWhileBooking();
    await deliverReply();

    await pressButton('Back');

    expect(
      await screen.findByText(/Your time is held until/),
    ).toBeOnTheScreen();
  });
});

test('the reply to a payment confirmation does not close the appointment that staff opened since', async () => {
  await createVisit(server, { status: 'payment_submitted' });
  await renderApp(server, { user: await createStaff(server) });
  await pressButton(/^Payments,/);
  await pressButton(/Omar Fathy/);
  const deliverReply = holdReply(/\/confirm$/);
  await pressButton('Confirm payment');
  await pressButton(/Open the appointment/);
  await screen.findByText('Call the patient');

  await deliverReply();

  expect(screen.getByText('Call the patient')).toBeOnTheScreen();
});

test('the reply to a submission of credentials does not hide a later approval', async () => {
  const doctor = await createDoctor(server, { status: 'rejected' });
  const staff = await createStaff(server);
  await renderApp(server, { user: doctor });
  await openTab(/Profile/);
  await pressButton('Review and resubmit');
  await pressButton('Fix and resubmit');
  const deliverReply = holdReply(/^\/me\/credentials$/);
  await pressButton('Resubmit');
  await screen.findByText('We’re checking your license');
  await staff.api.post('/staff/doctors/{id}/approve', {
    path: { id: doctor.id },
    body: {},
  });
  await screen.findByText('You’re verified');

  await deliverReply();

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
});
