import { createVisit } from '../../dev/testing/appointments';
import { createDoctor, createStaff } from '../../dev/testing/users';
import {
  fillField,
  fillLicenseStep,
  fillPersonalStep,
  fillPracticeStep,
  openProfileTab,
} from '../doctorProfile/credentialsFlow';
import { pressButton, setOnline, waitForText } from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario } from '../support/scenarios';

const CREDENTIALS_URL = /\/me\/credentials$/;

defineScenario('stepper', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'doctorProfile');
  const page = await openApp({
    user: await createDoctor(server, { status: 'draft' }),
  });
  const openNextStep = () => pressButton(page, i18n.t('actions.continue'));
  await waitForText(page, t('actions.start'));
  await capture(page, 'profile-new');

  await pressButton(page, t('actions.start'));
  await openNextStep();
  await waitForText(page, i18n.t('errors:fields.required'));
  await capture(page, 'step-1-invalid');
  await fillPersonalStep(page, i18n);
  await waitForText(page, t('stepper.draft.saved'));
  await capture(page, 'step-1');

  await openNextStep();
  await pressButton(page, t('fields.specialty'));
  await capture(page, 'step-2-specialties');
  await fillLicenseStep(page, i18n);
  await capture(page, 'step-2');

  await openNextStep();
  await fillPracticeStep(page, i18n);
  await capture(page, 'step-3');
  await openNextStep();
  await waitForText(page, t('steps.review.title'));
  await capture(page, 'step-4');

  await setOnline(page, false);
  await capture(page, 'step-4-offline');
  await setOnline(page, true);
  await pressButton(page, t('stepper.submit'));
  await waitForText(page, t('status.details'));
  await capture(page, 'credentials-in-review');
  await pressButton(page, i18n.t('actions.back'));
  await capture(page, 'profile-in-review');
});

defineScenario('decisions', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'doctorProfile');
  const rejectedPage = await openApp({
    user: await createDoctor(server, { status: 'rejected' }),
  });
  await openProfileTab(rejectedPage, i18n);
  await waitForText(rejectedPage, t('actions.review'));
  await capture(rejectedPage, 'profile-rejected');
  await pressButton(rejectedPage, t('actions.review'));
  await capture(rejectedPage, 'credentials-rejected');
  await pressButton(rejectedPage, t('actions.correct'));
  await waitForText(rejectedPage, t('steps.review.title'));
  await stallRequests(rejectedPage, CREDENTIALS_URL);
  await pressButton(rejectedPage, t('stepper.resubmit'));
  await capture(rejectedPage, 'step-4-resubmitting');

  const doctor = await createDoctor(server);
  const page = await openApp({ user: doctor });
  await openProfileTab(page, i18n);
  await pressButton(page, t('credentials'));
  await capture(page, 'credentials-verified');
  const staff = await createStaff(server);
  await staff.api.post('/staff/doctors/{id}/revoke', {
    path: { id: doctor.id },
    body: { reason: i18n.t('staff:reason.presets.expiredLicense.text') },
  });
  await waitForText(page, t('status.revoked.title'));
  await capture(page, 'credentials-revoked');
});

defineScenario('editing', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'doctorProfile');
  const doctor = await createDoctor(server);
  const page = await openApp({ user: doctor });
  await openProfileTab(page, i18n);
  await waitForText(page, t('completion.bookable'));
  await capture(page, 'profile-verified');

  await pressButton(page, t('preview.title'));
  await waitForText(page, t('preview.slots'));
  await capture(page, 'preview');

  await pressButton(page, t('edit.title'));
  await waitForText(page, t('edit.publicDetail'));
  await capture(page, 'edit');
  await fillField(page, t('fields.feeInput'), '0');
  await pressButton(page, i18n.t('actions.save'));
  await waitForText(page, t('invalidFields'));
  await capture(page, 'edit-invalid');

  await fillField(page, t('fields.feeInput'), '500');
  await fillField(page, t('fields.englishName'), 'Mona Hassan Ali');
  await pressButton(page, i18n.t('actions.save'));
  await waitForText(page, t('edit.warning.title'));
  await capture(page, 'edit-review-warning');

  await createVisit(server, { doctor });
  await page.reload();
  await openProfileTab(page, i18n);
  await pressButton(page, t('edit.title'));
  await page.getByText(t('edit.locked')).scrollIntoViewIfNeeded();
  await capture(page, 'edit-locked');
});

defineScenario('loading', async ({ server, openApp, i18n, capture }) => {
  const user = await createDoctor(server, { status: 'draft' });
  const page = await openApp({
    user,
    preparePage: newPage => stallRequests(newPage, CREDENTIALS_URL),
  });
  await waitForText(page, i18n.t('doctorProfile:menu.settingsDescription'));
  await capture(page, 'profile-loading');

  await failRequests(page, CREDENTIALS_URL);
  await page.reload();
  await waitForText(page, i18n.t('errors:codes.internal_error'));
  await capture(page, 'profile-error');
});
