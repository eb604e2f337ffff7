import {
  joinCall,
  openPhonePair,
  openPreCall,
  startCall,
} from '../call/callFlow';
import {
  expectAudioAndVideo,
  expectAudioOnly,
  installMediaProbe,
} from '../call/mediaProbe';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Audio-only switch, with real throttled media', async ({
  server,
  openApp,
}) => {
  const { patientPage, doctorPage, shapePatientNetwork } = await startCall(
    server,
    openApp,
  );

  await shapePatientNetwork({ kilobitsPerSecond: 60, lossPercent: 5 });
  await expect(patientPage.getByText('Your connection is weak')).toBeVisible({
    timeout: 60_000,
  });
  await pressButton(patientPage, 'Switch to audio only');

  await expect(
    doctorPage.getByText('Omar Fathy switched to audio only.'),
  ).toBeVisible({ timeout: 60_000 });
  await expectAudioOnly(patientPage, doctorPage);
});

test('video returns in both directions after audio only', async ({
  server,
  openApp,
}) => {
  const { patientPage, doctorPage } = await startCall(server, openApp);
  await pressButton(doctorPage, 'Switch to audio only');
  await expectAudioOnly(patientPage, doctorPage);

  await pressButton(doctorPage, 'Back to video');

  await expectAudioAndVideo(patientPage, doctorPage);
});

test('a server restart does not end the media', async ({ server, openApp }) => {
  const { patientPage, doctorPage } = await startCall(server, openApp);

  await server.restart(() => expectAudioAndVideo(patientPage, doctorPage));
  await pressButton(patientPage, 'Mute');

  await expect(doctorPage.getByText('Omar Fathy is muted')).toBeVisible({
    timeout: 60_000,
  });
  await expectAudioAndVideo(patientPage, doctorPage);
});

test('media returns after the network was lost', async ({
  server,
  openApp,
}) => {
  const { patientPage, doctorPage, shapePatientNetwork } = await startCall(
    server,
    openApp,
  );
  await shapePatientNetwork({ isOffline: true });
  await expect(patientPage.getByText('Reconnecting…')).toBeVisible({
    timeout: 40_000,
  });

  await shapePatientNetwork({});

  await expectAudioAndVideo(patientPage, doctorPage);
});

test('a second device takes over the call', async ({ server, openApp }) => {
  // Three cameras run at once.
  test.slow();
  const { visit, patientPage, doctorPage } = await openPhonePair(
    server,
    openApp,
  );
  const secondPage = await openApp({
    user: visit.patient,
    preparePage: installMediaProbe,
  });
  await openPreCall(secondPage, 'patient');
  await joinCall(patientPage, doctorPage);

  await pressButton(secondPage, 'Join call');

  await expect(
    patientPage.getByText('You joined from another device'),
  ).toBeVisible({ timeout: 60_000 });
  await expectAudioAndVideo(secondPage, doctorPage);
});
