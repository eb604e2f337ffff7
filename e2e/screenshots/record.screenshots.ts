import { createVisit, signOutcome } from '../../dev/testing/appointments';
import { createPatient } from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import { openTab, pressButton, setOnline } from '../support/controls';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario } from '../support/scenarios';

defineScenario('empty record', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: await createPatient(server) });
  const { captureText, captureLoadingAndError } = createCaptureSteps(
    context,
    page,
  );
  const openRecord = (): Promise<void> =>
    openTab(page, i18n.t('navigation:tabs.Record'));
  const openCareTeam = async (): Promise<void> => {
    await openRecord();
    await pressButton(page, i18n.t('record:careTeam.title'));
  };

  await openRecord();
  await captureText('01-record-empty', i18n.t('record:empty.title'));
  await captureLoadingAndError('02-record', /\/outcomes$/, openRecord);

  await openCareTeam();
  await captureText(
    '08-care-team-empty',
    i18n.t('record:careTeam.emptyMessage'),
  );
  await captureLoadingAndError('09-care-team', /\/care-team$/, openCareTeam);
});

defineScenario('record', async context => {
  const { server, openApp, i18n, locale } = context;
  const { patientNames, outcome, correctedDiagnosis } =
    SAMPLE_VISIT_TEXT[locale];
  const patient = await createPatient(server, { full_name: patientNames[0] });
  const visit = await createVisit(server, { patient, status: 'completed' });
  const original = await signOutcome(visit, outcome);
  const page = await openApp({ user: patient });
  const { captureText } = createCaptureSteps(context, page);

  await openTab(page, i18n.t('navigation:tabs.Record'));
  await pressButton(page, outcome.diagnosis);
  await captureText('05-outcome', i18n.t('record:outcome.bookFollowUp'));

  await signOutcome(visit, {
    ...outcome,
    diagnosis: correctedDiagnosis,
    corrects_outcome_id: original.id,
  });
  await captureText(
    '06-outcome-superseded',
    i18n.t('record:outcome.supersededNotice', { context: 'female' }),
  );
  await pressButton(page, i18n.t('record:outcome.openCorrection'));

  await captureText(
    '07-outcome-correction',
    i18n.t('record:outcome.correctionNotice'),
  );

  await pressButton(page, i18n.t('actions.back'));
  await captureText('03-record', correctedDiagnosis);
  await setOnline(page, false);
  await captureText('04-record-offline', i18n.t('offline.banner'));
  await setOnline(page, true);

  await visit.doctor.api.get('/outcomes', {
    query: { patient_id: patient.id },
  });
  await pressButton(page, i18n.t('record:careTeam.title'));
  await captureText('10-care-team', i18n.t('record:careTeam.lastOpened'));
  await pressButton(page, i18n.t('record:careTeam.revoke'));
  await captureText(
    '11-care-team-revoke',
    i18n.t('record:careTeam.revokeConfirm'),
  );
  await pressButton(page, i18n.t('record:careTeam.revokeConfirm'));
  await captureText(
    '12-care-team-revoked',
    i18n.t('record:careTeam.revokedOn'),
  );
});
