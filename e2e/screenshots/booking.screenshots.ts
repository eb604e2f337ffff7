import { changeFee } from '../../dev/testing/appointmentChanges';
import { createVisit } from '../../dev/testing/appointments';
import { createDoctor, createPatient } from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import { pressButton, setOnline, waitForText } from '../support/controls';
import { stallRequests } from '../support/routes';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario } from '../support/scenarios';

const FIRST_SLOT = /2:00|٢:٠٠/;

defineScenario(
  'confirm',
  async ({ server, openApp, locale, i18n: { t }, capture }) => {
    const doctor = await createDoctor(server);
    await server.setClock('2027-03-07T20:00:00+02:00');
    const page = await openApp({ user: await createPatient(server) });
    await pressButton(page, FIRST_SLOT);
    await waitForText(page, t('booking:confirm'));
    await capture(page, 'confirm');

    await page
      .getByLabel(t('booking:reason.label'))
      .fill(SAMPLE_VISIT_TEXT[locale].reasons[0]);
    await createVisit(server, {
      doctor,
      status: 'pending_payment',
      startsAt: '2027-03-08T14:00:00+02:00',
    });
    await pressButton(page, t('booking:confirm'));
    await waitForText(page, t('errors:codes.slot_taken'));
    await capture(page, 'slot-taken');

    await pressButton(page, t('booking:chooseAnotherTime'));
    await waitForText(page, t('booking:freeTimes'));
    await capture(page, 'slot-taken-picker');

    await pressButton(page, /6:00|٦:٠٠/);
    await setOnline(page, false);
    await waitForText(page, t('booking:offline'));
    await capture(page, 'offline');
    await setOnline(page, true);

    await pressButton(page, t('actions.back'));
    await waitForText(page, t('discard.title'));
    await capture(page, 'discard');
    await pressButton(page, t('discard.cancel'));

    await stallRequests(page, /\/appointments$/);
    await pressButton(page, t('booking:confirm'));
    await capture(page, 'submitting');
  },
);

defineScenario(
  'changed fee',
  async ({ server, openApp, i18n: { t }, capture }) => {
    const doctor = await createDoctor(server);
    const page = await openApp({ user: await createPatient(server) });
    await pressButton(page, FIRST_SLOT);
    await waitForText(page, t('booking:tooCloseToChange'));
    await capture(page, 'too-close-to-change');

    await changeFee(doctor, 500);
    await pressButton(page, t('booking:confirm'));
    await waitForText(page, /EGP 500|٥٠٠ ج/);
    await capture(page, 'fee-changed');
  },
);

defineScenario(
  'confirm at the weekend',
  async ({ server, openApp, i18n: { t }, capture }) => {
    await createDoctor(server);
    const page = await openApp({ user: await createPatient(server) });
    await pressButton(page, FIRST_SLOT);
    await waitForText(page, t('payment:lateConfirmation.title'));
    await capture(page, 'out-of-hours');
  },
  { initialTime: '2027-03-12T09:00:00+02:00' },
);

defineScenario('confirm without data', async context => {
  await createDoctor(context.server);
  const page = await context.openApp({
    user: await createPatient(context.server),
  });
  await waitForText(page, FIRST_SLOT);

  await createCaptureSteps(context, page).captureLoadingAndError(
    'confirm',
    /\/doctors\/[\w-]+$/,
    () => pressButton(page, FIRST_SLOT),
  );
});
