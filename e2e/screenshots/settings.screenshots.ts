import { version } from '../../package.json';
import { createVisit } from '../../dev/testing/appointments';
import { createPatient, createUser, signIn } from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import { openTab, pressButton, setOnline } from '../support/controls';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario } from '../support/scenarios';

defineScenario('settings', async context => {
  const { server, openApp, i18n, locale } = context;
  const [full_name] = SAMPLE_VISIT_TEXT[locale].patientNames;
  const page = await openApp({
    user: await createPatient(server, { full_name }),
  });
  const { captureText } = createCaptureSteps(context, page);

  await openTab(page, i18n.t('navigation:tabs.Settings'));
  await captureText('01-patient', full_name);

  await pressButton(page, i18n.t('settings:language'));
  await captureText('02-language', i18n.t('settings:languageRestart'));
  await pressButton(page, i18n.t('actions.close'));

  await setOnline(page, false);
  await captureText('03-offline', version);
  await setOnline(page, true);

  await pressButton(page, i18n.t('settings:signOut.action'));
  await captureText('04-sign-out', i18n.t('settings:signOut.title'));
  await pressButton(page, i18n.t('actions.cancel'));

  await pressButton(page, i18n.t('settings:privacy.title'));
  await captureText('05-privacy', i18n.t('settings:privacy.collected.body'));
});

defineScenario('settings before a profile', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: await createUser(server, 'patient') });
  const { captureText } = createCaptureSteps(context, page);
  await openTab(page, i18n.t('navigation:tabs.Settings'));
  await captureText('06-no-profile', i18n.t('settings:completeProfile'));
});

defineScenario('settings before a role', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: await signIn(server) });
  const { captureText } = createCaptureSteps(context, page);
  await pressButton(page, i18n.t('settings:title'));
  await captureText('07-stack', i18n.t('settings:signOut.action'));
});

defineScenario('account deletion', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: (await createVisit(server)).patient });
  const { captureText, captureLoadingAndError } = createCaptureSteps(
    context,
    page,
  );
  const openDeletion = async (): Promise<void> => {
    await openTab(page, i18n.t('navigation:tabs.Settings'));
    await pressButton(page, i18n.t('settings:deletion.title'));
  };

  await openTab(page, i18n.t('navigation:tabs.Settings'));
  await captureLoadingAndError(
    '08-deletion',
    /\/deletion-preview$/,
    openDeletion,
  );
  await openDeletion();
  await captureText('09-deletion', i18n.t('settings:deletion.refundTitle'));

  await pressButton(page, i18n.t('settings:deletion.action'));
  await captureText(
    '10-deletion-no-destination',
    i18n.t('settings:deletion.noDestination'),
  );
  await pressButton(page, i18n.t('settings:deletion.keep'));

  await pressButton(page, i18n.t('settings:deletion.addDestination'));
  await page
    .getByLabel(i18n.t('payment:ownAddress.instapay'))
    .fill('omar@instapay');
  // In Arabic, the word for "wallet" in another button contains the word for "save".
  await pressButton(page, new RegExp(`^${i18n.t('actions.save')}$`));
  await captureText('11-deletion-destination', 'omar@instapay');

  await pressButton(page, i18n.t('settings:deletion.action'));
  await pressButton(page, i18n.t('settings:deletion.confirmAction'));
  await captureText('12-deleted', i18n.t('auth:welcome.accountDeleted'));
});
