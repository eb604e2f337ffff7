import type { Page } from '@playwright/test';

import type { ScriptedCallService } from '../../dev/call/scriptedCallService';
import { addMinutes } from '../../dev/testing/appointments';
import { createPatient } from '../../dev/testing/users';
import type { Permission } from '../../src/services/device/permissions';
import { encodePressData } from '../../src/services/notifications/pressData';
import { createDueVisit, openPreCall } from '../call/callFlow';
import { createCaptureSteps } from '../support/captureSteps';
import { openTab, pressButton, setOnline } from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

const JOIN_ROUTE = /\/join$/;
const CHECK_ROUTE = /\/connection-check$/;

/** Opens the pre-call check on the scripted call, whose network and other side the scenario drives. */
async function openScriptedPreCall(
  { server, openApp, i18n }: ScenarioContext,
  role: 'patient' | 'doctor',
  preparePreCall?: (page: Page) => Promise<unknown>,
) {
  const visit = await createDueVisit(server);
  const page = await openApp({
    user: visit[role],
    parameters: { call: 'scripted' },
    preparePage: newPage => newPage.clock.install(),
  });
  await page.waitForFunction(() => window.preview);
  const call = await page.evaluateHandle(() =>
    Object.assign(window.preview.call as ScriptedCallService, { script: [] }),
  );
  await preparePreCall?.(page);
  await openPreCall(page, role, i18n);
  return { visit, page, call };
}

function blockPermission(page: Page, permission: Permission): Promise<void> {
  return page.evaluate(
    name => window.preview.permissions.setStatus(name, 'blocked'),
    permission,
  );
}

defineScenario('pre-call check', async context => {
  const { server, i18n } = context;
  const { visit, page } = await openScriptedPreCall(
    context,
    'patient',
    newPage => stallRequests(newPage, CHECK_ROUTE),
  );
  const { captureText } = createCaptureSteps(context, page);
  // The app learns the server's time from responses, and a connectivity change causes some.
  const setClock = async (instant: string | number): Promise<void> => {
    await server.setClock(instant);
    await setOnline(page, true);
  };
  const reopen = async (): Promise<void> => {
    await pressButton(page, i18n.t('actions.back'));
    await pressButton(page, i18n.t('call:preCall.join'));
  };
  await captureText('01-checking', i18n.t('call:devices.checking'));

  await page.unroute(CHECK_ROUTE);
  await blockPermission(page, 'camera');
  await reopen();
  await captureText('04-camera-denied', i18n.t('call:permission.cameraTitle'));

  await blockPermission(page, 'microphone');
  await reopen();
  await captureText('05-both-denied', i18n.t('call:permission.bothTitle'));

  await setOnline(page, false);
  await captureText('06-offline', i18n.t('call:preCall.offline'));

  await page.evaluate(() => {
    window.preview.connectivity.setOnline(true);
    window.preview.permissions.setStatus('camera', 'granted');
    window.preview.permissions.setStatus('microphone', 'granted');
  });
  await reopen();
  await setClock(addMinutes(visit.appointment.starts_at, -30));
  await captureText(
    '07-not-open',
    i18n.t('call:preCall.opensAt', { time: '' }).trim(),
  );

  await setClock(visit.appointment.starts_at);
  await visit.doctor.api.post('/appointments/{id}/join', {
    path: { id: visit.appointment.id },
  });
  await captureText(
    '02-doctor-waiting',
    i18n.t('call:preCall.otherWaiting', { name: '' }).trim(),
  );

  await pressButton(page, i18n.t('call:controls.mute'));
  await pressButton(page, i18n.t('call:controls.cameraOff'));
  await captureText('03-muted-camera-off', i18n.t('call:preCall.previewOff'));

  await setClock(addMinutes(visit.appointment.join_closes_at, 1));
  await captureText('07-closed', i18n.t('call:preCall.closed'));
});

defineScenario('connection check', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({
    user: await createPatient(server),
    parameters: { call: 'scripted' },
  });
  const { captureText } = createCaptureSteps(context, page);
  await openTab(page, i18n.t('navigation:tabs.Settings'));
  await failRequests(page, CHECK_ROUTE);
  await page.getByText(i18n.t('settings:connectionCheck')).click();
  await captureText('08-unreachable', i18n.t('call:preCall.unreachable'));

  await page.route(CHECK_ROUTE, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: '',
    }),
  );
  await pressButton(page, i18n.t('call:preCall.checkAgain'));
  await captureText('09-poor', i18n.t('call:preCall.weakConnection'));
});

