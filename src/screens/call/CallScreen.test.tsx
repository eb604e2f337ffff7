import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openPreCall, setAppState } from '../../../dev/call/testSteps';
import { createVisit, type TestVisit } from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { ApiError } from '../../services/api/apiError';
import { MINUTE_MS } from '../../utils/time';

const server = setUpTestServer();
let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(server);
  await server.setClock(visit.appointment.starts_at);
});

async function renderCall(
  role: 'patient' | 'doctor',
  configureServices?: (services: FakeServices) => void,
) {
  const services = await renderApp(server, {
    user: visit[role],
    configureServices,
  });
  await openPreCall(role);
  await pressButton('Join call');
  return services;
}

async function renderConnectedCall(role: 'patient' | 'doctor' = 'patient') {
  const services = await renderCall(role);
  await screen.findByTestId('remote-video');
  return services;
}

test('Audio-only switch', async () => {
  const { call } = await renderConnectedCall();
  call.setNetwork('poor');
  await screen.findByText('Your connection is weak');

  await pressButton('Switch to audio only');

  await waitFor(() =>
    expect(call.remote.webRtc.getSentKinds()).toEqual(['audio']),
  );
  expect(call.local.webRtc.getSentKinds()).toEqual(['audio']);
  expect(screen.queryByTestId('remote-video')).not.toBeOnTheScreen();
});

test('keeps video when the prompt is declined', async () => {
  const { call } = await renderConnectedCall();
  call.setNetwork('poor');

  await pressButton('Keep video');

  expect(screen.queryByText('Your connection is weak')).not.toBeOnTheScreen();
  expect(call.local.webRtc.getSentKinds()).toEqual(['audio', 'video']);
});

test('starts the call when the doctor joins the waiting patient', async () => {
  const { call } = await renderCall('patient', services => {
    services.call.isOtherSideWaiting = false;
  });
  await screen.findByText('Waiting for Dr. Mona Hassan');

  await act(() => call.joinOtherSide());

  expect(await screen.findByTestId('remote-video')).toBeOnTheScreen();
});

test('flips to the back camera', async () => {
  const { call } = await renderConnectedCall();

  await pressButton('Flip camera');

  await waitFor(() =>
    expect(
      [...call.local.webRtc.openStreams].map(stream => stream.id).sort(),
    ).toEqual(['environment', 'microphone']),
  );
});

test('shows the time since the call connected', async () => {
  await renderConnectedCall();
  const laterTime = Date.now() + 10 * MINUTE_MS;

  const getNow = jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  try {
    expect(
      await screen.findByRole('timer', { name: /^Call length 10:\d\d$/ }),
    ).toBeOnTheScreen();
  } finally {
    getNow.mockRestore();
  }
});

test('shows a paused camera instead of a frozen frame', async () => {
  const { call } = await renderConnectedCall();

  await act(() => call.remoteSession?.setInBackground(true));

  expect(await screen.findByText('Camera paused')).toBeOnTheScreen();
  expect(screen.queryByTestId('remote-video')).not.toBeOnTheScreen();
});

test('sends only audio while the app is in the background', async () => {
  const { call } = await renderConnectedCall();

  await setAppState('background');

  await waitFor(() =>
    expect(call.local.webRtc.getSentKinds()).toEqual(['audio']),
  );
});

test('offers to rejoin a dropped call', async () => {
  const { call } = await renderConnectedCall();
  jest.useFakeTimers();
  await act(async () => {
    call.setNetwork('offline');
    await jest.advanceTimersByTimeAsync(60_000);
  });
  jest.useRealTimers();
  expect(screen.getByText('Call dropped, rejoin')).toBeOnTheScreen();

  call.setNetwork('good');
  await pressButton('Rejoin');

  expect(await screen.findByTestId('remote-video')).toBeOnTheScreen();
});

test('keeps the call running under the chat', async () => {
  const { call } = await renderConnectedCall();

  await pressButton('Open chat');

  await screen.findByPlaceholderText('Write a message');
  expect(call.local.webRtc.getSentKinds()).toEqual(['audio', 'video']);
});

test('asks before the back button ends the call', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { call } = await renderConnectedCall();

  await act(() =>
    addBackListener.mock.calls.forEach(([_event, listener]) =>
      listener({ type: 'hardwareBackPress', timeStamp: 0 }),
    ),
  );

  expect(await screen.findByText('Leave the call?')).toBeOnTheScreen();
  expect(call.local.webRtc.getSentKinds()).toEqual(['audio', 'video']);
});

test('returns the doctor to the visit after hanging up', async () => {
  await visit.patient.api.post('/appointments/{id}/join', {
    path: { id: visit.appointment.id },
  });
  await renderConnectedCall('doctor');

  await pressButton('Hang up');

  expect(
    await screen.findByRole('button', { name: 'Rejoin call' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(visit.appointment.reason)).toBeOnTheScreen();
});

test('explains a join that the server refuses', async () => {
  const refusal = new ApiError(
    { code: 'join_closed', message: 'the call is closed' },
    409,
  );

  await renderCall('patient', ({ call }) => {
    const startCall = call.startCall.bind(call);
    call.startCall = options =>
      startCall({ ...options, requestAccess: () => Promise.reject(refusal) });
  });

  expect(
    await screen.findByText('The time to join this call has passed.'),
  ).toBeOnTheScreen();
});
