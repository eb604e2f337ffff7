import { createVisit } from '../../dev/testing/appointments';
import { createPatient, createUser, signIn } from '../../dev/testing/users';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario } from '../support/scenarios';
import { createSteps } from '../support/steps';

defineScenario('settings', async context => {
  const { server, openApp, i18n, locale } = context;
  const [full_name] = SAMPLE_VISIT_TEXT[locale].patientNames;
  const page = await openApp({
    user: await createPatient(server, { full_name }),
  });
  const { press, openTab, setOnline, captureText } = createSteps(context, page);

  await openTab(i18n.t('navigation:tabs.Settings'));
  await captureText('01-patient', full_name);

  await press(i18n.t('settings:language'));
  await captureText('02-language', i18n.t('settings:languageRestart'));
  await press(i18n.t('actions.close'));

  await setOnline(false);
  await captureText('03-offline', '1.0.0');
  await setOnline(true);

  await press(i18n.t('settings:signOut.action'));
  await captureText('04-sign-out', i18n.t('settings:signOut.title'));
  await press(i18n.t('actions.cancel'));

  await press(i18n.t('settings:privacy.title'));
  await captureText('05-privacy', i18n.t('settings:privacy.collected.body'));
});

defineScenario('settings before a profile', async context => {
  const { server, openApp, i18n } = context;
  const patient = createSteps(
    context,
    await openApp({ user: await createUser(server, 'patient') }),
  );
  await patient.openTab(i18n.t('navigation:tabs.Settings'));
  await patient.captureText(
    '06-no-profile',
    i18n.t('settings:completeProfile'),
  );

  const newUser = createSteps(
    context,
    await openApp({ user: await signIn(server) }),
  );
  await newUser.press(i18n.t('settings:title'));
  await newUser.captureText('07-stack', i18n.t('settings:signOut.action'));
});

defineScenario('account deletion', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: (await createVisit(server)).patient });
  const { press, openTab, captureText, captureLoadingAndError } = createSteps(
    context,
    page,
  );
  const openDeletion = async (): Promise<void> => {
    await openTab(i18n.t('navigation:tabs.Settings'));
    await press(i18n.t('settings:deletion.title'));
  };

  await openTab(i18n.t('navigation:tabs.Settings'));
  await captureLoadingAndError(
    '08-deletion',
    /\/deletion-preview$/,
    openDeletion,
  );
  await openDeletion();
  await captureText('09-deletion', i18n.t('settings:deletion.refundTitle'));

  await press(i18n.t('settings:deletion.action'));
  await captureText(
    '10-deletion-no-destination',
    i18n.t('settings:deletion.noDestination'),
  );
  await press(i18n.t('settings:deletion.keep'));

  await press(i18n.t('settings:deletion.addDestination'));
  await page
    .getByLabel(i18n.t('payment:ownAddress.instapay'))
    .fill('omar@instapay');
  await press(i18n.t('actions.save'));
  await captureText('11-deletion-destination', 'omar@instapay');

  await press(i18n.t('settings:deletion.action'));
  await press(i18n.t('settings:deletion.confirmAction'));
  await captureText('12-deleted', i18n.t('auth:welcome.accountDeleted'));
});
