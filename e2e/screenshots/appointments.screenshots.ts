import type { Page } from '@playwright/test';
import {
  proposeDoctor,
  rejectProof,
  reportAbsence,
  sendRefund,
} from '../../dev/testing/appointmentChanges';
import {
  addMinutes,
  createVisit,
  DEFAULT_START,
  signOutcome,
  submitProof,
} from '../../dev/testing/appointments';
import {
  createDoctor,
  createPatient,
  type TestUser,
} from '../../dev/testing/users';
import { encodePressData } from '../../src/services/notifications/pressData';
import { createCaptureSteps } from '../support/captureSteps';
import {
  findControl,
  openTab,
  pressButton,
  setOnline,
  waitForText,
} from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

const APPOINTMENT_LIST = /\/appointments\?/;

async function openList(
  { openApp, i18n: { t } }: ScenarioContext,
  user: TestUser,
  preparePage?: (page: Page) => Promise<void>,
): Promise<Page> {
  const page = await openApp({ user, preparePage });
  await openTab(page, t('navigation:tabs.Appointments'));
  return page;
}

async function openDetail(
  context: ScenarioContext,
  user: TestUser,
  scope: 'upcoming' | 'past' = 'upcoming',
): Promise<Page> {
  const { t } = context.i18n;
  const page = await openList(context, user);
  await openTab(page, t(`appointments:list.${scope}`));
  await pressButton(page, t('actions.details'));
  await waitForText(page, t('appointments:labels.reference'));
  return page;
}

/** The app learns of a moved server clock from its next response. */
async function reopenDetail(
  { i18n: { t } }: ScenarioContext,
  page: Page,
): Promise<void> {
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('actions.details'));
}

defineScenario('list', async context => {
  const {
    server,
    capture,
    i18n: { t },
  } = context;
  const { patient, doctor } = await createVisit(server, {
    startsAt: '2027-03-07T17:00:00+02:00',
  });
  await createVisit(server, { patient, doctor, status: 'cancelled' });
  await patient.api.put('/me/refund-destination', {
    body: { method: 'wallet', address: '01012345678' },
  });
  const karim = await createDoctor(server, {
    credentials: {
      full_name_ar: 'كريم عادل',
      full_name_en: 'Karim Adel',
      sex: 'male',
      specialty_id: 4,
      fee_egp: 300,
    },
  });
  await createVisit(server, {
    patient,
    doctor: karim,
    status: 'pending_payment',
    startsAt: '2027-03-10T19:00:00+02:00',
  });
  await server.setClock('2027-03-07T16:52:00+02:00');

  const page = await openList(context, patient);
  await waitForText(page, t('appointments:actions.join'));
  await capture(page, 'list');

  await openTab(page, t('appointments:list.past'));
  await setOnline(page, false);
  await waitForText(page, t('offline.banner'));
  await capture(page, 'list-past-offline');
});

defineScenario('list without data', async context => {
  const {
    server,
    capture,
    i18n: { t },
  } = context;
  const patient = await createPatient(server);
  const loading = await openList(context, patient, page =>
    stallRequests(page, APPOINTMENT_LIST),
  );
  await capture(loading, 'list-loading');
  await loading.close();

  const failed = await openList(context, patient, page =>
    failRequests(page, APPOINTMENT_LIST),
  );
  await waitForText(failed, t('loadFailed'));
  await capture(failed, 'list-error');

  await failed.unroute(APPOINTMENT_LIST);
  await pressButton(failed, t('actions.retry'));
  await waitForText(failed, t('appointments:empty.none.title'));
  await capture(failed, 'list-empty');
});

defineScenario('detail and reschedule without data', async context => {
  const { t } = context.i18n;
  const { patient, appointment } = await createVisit(context.server);
  const page = await context.openApp({ user: patient });
  const steps = createCaptureSteps(context, page);
  const pressData = encodePressData({
    kind: 'hour_before',
    appointment_id: appointment.id,
  });
  const openFromReminder = async (): Promise<void> => {
    await waitForText(page, t('doctors:list.title'));
    await page.evaluate(
      data => window.preview.localNotifications.pressNotification({ data }),
      pressData,
    );
  };
  await waitForText(page, t('doctors:list.title'));

  await steps.captureLoadingAndError(
    'detail',
    /\/appointments/,
    openFromReminder,
  );
  await steps.captureLoadingAndError('reschedule', /\/slots$/, async () => {
    await openFromReminder();
    await pressButton(page, t('appointments:menu.reschedule'));
  });
});

defineScenario('before payment is confirmed', async context => {
  const {
    server,
    locale,
    capture,
    i18n: { t },
  } = context;
  const visit = await createVisit(server, {
    status: 'pending_payment',
    reason: SAMPLE_VISIT_TEXT[locale].reasons[0],
  });
  const page = await openDetail(context, visit.patient);
  await capture(page, 'detail-payment-due');

  await rejectProof(
    server,
    visit,
    locale === 'ar' ? 'المبلغ في الإيصال ٤٠٠ جنيه.' : undefined,
  );
  await waitForText(page, t('appointments:stages.paymentRejected.title'));
  await capture(page, 'detail-payment-rejected');

  await submitProof(visit);
  await waitForText(page, t('appointments:stages.inReview.title'));
  await capture(page, 'detail-in-review');

  await server.setClock(addMinutes(DEFAULT_START, 31));
  await waitForText(page, t('appointments:detail.receiptInReview'));
  await capture(page, 'detail-cancelled-unreviewed');
});