defineScenario('a call', async context => {
  const { i18n } = context;
  const { page, call } = await openScriptedPreCall(context, 'patient');
  const { captureText } = createCaptureSteps(context, page);
  await call.evaluate(service => (service.isOtherSideWaiting = false));
  await pressButton(page, i18n.t('call:preCall.join'));
  await captureText(
    '11-waiting-for-doctor',
    i18n.t('call:stage.waitingForDoctorHint', { context: 'female' }),
  );

  await call.evaluate(service => service.joinOtherSide());
  await captureText('14-connected', i18n.t('call:quality.good'));

  await call.evaluate(service => {
    service.setNetwork('fair');
    service.remoteSession?.updateSettings({ isMuted: true, isCameraOff: true });
  });
  await pressButton(page, i18n.t('call:controls.mute'));
  await pressButton(page, i18n.t('call:controls.speakerOff'));
  await captureText('15-muted-camera-off', i18n.t('call:quality.fair'));
  await pressButton(page, i18n.t('call:controls.unmute'));
  await pressButton(page, i18n.t('call:controls.speakerOn'));

  await call.evaluate(service => {
    service.remoteSession?.updateSettings({
      isMuted: false,
      isCameraOff: false,
    });
    service.remoteSession?.setInBackground(true);
  });
  await captureText('16-camera-paused', i18n.t('call:stage.cameraPaused'));

  await call.evaluate(service => {
    service.remoteSession?.setInBackground(false);
    service.setNetwork('poor');
  });
  await captureText('17-audio-only-prompt', i18n.t('call:suggestion.title'));

  await call.evaluate(service => service.setNetwork('congested'));
  await captureText(
    '18-video-suspended',
    i18n.t('call:stage.videoSuspendedHint'),
  );

  await pressButton(page, i18n.t('call:controls.audioOnly'));
  await captureText('19-audio-only', i18n.t('call:stage.audioOnlyHint'));

  await blockPermission(page, 'camera');
  await pressButton(page, i18n.t('call:controls.cameraOn'));
  await captureText(
    '20-camera-denied',
    i18n.t('call:permission.inCallMessage'),
  );
  await pressButton(page, i18n.t('actions.cancel'));

  await call.evaluate(service => service.remoteSession?.hangUp());
  await captureText(
    '23-other-side-left',
    i18n.t('call:stage.leftHint', { context: 'female' }),
  );

  await pressButton(page, i18n.t('call:controls.hangUp'));
  await captureText('24-ended', i18n.t('call:ended.hungUp.title'));
});

defineScenario('a call that fails', async context => {
  const { i18n } = context;
  const { page, call } = await openScriptedPreCall(context, 'doctor');
  const { captureText } = createCaptureSteps(context, page);
  const rejoin = (): Promise<void> =>
    pressButton(page, i18n.t('call:ended.rejoin'));
  await call.evaluate(service => (service.isOtherSideWaiting = false));
  await stallRequests(page, JOIN_ROUTE);
  await pressButton(page, i18n.t('call:preCall.join'));
  await captureText('10-joining', i18n.t('call:stage.joining'));
  await captureText('27-join-failed', i18n.t('call:ended.joinFailedTitle'));
  await page.unroute(JOIN_ROUTE);

  await call.evaluate(
    service => (service.local.webRtc.failingDevice = 'audio'),
  );
  await rejoin();
  await captureText(
    '28-microphone-failed',
    i18n.t('call:ended.microphoneFailed.title'),
  );

  await call.evaluate(service => (service.local.webRtc.failingDevice = null));
  await rejoin();
  await captureText(
    '12-waiting-for-patient',
    i18n.t('call:stage.waiting', { name: 'Omar Fathy' }),
  );

  await call.evaluate(service => {
    service.local.webRtc.setNetwork('offline');
    service.joinOtherSide();
  });
  await captureText(
    '13-connecting',
    i18n.t('call:stage.connecting', { name: 'Omar Fathy' }),
  );

  await call.evaluate(service => service.setNetwork('good'));
  await page.getByTestId('remote-video').waitFor();
  // A browser has no back button to intercept, and this notification also leaves the screen.
  await page.evaluate(
    data => window.preview.localNotifications.pressNotification({ data }),
    encodePressData({ kind: 'reassigned_from_you' }),
  );
  await captureText('29-leave-confirmation', i18n.t('call:leave.title'));
  await pressButton(page, i18n.t('call:leave.stay'));

  await call.evaluate(service => service.setNetwork('offline'));
  await captureText('21-reconnecting', i18n.t('call:stage.reconnecting'));

  await page.clock.fastForward(60_000);
  await captureText('22-dropped', i18n.t('call:ended.dropped.title'));

  await call.evaluate(service => {
    service.setNetwork('good');
    service.isOtherSideWaiting = true;
  });
  await rejoin();
  await page.getByTestId('remote-video').waitFor();
  await call.evaluate(service => service.joinFromSecondDevice());
  await captureText('25-replaced', i18n.t('call:ended.replaced.title'));

  await call.evaluate(service => (service.local.socket.isVisitClosed = true));
  await rejoin();
  await captureText('26-visit-closed', i18n.t('call:ended.visitClosed.title'));
});

defineScenario('a call that is cut short', async context => {
  const { server, i18n } = context;
  const { visit, page, call } = await openScriptedPreCall(context, 'patient');
  const { captureText } = createCaptureSteps(context, page);
  await pressButton(page, i18n.t('call:preCall.join'));
  await page.getByTestId('remote-video').waitFor();

  await call.evaluate(service => service.local.startCall('patient').hangUp());
  await captureText('30-superseded', i18n.t('call:ended.superseded.message'));

  await pressButton(page, i18n.t('call:ended.rejoin'));
  await page.getByTestId('remote-video').waitFor();
  await call.evaluate(service => service.setNetwork('offline'));
  await page.getByText(i18n.t('call:stage.reconnecting')).waitFor();
  await server.setClock(addMinutes(visit.appointment.ends_at, 60));
  await page.clock.fastForward('02:00:00');
  await captureText(
    '31-dropped-too-late',
    i18n.t('call:ended.droppedLate.message'),
  );
});
