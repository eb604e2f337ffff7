import {
  createDoctor,
  createPatient,
  createStaff,
} from '../../dev/testing/users';
import {
  findControl,
  pressButton,
  setOnline,
  waitForText,
} from '../support/controls';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario } from '../support/scenarios';

const DOCTOR_LIST = /\/doctors(\?|$)/;
const DOCTOR_DETAIL = /\/doctors\/[\w-]+$/;
const MONA = /Mona Hassan|منى حسن/;

defineScenario('list', async ({ server, openApp, i18n: { t }, capture }) => {
  await createDoctor(server);
  await createDoctor(server, {
    credentials: {
      full_name_ar: 'عبد الرحمن محمد عبد المقصود',
      full_name_en: 'Abdelrahman Abdelmaksoud',
      sex: 'male',
      specialty_id: 10,
      years_experience: 2,
      fee_egp: 1200,
    },
  });
  await createDoctor(server, {
    credentials: {
      full_name_ar: 'سلمى نبيل',
      full_name_en: 'Salma Nabil',
      specialty_id: 6,
      years_experience: 6,
      fee_egp: 250,
    },
    availability: { slot_minutes: 20, windows: [] },
  });
  const page = await openApp({ user: await createPatient(server) });
  await waitForText(page, MONA);
  await capture(page, 'list');

  await setOnline(page, false);
  await waitForText(page, t('doctors:list.offline'));
  await capture(page, 'list-offline');
  await setOnline(page, true);

  await findControl(page, 'radio', /General|ممارسة/).click();
  await waitForText(page, t('doctors:empty.specialtyTitle'));
  await capture(page, 'list-empty-specialty');

  await pressButton(page, t('doctors:filters.title'));
  await findControl(page, 'radio', t('doctors:filters.availableToday')).click();
  await capture(page, 'list-filters');

  await pressButton(page, t('doctors:filters.apply'));
  await page.getByRole('searchbox').fill('Zaki');
  await waitForText(page, t('doctors:empty.searchTitle'));
  await capture(page, 'list-no-match');
});

defineScenario(
  'list without data',
  async ({ server, openApp, i18n: { t }, capture }) => {
    const user = await createPatient(server);
    const loading = await openApp({
      user,
      preparePage: page => stallRequests(page, DOCTOR_LIST),
    });
    await findControl(loading, 'radio', /General|ممارسة/).waitFor();
    await capture(loading, 'list-loading');
    await loading.close();

    const failed = await openApp({
      user,
      preparePage: page => failRequests(page, DOCTOR_LIST),
    });
    await waitForText(failed, t('loadFailed'));
    await capture(failed, 'list-error');

    await failed.unroute(DOCTOR_LIST);
    await pressButton(failed, t('actions.retry'));
    await waitForText(failed, t('doctors:empty.directoryTitle'));
    await capture(failed, 'list-empty');
  },
);

defineScenario('detail', async ({ server, openApp, i18n: { t }, capture }) => {
  const windows = [0, 1, 3, 4].map(weekday => ({
    weekday,
    start_time: '15:00',
    end_time: '19:00',
  }));
  const doctor = await createDoctor(server, {
    availability: { slot_minutes: 20, windows },
  });
  const page = await openApp({ user: await createPatient(server) });
  const reopenDoctor = async (): Promise<void> => {
    await pressButton(page, t('actions.back'));
    await pressButton(page, MONA);
  };

  await stallRequests(page, DOCTOR_DETAIL);
  await pressButton(page, MONA);
  await capture(page, 'detail-loading');
  await page.reload();

  await page.route(DOCTOR_DETAIL, route => route.abort());
  await pressButton(page, MONA);
  await waitForText(page, t('offline.title'));
  await capture(page, 'detail-offline');

  await page.unroute(DOCTOR_DETAIL);
  await reopenDoctor();
  await waitForText(page, t('doctors:slots.title'));
  await capture(page, 'detail');

  await doctor.api.put('/me/availability', {
    body: { slot_minutes: 20, windows: [] },
  });
  await reopenDoctor();
  await waitForText(page, t('doctors:slots.emptyTitle'));
  await capture(page, 'detail-no-slots');

  const staff = await createStaff(server);
  await staff.api.post('/staff/doctors/{id}/revoke', {
    path: { id: doctor.id },
    body: { reason: 'License expired.' },
  });
  await reopenDoctor();
  await waitForText(page, t('doctors:detail.unavailableTitle'));
  await capture(page, 'detail-unavailable');
});