defineScenario('visit', async context => {
  const {
    server,
    locale,
    capture,
    i18n: { t },
  } = context;
  const visit = await createVisit(server, {
    reason: SAMPLE_VISIT_TEXT[locale].reasons[0],
  });
  const path = { id: visit.appointment.id };
  await server.setClock(addMinutes(DEFAULT_START, -20));
  const page = await openDetail(context, visit.patient);
  await capture(page, 'detail-confirmed');

  await pressButton(page, t('appointments:menu.cancel'));
  await waitForText(page, t('appointments:changeBlocked.title'));
  await capture(page, 'sheet-change-blocked');
  await pressButton(page, t('appointments:changeBlocked.dismiss'));

  await server.setClock(DEFAULT_START);
  await reopenDetail(context, page);
  await waitForText(page, t('appointments:stages.joinOpen.title'));
  await capture(page, 'detail-join-open');

  await visit.patient.api.post('/appointments/{id}/join', { path });
  await waitForText(page, t('appointments:actions.rejoin'));
  await capture(page, 'detail-rejoin');

  await visit.doctor.api.post('/appointments/{id}/join', { path });
  await waitForText(
    page,
    t('appointments:stages.doctorWaiting.title', { doctor: '' }),
  );
  await capture(page, 'detail-doctor-waiting');

  await server.setClock(addMinutes(DEFAULT_START, 60));
  await reopenDetail(context, page);
  await waitForText(page, t('appointments:stages.joinClosed.title'));
  await capture(page, 'detail-join-closed');

  await visit.doctor.api.post('/appointments/{id}/complete', { path });
  await waitForText(page, t('appointments:stages.awaitingOutcome.title'));
  await capture(page, 'detail-completed');

  await signOutcome(visit);
  await waitForText(page, t('appointments:stages.outcomeReady.title'));
  await capture(page, 'detail-outcome-ready');
});

for (const status of ['no_show', 'expired'] as const) {
  defineScenario(status, async context => {
    const { patient } = await createVisit(context.server, {
      status,
      reason: SAMPLE_VISIT_TEXT[context.locale].reasons[0],
    });
    await context.capture(
      await openDetail(context, patient, 'past'),
      `detail-${status}`,
    );
  });
}

defineScenario('doctor absence', async context => {
  const {
    server,
    locale,
    capture,
    i18n: { t },
  } = context;
  const visit = await createVisit(server, {
    reason: SAMPLE_VISIT_TEXT[locale].reasons[0],
  });
  await reportAbsence(visit);
  const page = await openDetail(context, visit.patient);
  await capture(page, 'detail-doctor-absent');

  await proposeDoctor(server, visit);
  await waitForText(page, t('appointments:proposal.title'));
  await capture(page, 'detail-proposal');

  await pressButton(page, t('appointments:proposal.accept'));
  await waitForText(page, t('appointments:stages.confirmed.title'));
  await capture(page, 'detail-proposal-accepted');
});

defineScenario('reschedule', async context => {
  const {
    server,
    capture,
    i18n: { t },
  } = context;
  const { patient, doctor, appointment } = await createVisit(server);
  const page = await openDetail(context, patient);
  await pressButton(page, t('appointments:menu.reschedule'));
  await waitForText(page, t('doctors:slots.title'));
  await capture(page, 'reschedule');

  await findControl(page, 'radio', /3:00|٣:٠٠/).click();
  await capture(page, 'reschedule-selected');

  await createVisit(server, {
    doctor,
    status: 'pending_payment',
    startsAt: '2027-03-07T15:00:00+02:00',
  });
  await pressButton(page, t('appointments:reschedule.confirm', { time: '' }));
  await waitForText(page, t('errors:codes.slot_taken'));
  await capture(page, 'reschedule-taken');

  await patient.api.post('/appointments/{id}/cancel', {
    path: { id: appointment.id },
  });
  await waitForText(page, t('appointments:reschedule.closedTitle'));
  await capture(page, 'reschedule-closed');
});

defineScenario('cancel and refund', async context => {
  const {
    server,
    locale,
    capture,
    i18n: { t },
  } = context;
  const visit = await createVisit(server, {
    reason: SAMPLE_VISIT_TEXT[locale].reasons[0],
  });
  const page = await openDetail(context, visit.patient);
  await pressButton(page, t('appointments:menu.cancel'));
  await waitForText(page, t('appointments:cancel.title'));
  await capture(page, 'sheet-cancel');

  await pressButton(page, t('appointments:cancel.confirm'));
  await waitForText(page, t('appointments:refund.addDestination'));
  await capture(page, 'refund-due');

  await pressButton(page, t('actions.back'));
  await waitForText(page, t('appointments:empty.upcoming.title'));
  await capture(page, 'list-refund-reminder');
  await pressButton(page, t('appointments:refund.addDestination'));
  await waitForText(page, t('appointments:stages.cancelled.title'));

  await pressButton(page, t('appointments:refund.addDestination'));
  await page.getByLabel(t('payment:ownAddress.instapay')).fill('omar@instapay');
  await capture(page, 'refund-destination');

  await pressButton(page, t('actions.save'));
  await waitForText(page, t('appointments:refund.waiting'));
  await sendRefund(server, visit);
  await waitForText(page, t('appointments:refund.title.sent'));
  await capture(page, 'refund-sent');
});
