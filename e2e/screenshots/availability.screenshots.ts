import { createVisit } from '../../dev/testing/appointments';
import { createDoctor } from '../../dev/testing/users';
import { getWeekdayName } from '../../src/utils/time';
import { openProfileTab, pickDateTime } from '../doctorProfile/credentialsFlow';
import {
  openTab,
  pressButton,
  setOnline,
  waitForText,
} from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario } from '../support/scenarios';

defineScenario(
  'weekly hours',
  async ({ server, openApp, i18n, locale, capture }) => {
    const t = i18n.getFixedT(null, 'doctorProfile');
    const day = getWeekdayName(6, 'dddd', locale);
    const page = await openApp({
      user: await createDoctor(server, {
        availability: { slot_minutes: 30, windows: [] },
      }),
    });
    await openProfileTab(page, i18n);
    await waitForText(page, t('completion.needsHours'));
    await capture(page, 'profile-without-hours');
    await pressButton(page, t('actions.setHours'));
    await waitForText(page, t('availability.intro'));
    await capture(page, 'hours-empty');

    await page.getByRole('switch', { name: day }).click();
    await pressButton(page, t('availability.addLabel', { day }));
    await pickDateTime(page, t('availability.end', { day }), '01:00');
    await waitForText(page, i18n.t('errors:fields.windows_overlap'));
    await capture(page, 'hours-overlap');

    await pickDateTime(page, t('availability.end', { day }), '20:00');
    await page
      .getByRole('button', { name: t('availability.end', { day }) })
      .last()
      .click();
    await page.getByTestId('date-time-picker-input').fill('01:00');
    await page.getByTestId('date-time-picker-confirm').click();
    await pressButton(page, t('availability.copy.title', { day }));
    await page
      .getByRole('checkbox', { name: getWeekdayName(1, 'dddd', locale) })
      .click();
    await capture(page, 'hours-copy');
    await pressButton(page, t('availability.copy.confirm'));
    await capture(page, 'hours');

    await page
      .getByText(i18n.t('doctors:slots.periods.evening'))
      .scrollIntoViewIfNeeded();
    await capture(page, 'hours-preview');
    await setOnline(page, false);
    await capture(page, 'hours-offline');
  },
);

defineScenario('time off', async ({ server, openApp, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'doctorProfile');
  const { doctor } = await createVisit(server);
  const page = await openApp({
    user: doctor,
    preparePage: newPage => stallRequests(newPage, /\/me\/availability$/),
  });
  await openProfileTab(page, i18n);
  await pressButton(page, t('menu.availabilityDescription'));
  await capture(page, 'hours-loading');

  await page.unrouteAll();
  await page.reload();
  await openProfileTab(page, i18n);
  await pressButton(page, t('menu.timeOffDescription'));
  await waitForText(page, t('timeOff.emptyTitle'));
  await capture(page, 'time-off-empty');

  await pickDateTime(page, t('timeOff.firstDay'), '2027-03-08');
  await pickDateTime(page, t('timeOff.lastDay'), '2027-03-11');
  await pressButton(page, t('timeOff.add'));
  await waitForText(page, t('affected.title'));
  await capture(page, 'time-off-affected');

  await pressButton(page, t('affected.confirm'));
  await waitForText(page, t('timeOff.dayCount', { count: 4 }));
  await capture(page, 'time-off');
  await pressButton(page, t('timeOff.removeLabel', { dates: '' }));
  await capture(page, 'time-off-remove');
});

defineScenario('no credentials', async ({ server, openApp, i18n, capture }) => {
  const page = await openApp({
    user: await createDoctor(server, { status: 'draft' }),
    // Schedule links to Availability only while it does not know that the doctor is unverified.
    preparePage: newPage => failRequests(newPage, /\/me\/credentials$/),
  });
  await waitForText(page, i18n.t('errors:codes.internal_error'));
  await openTab(page, i18n.t('navigation:tabs.Schedule'));
  await waitForText(page, i18n.t('schedule:empty.setHours'));
  await page.unrouteAll();
  await pressButton(page, i18n.t('schedule:empty.setHours'));
  await waitForText(
    page,
    i18n.t('doctorProfile:availability.credentialsFirstTitle'),
  );
  await capture(page, 'hours-credentials-first');
});
