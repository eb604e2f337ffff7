import {
  addMinutes,
  createVisit,
  signOutcome,
  type TestVisit,
  type VisitOptions,
} from '../../dev/testing/appointments';
import { createDoctor, createPatient } from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import { openTab, pressButton, setOnline } from '../support/controls';
import { failRequests } from '../support/routes';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

const SIGN_ROUTE = /\/sign\?/;

/** Books a visit for the sample patient at `patientIndex`, in the scenario's language. */
async function createSampleVisit(
  { server, locale }: ScenarioContext,
  patientIndex: 0 | 1 | 2 | 3,
  options: VisitOptions = {},
): Promise<TestVisit> {
  const { patientNames, reasons } = SAMPLE_VISIT_TEXT[locale];
  const patient = await createPatient(server, {
    full_name: patientNames[patientIndex],
  });
  return createVisit(server, {
    patient,
    reason: reasons[patientIndex],
    ...options,
  });
}

function joinCall(
  visit: TestVisit,
  role: 'patient' | 'doctor',
): Promise<unknown> {
  return visit[role].api.post('/appointments/{id}/join', {
    path: { id: visit.appointment.id },
  });
}

defineScenario('empty schedule', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: await createDoctor(server) });
  const { captureText, captureLoadingAndError } = createCaptureSteps(
    context,
    page,
  );
  await captureText('01-empty', i18n.t('schedule:empty.upcoming.title'));
  await openTab(page, i18n.t('schedule:scopes.to_sign'));
  await captureText(
    '02-nothing-to-sign',
    i18n.t('schedule:empty.to_sign.title'),
  );
  await captureLoadingAndError(
    '03-schedule',
    /\/appointments\?|schedule-counts/,
    async () => {},
  );
});

defineScenario('unverified doctor', async context => {
  const { server, openApp, i18n } = context;
  const user = await createDoctor(server, { status: 'pending_review' });
  const page = await openApp({ user });
  const { captureText } = createCaptureSteps(context, page);
  await openTab(page, i18n.t('navigation:tabs.Schedule'));
  await captureText('04-unverified', i18n.t('schedule:empty.unverified.title'));
});

defineScenario('working day', async context => {
  const { server, openApp, i18n, locale } = context;
  const { patientNames } = SAMPLE_VISIT_TEXT[locale];
  const visit = await createSampleVisit(context, 0);
  const { doctor, appointment } = visit;
  await createSampleVisit(context, 1, {
    doctor,
    startsAt: '2027-03-08T17:30:00+02:00',
  });
  await createSampleVisit(context, 2, {
    doctor,
    startsAt: '2027-03-08T19:00:00+02:00',
    status: 'payment_submitted',
  });
  await createSampleVisit(context, 3, {
    doctor,
    startsAt: '2027-03-09T15:00:00+02:00',
  });
  await server.setClock(addMinutes(appointment.starts_at, -40));
  const page = await openApp({ user: doctor });
  const { captureText } = createCaptureSteps(context, page);
  await pressButton(page, i18n.t('notifications:invitation.decline'));
  await captureText('05-today', i18n.t('schedule:openVisit'));

  await pressButton(page, patientNames[3]);
  await captureText('08-visit-upcoming', i18n.t('schedule:visit.recordEmpty'));
  await pressButton(page, i18n.t('schedule:visit.absence.action'));
  await captureText('09-absence', i18n.t('schedule:visit.absence.confirm'));
  await pressButton(page, i18n.t('schedule:visit.absence.confirm'));
  await captureText(
    '10-absence-reported',
    i18n.t('schedule:visit.notices.absent'),
  );

  await server.setClock(appointment.starts_at);
  await joinCall(visit, 'patient');
  await page.reload();
  await captureText('06-waiting', i18n.t('schedule:waiting'));
  await setOnline(page, false);
  await captureText('07-offline', i18n.t('offline.banner'));
  await setOnline(page, true);

  await visit.patient.api.delete('/care-team/{doctor_id}', {
    path: { doctor_id: doctor.id },
  });
  await pressButton(page, i18n.t('schedule:openVisit'));
  await captureText(
    '11-record-not-shared',
    i18n.t('schedule:visit.recordNotShared'),
  );
  await joinCall(visit, 'doctor');
  await pressButton(page, i18n.t('schedule:visit.complete.action'));
  await captureText('12-complete', i18n.t('schedule:visit.complete.title'));
});

defineScenario('no-show', async context => {
  const { server, openApp, i18n } = context;
  const visit = await createSampleVisit(context, 0);
  await server.setClock(visit.appointment.no_show_opens_at);
  await joinCall(visit, 'doctor');
  const page = await openApp({ user: visit.doctor });
  const { captureText } = createCaptureSteps(context, page);

  await pressButton(page, i18n.t('schedule:openVisit'));
  await captureText(
    '13-patient-not-joined',
    i18n.t('schedule:visit.no-show.action'),
  );
  await pressButton(page, i18n.t('schedule:visit.no-show.action'));
  await pressButton(page, i18n.t('schedule:visit.no-show.confirm'));
  await captureText('14-no-show', i18n.t('schedule:visit.notices.noShow'));
});

