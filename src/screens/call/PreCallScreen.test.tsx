import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { openPreCall, setAppState } from '../../../dev/call/testSteps';
import { createVisit, type TestVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import type { Permission } from '../../services/device/permissions';

const server = setUpTestServer();
let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(server);
  await server.setClock(visit.appointment.starts_at);
});

async function renderPreCall(blockedPermission?: Permission) {
  const services = await renderApp(server, {
    user: visit.patient,
    configureServices: ({ permissions }) =>
      blockedPermission && permissions.setStatus(blockedPermission, 'blocked'),
  });
  await openPreCall('patient');
  return services;
}

test('Denied permission', async () => {
  const { permissions } = await renderPreCall('camera');

  expect(
    await screen.findByText(/needs the camera so that you can be seen/),
  ).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(permissions.openSettings).toHaveBeenCalled();
});

test('checks a denied permission again on return from the settings', async () => {
  const { permissions } = await renderPreCall('camera');
  await screen.findByText('Camera access is off');

  permissions.setStatus('camera', 'granted');
  await setAppState('active');

  expect(await screen.findByTestId('local-video')).toBeOnTheScreen();
  expect(screen.queryByText('Camera access is off')).not.toBeOnTheScreen();
});

test('joins with audio only when the camera is denied', async () => {
  const { call } = await renderPreCall('camera');

  await pressButton('Join with audio only');

  await screen.findByText('Video is off for both of you.');
  expect(call.local.webRtc.getSentKinds()).toEqual(['audio']);
});

test('does not join without the microphone', async () => {
  await renderPreCall('microphone');

  expect(
    await screen.findByRole('button', { name: 'Allow the microphone to join' }),
  ).toBeDisabled();
});

test('carries the mute setting into the call', async () => {
  await renderPreCall();

  await pressButton('Mute');
  await pressButton('Join call');

  expect(await screen.findByText('You’re muted')).toBeOnTheScreen();
});

test('shows when the doctor starts waiting', async () => {
  await renderPreCall();
  await screen.findByText('Dr. Mona Hassan isn’t in the call yet');

  await visit.doctor.api.post('/appointments/{id}/join', {
    path: { id: visit.appointment.id },
  });

  expect(
    await screen.findByText('Dr. Mona Hassan is waiting for you'),
  ).toBeOnTheScreen();
});

test('rates the connection from the settings, without a visit', async () => {
  await renderApp(server, { user: visit.patient });

  await userEvent.press(await screen.findByText('Settings'));
  await userEvent.press(await screen.findByText('Check camera and connection'));

  expect(await screen.findByText(/^(Good|Fair|Poor)$/)).toBeOnTheScreen();
});

test('releases the camera when the user goes back', async () => {
  const { call } = await renderPreCall();
  await screen.findByTestId('local-video');

  await pressButton('Back');

  expect(call.local.webRtc.openStreams.size).toBe(0);
});

test('releases the camera while the app is in the background', async () => {
  const { call } = await renderPreCall();
  await screen.findByTestId('local-video');

  await setAppState('background');

  await waitFor(() => expect(call.local.webRtc.openStreams.size).toBe(0));
});

test('keeps the camera open when the user joins', async () => {
  const { call } = await renderPreCall();
  await screen.findByTestId('local-video');
  const releaseStream = jest.spyOn(call.local.webRtc, 'releaseStream');

  await pressButton('Join call');

  await screen.findByTestId('remote-video');
  expect(releaseStream).not.toHaveBeenCalled();
});
