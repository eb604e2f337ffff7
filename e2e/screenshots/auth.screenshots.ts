import {
  createDoctor,
  createPatient,
  createUser,
  signIn,
} from '../../dev/testing/users';
import { createCaptureSteps } from '../support/captureSteps';
import { openTab, pressButton, setOnline } from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { SAMPLE_VISIT_TEXT } from '../support/sampleVisitText';
import { defineScenario } from '../support/scenarios';

const SIGN_IN_ROUTE = /\/auth\/google$/;
const PROFILE_ROUTE = /\/me\/patient-profile$/;

defineScenario('welcome', async context => {
  const { openApp, i18n } = context;
  const page = await openApp();
  const { captureText } = createCaptureSteps(context, page);
  const googleLabel = i18n.t('auth:welcome.continueWith.google');
  const startSignIn = async (): Promise<void> => {
    await pressButton(page, googleLabel);
    await pressButton(page, 'New sample user');
  };
  await captureText('01-welcome', googleLabel);

  await setOnline(page, false);
  await captureText('02-welcome-offline', i18n.t('auth:welcome.offline'));
  await setOnline(page, true);

  await failRequests(page, SIGN_IN_ROUTE, {
    status: 503,
    code: 'identity_provider_unavailable',
  });
  await startSignIn();
  await captureText(
    '03-welcome-error',
    i18n.t('errors:codes.identity_provider_unavailable'),
  );

  await stallRequests(page, SIGN_IN_ROUTE);
  await startSignIn();
  await captureText('04-welcome-submitting', googleLabel);
});

defineScenario('session', async context => {
  const { server, openApp, i18n } = context;
  const user = await createPatient(server);
  const page = await openApp({ user });
  const { captureText } = createCaptureSteps(context, page);

  await page.route(/\/care-team$/, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [null] },
    }),
  );
  await openTab(page, i18n.t('navigation:tabs.Record'));
  await captureText('05-crash', i18n.t('navigation:crash.message'));

  await failRequests(page, /\/me$/, { status: 401, code: 'unauthenticated' });
  await page.reload();
  await captureText(
    '06-session-expired',
    i18n.t('auth:welcome.sessionExpired'),
  );

  await page.evaluate(() =>
    sessionStorage.setItem('secureStorage:session', 'unreadable'),
  );
  await page.reload();
  await captureText('07-session-unreadable', i18n.t('auth:unreadable.title'));
  await pressButton(page, i18n.t('auth:unreadable.signInAgain'));
});

defineScenario('role choice', async context => {
  const { server, openApp, i18n } = context;
  const page = await openApp({ user: await signIn(server) });
  const { captureText } = createCaptureSteps(context, page);
  await captureText('08-role', i18n.t('auth:role.subtitle'));

  await page.getByRole('radio').first().click();
  await captureText('09-role-selected', i18n.t('actions.continue'));

  await failRequests(page, /\/me$/);
  await pressButton(page, i18n.t('actions.continue'));
  await captureText('10-role-error', i18n.t('errors:codes.internal_error'));
});

defineScenario('patient profile', async context => {
  const { server, openApp, i18n, locale } = context;
  await createDoctor(server);
  const page = await openApp({ user: await createUser(server, 'patient') });
  const { captureText, captureLoadingAndError } = createCaptureSteps(
    context,
    page,
  );
  const saveLabel = i18n.t('auth:profile.saveAndContinue');

  await pressButton(page, /2:30|٢:٣٠/);
  await captureText('11-profile-setup', saveLabel);

  await pressButton(page, saveLabel);
  await captureText(
    '12-profile-invalid',
    i18n.t('errors:fields.consent_required'),
  );

  await page
    .getByLabel(i18n.t('auth:profile.fullName'))
    .fill(SAMPLE_VISIT_TEXT[locale].patientNames[0]);
  await pressButton(page, i18n.t('auth:profile.birthDate'));
  await page.getByTestId('date-time-picker-input').fill('1974-05-12');
  await page.getByTestId('date-time-picker-confirm').click();
  await page
    .getByRole('radio', { name: i18n.t('sex.male'), exact: true })
    .click();
  await page.getByLabel(i18n.t('auth:profile.phone')).fill('01012345678');
  await page.getByRole('checkbox').click();
  await setOnline(page, false);
  await captureText('13-profile-offline', i18n.t('offline.action'));
  await setOnline(page, true);

  await pressButton(page, i18n.t('actions.back'));
  await captureText('14-profile-discard', i18n.t('discard.title'));
  await pressButton(page, i18n.t('discard.cancel'));

  await failRequests(page, PROFILE_ROUTE);
  await pressButton(page, saveLabel);
  await captureText(
    '15-profile-save-error',
    i18n.t('errors:codes.internal_error'),
  );
  await page.unroute(PROFILE_ROUTE);
  await Promise.all([
    page.waitForResponse(PROFILE_ROUTE),
    pressButton(page, saveLabel),
  ]);

  const openEditor = async (): Promise<void> => {
    await openTab(page, i18n.t('navigation:tabs.Settings'));
    await pressButton(page, i18n.t('settings:editProfile'));
  };
  await captureLoadingAndError('16-profile-edit', PROFILE_ROUTE, openEditor);
  await openEditor();
  await captureText('17-profile-edit', i18n.t('auth:profile.birthDateHint'));

  await stallRequests(page, PROFILE_ROUTE);
  await pressButton(page, i18n.t('actions.save'));
  await captureText(
    '18-profile-submitting',
    i18n.t('auth:profile.birthDateHint'),
  );
});
