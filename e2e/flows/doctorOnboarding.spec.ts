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
import { clickButton, findControl, waitForText } from '../support/controls';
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
    await clickButton(doctorPage, 'Continue');
    await sendCredentials(doctorPage);
    await waitForText(doctorPage, 'We’re checking your license');
  });

  await test.step('staff reject them', async () => {
    await clickButton(staffPage, 'Verification, 1 waiting');
    await clickButton(staffPage, 'Dr. Mona Hassan');
    await clickButton(staffPage, 'Reject');
    await findControl(staffPage, 'radio', 'Unreadable').click();
    await clickButton(staffPage, 'Reject application');
    await waitForText(doctorPage, 'We can’t read the license');
  });

  await test.step('the doctor resubmits with a new license photo', async () => {
    await clickButton(doctorPage, 'Fix and resubmit');
    await clickButton(doctorPage, 'Edit: License');
    await clickButton(doctorPage, 'Change image');
    await uploadLicense(doctorPage, i18n);
    await clickButton(doctorPage, 'Return to the review');
    await clickButton(doctorPage, /^Resubmit$/);
    await waitForText(doctorPage, 'We’re checking your license');
  });

  await test.step('staff approve', async () => {
    await clickButton(staffPage, 'Dr. Mona Hassan');
    await clickButton(staffPage, 'Approve');
    await clickButton(staffPage, 'Approve doctor');
    await waitForText(doctorPage, 'You’re verified');
  });

  await test.step('the doctor sets hours', async () => {
    await clickButton(doctorPage, 'Set your hours');
    await doctorPage.getByRole('switch', { name: 'Monday' }).click();
    await pickDateTime(doctorPage, 'Monday from', '18:00');
    await clickButton(doctorPage, 'Save hours');
    await clickButton(doctorPage, 'Done');
    await waitForText(doctorPage, 'Patients can book you.');
  });

  await test.step('a patient books the first slot', async () => {
    const patientPage = await openApp({ user: await createPatient(server) });
    await clickButton(patientPage, /Mon 8 Mar, 6:00\sPM/);
    await clickButton(patientPage, 'Confirm and hold this time');
    await findControl(doctorPage, 'tab', 'Schedule').click();
    await findControl(doctorPage, 'tab', 'Upcoming').click();
    await waitForText(doctorPage, 'Omar Fathy');
  });
});

async function sendCredentials(page: Page): Promise<void> {
  await clickButton(page, 'Add your credentials');
  await fillPersonalStep(page, i18n);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Specialty');
  await fillLicenseStep(page, i18n);
  await clickButton(page, 'Continue');
  await fillPracticeStep(page, i18n);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Send for review');
}
