import type { Page } from '@playwright/test';

import { reportAbsence } from '../../dev/testing/appointmentChanges';
import { createVisit, type TestVisit } from '../../dev/testing/appointments';
import {
  createDoctor,
  createPatient,
  createStaff,
  uploadSampleImage,
} from '../../dev/testing/users';
import { fillField } from '../doctorProfile/credentialsFlow';
import {
  drawSampleDocument,
  RECEIPT_LINES,
} from '../doctorProfile/sampleDocument';
import {
  findControl,
  findText,
  pressButton,
  setOnline,
  waitForText,
} from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario } from '../support/scenarios';

const OMAR = 'Omar Fathy';
const HODA = 'هدى سمير';
const MONA = /Mona Hassan|منى حسن/;
const KARIM = /Karim Adel|كريم عادل/;
const KARIM_CREDENTIALS = {
  full_name_ar: 'كريم عادل',
  full_name_en: 'Karim Adel',
  sex: 'male',
  years_experience: 9,
} as const;
const CANDIDATE_PAGE_SIZE = 5;

async function submitReceipt(page: Page, visit: TestVisit): Promise<void> {
  const receipt = await drawSampleDocument(page, RECEIPT_LINES);
  await visit.patient.api.post('/appointments/{id}/payments', {
    path: { id: visit.appointment.id },
    body: {
      proof_path: await uploadSampleImage(
        visit.patient,
        'payment_proof',
        Uint8Array.from(receipt).buffer,
      ),
      method: 'wallet',
      sender: '01012345678',
    },
  });
}

defineScenario('empty queues', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'staff');
  const page = await openApp({
    user: await createStaff(server),
    preparePage: newPage => stallRequests(newPage, /\/staff\/summary/),
  });
  await waitForText(page, t('home.title'));
  await capture(page, 'home-loading');
  await failRequests(page, /\/staff\/summary/);
  await page.reload();
  await waitForText(page, i18n.t('errors:codes.internal_error'));
  await capture(page, 'home-error');
  await page.unrouteAll();
  await page.reload();

  for (const queue of [
    'payment',
    'verification',
    'refund',
    'reassignment',
  ] as const) {
    await pressButton(page, t(`queues.${queue}.title`));
    await waitForText(
      page,
      queue === 'verification'
        ? t('doctor.empty.pending_review.title')
        : t(`queues.${queue}.emptyTitle`),
    );
    await capture(page, `${queue}-queue-empty`);
    await pressButton(page, i18n.t('actions.back'));
  }
  await page.getByRole('searchbox').fill('TM-AAAAAA');
  await waitForText(page, t('lookup.emptyTitle'));
  await capture(page, 'home-lookup-empty');
});

defineScenario('payments', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'staff');
  const page = await openApp({ user: await createStaff(server) });
  const doctor = await createDoctor(server);
  const status = 'pending_payment';
  const startsAt = '2027-03-07T14:00:00+02:00';
  await submitReceipt(
    page,
    await createVisit(server, { doctor, status, startsAt }),
  );
  const patient = await createPatient(server, { full_name: HODA });
  const laterVisit = await createVisit(server, { doctor, patient, status });
  await submitReceipt(page, laterVisit);
  await patient.api.post('/appointments/{id}/cancel', {
    path: { id: laterVisit.appointment.id },
  });
  await waitForText(page, OMAR);
  await capture(page, 'home');

  await pressButton(page, t('queues.payment.title'));
  await waitForText(page, HODA);
  await capture(page, 'payment-queue');
  await pressButton(page, OMAR);
  await findControl(page, 'button', t('payment.receipt')).waitFor();
  await capture(page, 'payment-review');

  await pressButton(page, t('reject'));
  await findControl(
    page,
    'radio',
    t('reason.presets.wrongAmount.label'),
  ).click();
  await capture(page, 'payment-reject');
  await pressButton(page, t('payment.rejectConfirm'));
  await waitForText(page, t('payment.refundNotice'));
  await capture(page, 'payment-review-ended-booking');

  await failRequests(page, /\/confirm$/);
  await pressButton(page, t('payment.refund.confirm'));
  await waitForText(page, i18n.t('errors:codes.internal_error'));
  await setOnline(page, false);
  await capture(page, 'payment-review-failed-offline');

  await page.unrouteAll();
  await setOnline(page, true);
  await pressButton(page, t('payment.refund.confirm'));
  await pressButton(page, t('backToQueues'));
  await page.getByRole('searchbox').fill(laterVisit.appointment.reference);
  await waitForText(page, HODA);
  await capture(page, 'home-lookup');
  await pressButton(page, HODA);
  await waitForText(page, t('refund.status.due'));
  await capture(page, 'appointment-cancelled');
  await pressButton(page, t('payment.status.confirmed'));
  await waitForText(page, t('payment.reviewed.confirmed'));
  await capture(page, 'payment-review-decided');
});