defineScenario('outcome', async context => {
  const { server, openApp, i18n, locale } = context;
  const { patientNames, outcome, correctedDiagnosis } =
    SAMPLE_VISIT_TEXT[locale];
  const firstVisit = await createSampleVisit(context, 0, {
    status: 'completed',
  });
  await signOutcome(firstVisit, outcome);
  const { patient, doctor, appointment } = firstVisit;
  const startsAt = '2027-03-10T17:00:00+02:00';
  const secondVisit = await createVisit(server, {
    patient,
    doctor,
    startsAt,
    reason: appointment.reason,
    status: 'completed',
  });
  const page = await openApp({ user: doctor });
  const { captureText } = createCaptureSteps(context, page);
  const fillField = (label: string, text = ''): Promise<void> =>
    page.getByRole('textbox', { name: label }).fill(text);

  await openTab(page, i18n.t('schedule:scopes.past'));
  await captureText('15-past', patientNames[0]);
  await openTab(page, i18n.t('schedule:scopes.to_sign'));
  await pressButton(page, patientNames[0]);
  await captureText('16-visit-to-sign', outcome.diagnosis);

  await pressButton(page, i18n.t('schedule:visit.writeOutcome'));
  await captureText(
    '17-editor-empty',
    i18n.t('schedule:editor.saveStatus.empty'),
  );
  await pressButton(page, i18n.t('schedule:editor.preview'));
  await captureText('18-editor-invalid', i18n.t('errors:fields.required'));

  await fillField(i18n.t('record:outcome.diagnosis'), correctedDiagnosis);
  await pressButton(page, i18n.t('schedule:editor.addMedicine'));
  await fillField(
    i18n.t('schedule:editor.drug'),
    outcome.prescriptions[0]?.drug,
  );
  await fillField(
    i18n.t('record:outcome.dose'),
    outcome.prescriptions[0]?.dose,
  );
  await fillField(
    i18n.t('record:outcome.duration'),
    outcome.prescriptions[0]?.duration,
  );
  await captureText(
    '19-editor-saved',
    i18n.t('schedule:editor.saveStatus.saved'),
  );
  await setOnline(page, false);
  await fillField(i18n.t('record:outcome.advice'), outcome.advice);
  await captureText(
    '20-editor-offline',
    i18n.t('schedule:editor.saveStatus.local'),
  );
  await setOnline(page, true);

  await pressButton(page, i18n.t('schedule:editor.preview'));
  await captureText('21-preview', i18n.t('schedule:preview.notice'));
  await failRequests(page, SIGN_ROUTE);
  await pressButton(page, i18n.t('schedule:preview.sign'));
  await pressButton(page, i18n.t('schedule:preview.confirm'));
  await captureText('22-sign-error', i18n.t('errors:codes.internal_error'));
  await page.unroute(SIGN_ROUTE);

  await doctor.api.post('/appointments/{id}/outcomes', {
    path: { id: secondVisit.appointment.id },
    body: { ...outcome, diagnosis: correctedDiagnosis },
  });
  await pressButton(page, i18n.t('schedule:preview.confirm'));
  await captureText('22-sign-stale', i18n.t('schedule:preview.changed'));
  await pressButton(page, i18n.t('schedule:preview.sign'));
  await pressButton(page, i18n.t('schedule:preview.confirm'));
  await captureText('23-signed', i18n.t('schedule:visit.writeCorrection'));

  await pressButton(page, i18n.t('schedule:visit.writeCorrection'));
  await captureText(
    '24-correction',
    i18n.t('schedule:editor.correctionNotice'),
  );
});

defineScenario('outcome signed on another device', async context => {
  const { openApp, i18n, locale } = context;
  const visit = await createSampleVisit(context, 0, { status: 'completed' });
  const page = await openApp({ user: visit.doctor });
  const { captureText, captureLoadingAndError } = createCaptureSteps(
    context,
    page,
  );
  const openEditor = async (): Promise<void> => {
    await openTab(page, i18n.t('schedule:scopes.to_sign'));
    await pressButton(page, SAMPLE_VISIT_TEXT[locale].patientNames[0]);
    await pressButton(page, i18n.t('schedule:visit.writeOutcome'));
  };

  await openEditor();
  await captureLoadingAndError('25-editor', /\/outcomes$/, openEditor);
  await openEditor();
  await signOutcome(visit);
  await captureText('26-editor-locked', i18n.t('schedule:editor.lockedTitle'));
});
