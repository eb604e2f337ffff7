import type { Page } from '@playwright/test';

import { createPatient, createStaff, signIn } from '../../dev/testing/users';
import { createI18n } from '../../src/i18n/createI18n';
import {
  fillLicenseStep,
  fillPersonalStep,
  fillPracticeStep,
  pickDateTime,
  uploadLicense,
} from '../doctorProfile/credentialsFlow';
import {
  findControl,
  openTab,
  pressButton,
  waitForText,
} from '../support/controls';
import { test } from '../support/fixtures';

const i18n = createI18n('en');

test('a new doctor is rejected, resubmits, is approved, sets hours and is booked', async ({
  server,
  openApp,
}) => {
  test.slow();
  const doctorPage = await openApp({ user: await signIn(server) });
  const staffPage = await openApp({ user: await createStaff(server) });

  await test.step('the doctor sends credentials', async () => {
    await doctorPage.getByText('I am a doctor').click();
    await pressButton(doctorPage, 'Continue');
    await sendCredentials(doctorPage);
    await waitForText(doctorPage, 'We’re checking your license');
  });

  await test.step('staff reject them', async () => {
    await pressButton(staffPage, 'Verification, 1 waiting');
    await pressButton(staffPage, 'Dr. Mona Hassan');
    await pressButton(staffPage, 'Reject');
    await findControl(staffPage, 'radio', 'Unreadable').click();
    await pressButton(staffPage, 'Reject application');
    await waitForText(doctorPage, 'We can’t read the license');
  });

  await test.step('the doctor resubmits with a new license photo', async () => {
    await pressButton(doctorPage, 'Fix and resubmit');
    await pressButton(doctorPage, 'Edit: License');
    await pressButton(doctorPage, 'Change image');
    await uploadLicense(doctorPage, i18n);
    await pressButton(doctorPage, 'Return to the review');
    await pressButton(doctorPage, /^Resubmit$/);
    await waitForText(doctorPage, 'We’re checking your license');
  });

  await test.step('staff approve', async () => {
    await pressButton(staffPage, 'Dr. Mona Hassan');
    await pressButton(staffPage, 'Approve');
    await pressButton(staffPage, 'Approve doctor');
    await waitForText(doctorPage, 'You’re verified');
  });

  await test.step('the doctor sets hours', async () => {
    await pressButton(doctorPage, 'Set your hours');
    await doctorPage.getByRole('switch', { name: 'Monday' }).click();
    await pickDateTime(doctorPage, 'Monday from', '18:00');
    await pressButton(doctorPage, 'Save hours');
    await pressButton(doctorPage, 'Done');
    await waitForText(doctorPage, 'Patients can book you.');
  });

  await test.step('a patient books the first slot', async () => {
    const patientPage = await openApp({ user: await createPatient(server) });
    await pressButton(patientPage, /Mon 8 Mar, 6:00\sPM/);
    await pressButton(patientPage, 'Confirm and hold this time');
    await openTab(doctorPage, 'Schedule');
    await openTab(doctorPage, 'Upcoming');
    await waitForText(doctorPage, 'Omar Fathy');
  });
});

async function sendCredentials(page: Page): Promise<void> {
  await pressButton(page, 'Add your credentials');
  await fillPersonalStep(page, i18n);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Specialty');
  await fillLicenseStep(page, i18n);
  await pressButton(page, 'Continue');
  await fillPracticeStep(page, i18n);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send for review');
}
