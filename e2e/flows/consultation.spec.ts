import type { Page } from '@playwright/test';

import {
  createDoctor,
  createPatient,
  createStaff,
} from '../../dev/testing/users';
import { openPreCall } from '../call/callFlow';
import { expectAudioAndVideo, installMediaProbe } from '../call/mediaProbe';
import { findControl, pressButton, waitForText } from '../support/controls';
import { test } from '../support/fixtures';

const FIRST_SLOT = { label: /2:00\sPM/, startsAt: '2027-03-07T14:00:00+02:00' };

test('a patient books and pays, staff confirm, and both sides see and hear each other', async ({
  server,
  openApp,
}) => {
  const doctor = await createDoctor(server);
  const patientPage = await openApp({
    user: await createPatient(server),
    preparePage: page => installMediaProbe(page),
  });
  await pressButton(patientPage, FIRST_SLOT.label);
  await patientPage.getByLabel('Reason for the visit').fill('Palpitations');
  await pressButton(patientPage, 'Confirm and hold this time');
  await sendReceipt(patientPage);

  const staffPage = await openApp({ user: await createStaff(server) });
  await pressButton(staffPage, /Omar Fathy/);
  await pressButton(staffPage, 'Confirm payment');
  await waitForText(patientPage, 'Payment confirmed');

  await server.setClock(FIRST_SLOT.startsAt);
  await patientPage.reload();
  await openPreCall(patientPage, 'patient');
  await pressButton(patientPage, 'Join call');
  const doctorPage = await openApp({
    user: doctor,
    preparePage: page => installMediaProbe(page),
  });
  await openPreCall(doctorPage, 'doctor');
  await pressButton(doctorPage, 'Join call');

  await expectAudioAndVideo(patientPage, doctorPage);
});

async function sendReceipt(page: Page): Promise<void> {
  await pressButton(page, 'Choose a screenshot or take a photo');
  const fileChooserOpened = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from your photos');
  const fileChooser = await fileChooserOpened;
  await fileChooser.setFiles({
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await findControl(page, 'button', 'Change image').waitFor();
  await page
    .getByLabel('Your InstaPay address or number')
    .fill('omar@instapay');
  await pressButton(page, 'Send receipt');
  await waitForText(page, 'We have your receipt');
}