defineScenario('verification', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'staff');
  const syndicate_no = '184203';
  const status = 'pending_review';
  await createDoctor(server, { status, credentials: { syndicate_no } });
  await createDoctor(server, {
    status,
    credentials: { ...KARIM_CREDENTIALS, syndicate_no },
  });
  const page = await openApp({ user: await createStaff(server) });
  await pressButton(page, t('queues.verification.title'));
  await waitForText(page, KARIM);
  await capture(page, 'verification-queue');

  await pressButton(page, MONA);
  await pressButton(page, t('doctor.approve.action'));
  await capture(page, 'verification-approve');
  await pressButton(page, t('doctor.approve.confirm'));
  await waitForText(page, i18n.t('errors:codes.syndicate_number_taken'));
  await capture(page, 'verification-review-duplicate');

  await pressButton(page, t('doctor.duplicate.open'));
  await waitForText(page, t('doctor.revoke.action'));
  await capture(page, 'verification-review-verified');
  await pressButton(page, t('doctor.revoke.action'));
  await pressButton(page, t('doctor.revoke.confirm'));
  await waitForText(page, i18n.t('errors:fields.required'));
  await capture(page, 'verification-revoke-invalid');

  await page.reload();
  await pressButton(page, t('queues.verification.title'));
  await page.getByRole('searchbox').fill('٩٩٩');
  await waitForText(page, t('doctor.empty.search.title'));
  await capture(page, 'verification-search-empty');
});

defineScenario('reassignment', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'staff');
  const visit = await createVisit(server);
  await reportAbsence(visit);
  await createVisit(server, {
    doctor: await createDoctor(server, { credentials: KARIM_CREDENTIALS }),
    patient: await createPatient(server, { full_name: HODA }),
    startsAt: '2027-03-07T15:00:00+02:00',
  });
  const page = await openApp({ user: await createStaff(server) });
  await pressButton(page, t('queues.reassignment.title'));
  await waitForText(page, OMAR);
  await capture(page, 'reassignment-queue');

  await pressButton(page, OMAR);
  await waitForText(page, KARIM);
  await capture(page, 'appointment-candidates');
  await pressButton(page, KARIM);
  await capture(page, 'appointment-propose');
  await pressButton(page, t('reassignment.send'));
  await waitForText(page, t('reassignment.proposed.title'));
  await capture(page, 'appointment-proposed');
  await pressButton(page, t('openRefund.title'));
  await capture(page, 'appointment-open-refund');

  await fillField(page, t('openRefund.amount'), '٥٠');
  await fillField(
    page,
    t('reason.label'),
    t('reason.presets.wrongAmount.text'),
  );
  await pressButton(page, t('openRefund.confirm'));
  await pressButton(page, t('refund.status.due'));
  await waitForText(page, t('refund.deferredMessage'));
  await capture(page, 'refund-review-deferred');
});

