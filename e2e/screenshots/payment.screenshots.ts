import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { reportAbsence } from '../../dev/testing/appointmentChanges';
import {
  addMinutes,
  createVisit,
  DEFAULT_START,
  type TestVisit,
} from '../../dev/testing/appointments';
import { createStaff } from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import {
  findControl,
  openTab,
  pressButton,
  setOnline,
  waitForText,
} from '../support/controls';
import { failRequests } from '../support/routes';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

const UPLOADS = /\/uploads/;
const REJECT_REASONS = {
  en: 'The amount on the receipt is EGP 400.',
  ar: 'المبلغ في الإيصال ٤٠٠ جنيه.',
};

async function openPayment(
  { openApp, i18n: { t } }: ScenarioContext,
  visit: TestVisit,
): Promise<Page> {
  const page = await openApp({ user: visit.patient });
  await openTab(page, t('navigation:tabs.Appointments'));
  await pressButton(page, t('appointments:actions.pay', { fee: '' }));
  await waitForText(page, t('payment:transfer.title'));
  return page;
}

/** Picks a screenshot of the page itself as the receipt. */
async function pickReceipt(page: Page, t: TFunction): Promise<void> {
  const buffer = await page.screenshot();
  await pressButton(page, t('payment:receipt.prompt'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('image.library'));
  await (
    await fileChooser
  ).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
}

async function sendReceipt(page: Page, t: TFunction): Promise<void> {
  await waitForText(page, t('image.replace'));
  await page.getByLabel(t('payment:ownAddress.instapay')).fill('omar@instapay');
  await pressButton(page, t('payment:receipt.submit'));
  await waitForText(page, t('payment:result.submitted.title'));
}

async function getPaymentPath({
  patient,
  appointment,
}: TestVisit): Promise<{ id: string }> {
  const { payment } = await patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
  return { id: payment?.id ?? '' };
}

defineScenario('transfer', async context => {
  const {
    server,
    locale,
    capture,
    i18n: { t },
  } = context;
  const staff = await createStaff(server);
  const visit = await createVisit(server, { status: 'pending_payment' });
  const page = await openPayment(context, visit);
  await capture(page, 'form');

  await setOnline(page, false);
  await waitForText(page, t('payment:offline'));
  await capture(page, 'form-offline');
  await setOnline(page, true);

  await pressButton(page, t('payment:receipt.submit'));
  await page.getByText(t('payment:hours.title')).scrollIntoViewIfNeeded();
  await capture(page, 'form-incomplete');

  await failRequests(page, UPLOADS);
  await pickReceipt(page, t);
  await findControl(
    page,
    'button',
    t('actions.retry'),
  ).scrollIntoViewIfNeeded();
  await capture(page, 'upload-failed');

  await page.unroute(UPLOADS);
  const stalledUploads: Route[] = [];
  await page.route(UPLOADS, route => stalledUploads.push(route));
  await pressButton(page, t('actions.retry'));
  await waitForText(page, t('payment:receipt.uploading'));
  await capture(page, 'uploading');
  await Promise.all(stalledUploads.map(route => route.continue()));

  await findControl(
    page,
    'button',
    t('image.replace'),
  ).scrollIntoViewIfNeeded();
  await capture(page, 'uploaded');

  await page
    .getByRole('button', { name: t('payment:receipt.label'), exact: true })
    .click();
  await pressButton(page, t('image.zoomIn'));
  await capture(page, 'viewer');
  await pressButton(page, t('actions.close'));

  await page.unroute(UPLOADS);
  await sendReceipt(page, t);
  await capture(page, 'result-submitted');

  await staff.api.post('/staff/payments/{id}/reject', {
    path: await getPaymentPath(visit),
    body: { reason: REJECT_REASONS[locale] },
  });
  await waitForText(page, t('payment:rejected.title'));
  await capture(page, 'form-rejected');

  await pickReceipt(page, t);
  await sendReceipt(page, t);
  await staff.api.post('/staff/payments/{id}/confirm', {
    path: await getPaymentPath(visit),
  });
  await waitForText(page, t('payment:result.confirmed.title'));
  await capture(page, 'result-confirmed');
});

defineScenario('form without data', async context => {
  const visit = await createVisit(context.server, {
    status: 'pending_payment',
  });
  const page = await openPayment(context, visit);

  // An open form reopens by itself after each restart.
  await createCaptureSteps(context, page).captureLoadingAndError(
    'form',
    /\/payment-instructions/,
    () =>
      page
        .getByRole('heading', {
          name: context.i18n.t('payment:title'),
          exact: true,
        })
        .waitFor(),
  );
});

defineScenario('expired hold', async context => {
  const {
    server,
    capture,
    i18n: { t },
  } = context;
  const visit = await createVisit(server, { status: 'pending_payment' });
  const page = await openPayment(context, visit);
  await reportAbsence(visit);
  await waitForText(page, t('payment:doctorAbsent.message'));
  await capture(page, 'form-doctor-absent');

  await server.setClock(addMinutes(DEFAULT_START, -60));
  await waitForText(page, t('payment:expired.title'));
  await capture(page, 'form-expired');

  await pickReceipt(page, t);
  await sendReceipt(page, t);
  await capture(page, 'result-refund-review');

  const staff = await createStaff(server);
  await staff.api.post('/staff/payments/{id}/confirm', {
    path: await getPaymentPath(visit),
  });
  await waitForText(page, t('payment:result.refund.title'));
  await capture(page, 'result-refund');
});

defineScenario(
  'weekend',
  async context => {
    const {
      server,
      capture,
      i18n: { t },
    } = context;
    const visit = await createVisit(server, {
      status: 'pending_payment',
      startsAt: '2027-03-12T17:00:00+02:00',
    });
    const page = await openPayment(context, visit);
    const switchButton = findControl(
      page,
      'button',
      t('payment:lateConfirmation.switch', { time: '' }),
    );
    await switchButton.waitFor();
    await capture(page, 'form-out-of-hours');

    await switchButton.click();
    await waitForText(page, t('payment:lateConfirmation.moveMessage'));
    await capture(page, 'switch-time');

    await visit.patient.api.post('/appointments/{id}/cancel', {
      path: { id: visit.appointment.id },
    });
    await waitForText(page, t('payment:result.nothingDue.title'));
    await capture(page, 'result-nothing-due');
  },
  { initialTime: '2027-03-11T22:00:00+02:00' },
);
