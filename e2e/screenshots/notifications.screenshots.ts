import type { Page } from '@playwright/test';

import { createVisit, signOutcome } from '../../dev/testing/appointments';
import { createThread, sendMessages } from '../../dev/testing/threads';
import { createPatient } from '../../dev/testing/users';
import { openTab, pressButton, setOnline } from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

const INBOX_URL = /\/notifications$/;

async function openInbox(
  page: Page,
  i18n: ScenarioContext['i18n'],
): Promise<void> {
  await openTab(page, i18n.t('navigation:tabs.Messages'));
  await pressButton(page, new RegExp(`^${i18n.t('notifications:title')}`));
}

defineScenario(
  'inbox without notifications',
  async ({ server, openApp, i18n, capture }) => {
    const user = await createPatient(server);

    const loadingPage = await openApp({
      user,
      preparePage: page => stallRequests(page, INBOX_URL),
    });
    await openInbox(loadingPage, i18n);
    await capture(loadingPage, 'loading');

    const page = await openApp({
      user,
      preparePage: newPage => failRequests(newPage, INBOX_URL),
    });
    await openInbox(page, i18n);
    await expect(
      page.getByText(i18n.t('errors:codes.internal_error')),
    ).toBeVisible();
    await capture(page, 'error');

    await page.unrouteAll();
    await pressButton(page, i18n.t('actions.retry'));
    await expect(
      page.getByText(i18n.t('notifications:empty.title')),
    ).toBeVisible();
    await capture(page, 'empty');
  },
);

defineScenario('inbox', async ({ server, openApp, i18n, capture }) => {
  const visit = await createThread(server, { status: 'completed' });
  const { patient, doctor, threadId } = visit;
  await patient.api.post('/notifications/read', { body: {} });
  await signOutcome(visit);
  await createVisit(server, {
    patient,
    doctor,
    status: 'cancelled',
    startsAt: '2027-03-11T17:00:00+02:00',
  });
  await sendMessages(server, doctor, threadId, ['Get well soon']);

  const page = await openApp({ user: patient });
  await openInbox(page, i18n);
  await expect(
    page.getByText(i18n.t('notifications:titles.message_received')),
  ).toBeVisible();
  await capture(page, 'with-invitation');

  await pressButton(page, i18n.t('notifications:invitation.decline'));
  await capture(page, 'list');

  await setOnline(page, false);
  await capture(page, 'offline');

  const doctorPage = await openApp({ user: doctor });
  await openInbox(doctorPage, i18n);
  await pressButton(doctorPage, i18n.t('notifications:markAllRead'));
  await expect(
    doctorPage.getByRole('button', {
      name: i18n.t('notifications:markAllRead'),
    }),
  ).toBeHidden();
  await capture(doctorPage, 'doctor-all-read');
});

defineScenario(
  'blocked permission',
  async ({ server, openApp, i18n, capture }) => {
    const page = await openApp({ user: await createPatient(server) });
    await openTab(page, i18n.t('navigation:tabs.Settings'));
    await page.evaluate(() =>
      window.preview.permissions.setStatus('notifications', 'blocked'),
    );
    await page.getByRole('switch').click();
    await expect(
      page.getByText(i18n.t('notifications:setting.blocked')),
    ).toBeVisible();
    await capture(page, 'settings-blocked');
  },
);