defineScenario(
  'candidate paging',
  async ({ server, openApp, i18n, capture }) => {
    const t = i18n.getFixedT(null, 'staff');
    await reportAbsence(await createVisit(server));
    await Promise.all(
      Array.from({ length: CANDIDATE_PAGE_SIZE }, () => createDoctor(server)),
    );
    await createDoctor(server, { credentials: KARIM_CREDENTIALS });
    const page = await openApp({ user: await createStaff(server) });
    await pressButton(page, t('queues.reassignment.title'));
    await pressButton(page, OMAR);
    const showMoreButton = findControl(
      page,
      'button',
      t('reassignment.moreCandidates'),
    );
    await showMoreButton.waitFor();
    await capture(page, 'appointment-candidates-first-page', showMoreButton);

    await failRequests(page, /\/candidates\?cursor=/);
    await showMoreButton.click();
    await waitForText(page, i18n.t('errors:codes.internal_error'));
    await capture(page, 'appointment-candidates-page-error', showMoreButton);

    await page.unrouteAll();
    await showMoreButton.click();
    await waitForText(page, KARIM);
    await capture(
      page,
      'appointment-candidates-last-page',
      findText(page, KARIM),
    );
  },
);

defineScenario('refunds', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'staff');
  const status = 'cancelled';
  const { doctor, patient, appointment } = await createVisit(server, {
    status,
  });
  await patient.api.put('/me/refund-destination', {
    body: { method: 'instapay', address: 'omar@instapay' },
  });
  await createVisit(server, {
    doctor,
    status,
    patient: await createPatient(server, { full_name: HODA }),
  });
  const page = await openApp({ user: await createStaff(server) });
  await pressButton(page, t('queues.refund.title'));
  await waitForText(page, OMAR);
  await capture(page, 'refund-queue');

  await pressButton(page, OMAR);
  await waitForText(page, t('refund.markSent'));
  await capture(page, 'refund-review');
  await pressButton(page, t('refund.markSent'));
  await capture(page, 'refund-confirm');
  await pressButton(page, t('refund.confirm'));
  await pressButton(page, HODA);
  await waitForText(page, t('refund.noDestinationMessage'));
  await capture(page, 'refund-review-no-destination');

  await page.reload();
  await page.getByRole('searchbox').fill(appointment.reference);
  await pressButton(page, OMAR);
  await pressButton(page, t('refund.status.sent'));
  await waitForText(page, t('refund.originalPayment'));
  await capture(page, 'refund-review-sent');
});

defineScenario(
  'changed refund destination',
  async ({ server, openApp, i18n, capture }) => {
    const t = i18n.getFixedT(null, 'staff');
    const { patient } = await createVisit(server, { status: 'cancelled' });
    await patient.api.put('/me/refund-destination', {
      body: { method: 'wallet', address: '+201012345678' },
    });
    const page = await openApp({ user: await createStaff(server) });
    await pressButton(page, t('queues.refund.title'));
    await pressButton(page, OMAR);
    await waitForText(page, t('refund.markSent'));

    await patient.api.put('/me/refund-destination', {
      body: { method: 'instapay', address: 'omar.fathy.abdelrahman@instapay' },
    });
    await waitForText(page, t('refund.destinationChanged'));
    await capture(page, 'refund-review-destination-changed');

    await pressButton(page, t('refund.markSent'));
    await waitForText(page, t('refund.sentTo'));
    await capture(page, 'refund-confirm-destinations');
    await findControl(page, 'radio', t('refund.unlistedDestination')).click();
    await capture(page, 'refund-confirm-unlisted-destination');
  },
);

defineScenario(
  'pending requests',
  async ({ server, openApp, i18n, capture }) => {
    const t = i18n.getFixedT(null, 'staff');
    const page = await openApp({ user: await createStaff(server) });
    await submitReceipt(
      page,
      await createVisit(server, { status: 'pending_payment' }),
    );
    await stallRequests(page, /\/staff\/payments\/[^/]+$/);
    await pressButton(page, OMAR);
    await findControl(page, 'button', i18n.t('actions.back')).waitFor();
    await capture(page, 'payment-review-loading');

    await page.unrouteAll();
    await page.reload();
    await pressButton(page, OMAR);
    await findControl(page, 'button', t('payment.receipt')).waitFor();
    await stallRequests(page, /\/confirm$/);
    await pressButton(page, t('payment.visit.confirm'));
    await capture(page, 'payment-review-submitting');

    await page.reload();
    await pressButton(page, t('queues.payment.title'));
    await waitForText(page, t('queues.payment.order'));
    await setOnline(page, false);
    await capture(page, 'payment-queue-offline');
  },
);
