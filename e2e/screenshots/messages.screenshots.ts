import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { addMinutes } from '../../dev/testing/appointments';
import { startSocketProxy } from '../../dev/testing/socketProxy';
import {
  createThread,
  readThread,
  sendMessages,
} from '../../dev/testing/threads';
import {
  createDoctor,
  createPatient,
  createStaff,
  uploadSampleImage,
} from '../../dev/testing/users';
import {
  findControl,
  openTab,
  pressButton,
  setOnline,
} from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/routes';
import { defineScenario, type ScenarioContext } from '../support/scenarios';

type I18n = ScenarioContext['i18n'];

const SAMPLE_TEXT = {
  en: {
    patientName: 'Omar Fathy',
    greeting: 'Good evening, doctor. These are this week’s readings.',
    advice: 'Much better. Keep the same dose and measure every morning.',
    question: 'Before breakfast or after?',
    thanks: 'Thank you',
    otherScript: 'خذ Panadol 500 mg مرتين يوميا.',
  },
  ar: {
    patientName: 'عمر فتحي',
    greeting: 'مساء الخير يا دكتورة. دي قياسات الأسبوع.',
    advice: 'أفضل بكتير. استمر على نفس الجرعة وقيس الضغط كل يوم الصبح.',
    question: 'قبل الفطار ولا بعده؟',
    thanks: 'شكرًا جدًا',
    otherScript: 'Amlodipine 5 mg, once a day.',
  },
};

const SECOND_DOCTOR = {
  full_name_ar: 'عبد الرحمن مصطفى الشناوي',
  full_name_en: 'Abdelrahman Mostafa El-Shennawy',
  sex: 'male',
} as const;
const MONA = /Mona Hassan|منى حسن/;

async function openMessagesTab(page: Page, i18n: I18n): Promise<void> {
  await openTab(page, i18n.t('navigation:tabs.Messages'));
}

async function openThread(
  page: Page,
  i18n: I18n,
  participantName: RegExp = MONA,
): Promise<void> {
  await openMessagesTab(page, i18n);
  await pressButton(page, participantName);
}

/** Delays matching requests until the returned function is called. */
async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
  const emitter = new EventEmitter();
  const release = once(emitter, 'release');
  await page.route(url, route => release.then(() => route.continue()));
  return () => emitter.emit('release');
}

/** Draws a bar chart, as a patient's photo of their readings. */
async function drawSampleChart(page: Page): Promise<Buffer> {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 800,
      height: 600,
    });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#F7F3EA';
    context.fillRect(0, 0, 800, 600);
    context.font = '32px sans-serif';
    [152, 148, 143, 139, 136, 131, 128].forEach((reading, index) => {
      const barHeight = (reading - 90) * 7;
      context.fillStyle = '#5B7FB4';
      context.fillRect(70 + index * 98, 540 - barHeight, 66, barHeight);
      context.fillStyle = '#33404F';
      context.fillText(String(reading), 76 + index * 98, 526 - barHeight);
    });
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
}

defineScenario(
  'list without threads',
  async ({ server, openApp, i18n, capture }) => {
    const user = await createPatient(server);

    const loadingPage = await openApp({
      user,
      preparePage: page => stallRequests(page, /\/threads$/),
    });
    await openMessagesTab(loadingPage, i18n);
    await capture(loadingPage, 'list-loading');

    const page = await openApp({
      user,
      preparePage: newPage => failRequests(newPage, /\/threads$/),
    });
    await openMessagesTab(page, i18n);
    await expect(
      page.getByText(i18n.t('errors:codes.internal_error')),
    ).toBeVisible();
    await capture(page, 'list-error');

    await page.unrouteAll();
    await pressButton(page, i18n.t('actions.retry'));
    await expect(page.getByText(i18n.t('messages:empty.title'))).toBeVisible();
    await capture(page, 'list-empty');
  },
);

defineScenario(
  'conversation',
  async ({ server, locale, openApp, i18n, capture }) => {
    const text = SAMPLE_TEXT[locale];
    const patient = await createPatient(server, {
      full_name: text.patientName,
    });
    const { doctor, threadId } = await createThread(server, {
      patient,
      status: 'completed',
    });
    await createThread(server, {
      patient,
      doctor: await createDoctor(server, { credentials: SECOND_DOCTOR }),
      startsAt: '2027-03-10T18:00:00+02:00',
    });
    const page = await openApp({ user: patient });
    await openMessagesTab(page, i18n);
    const chart = Uint8Array.from(await drawSampleChart(page)).buffer;
    const attachmentPath = await uploadSampleImage(
      patient,
      'message_attachment',
      chart,
    );
    await sendMessages(server, patient, threadId, [
      text.greeting,
      { attachment_path: attachmentPath },
    ]);
    await readThread(server, doctor, threadId);
    await sendMessages(server, doctor, threadId, [
      text.otherScript,
      text.advice,
    ]);
    await expect(page.getByText(text.advice)).toBeVisible();
    await capture(page, 'list-with-invitation');

    await pressButton(page, i18n.t('notifications:invitation.accept'));
    await pressButton(page, MONA);
    await page.getByRole('textbox').fill(text.thanks);
    await pressButton(page, i18n.t('messages:composer.send'));
    await expect(
      page.getByLabel(i18n.t('messages:status.sent'), { exact: true }),
    ).toBeVisible();
    await expect(
      findControl(page, 'button', i18n.t('messages:image')),
    ).toBeVisible();
    await capture(page, 'thread');

    await pressButton(page, i18n.t('messages:image'));
    await capture(page, 'thread-image-viewer');
    await pressButton(page, i18n.t('actions.close'));

    await page
      .getByRole('textbox')
      .fill(`${text.greeting} `.repeat(60).slice(0, 2012));
    await capture(page, 'thread-too-long');

    await page.getByRole('textbox').fill(text.question);
    await setOnline(page, false);
    await capture(page, 'thread-offline');

    await pressButton(page, i18n.t('actions.back'));
    await capture(page, 'list-offline');

    const doctorPage = await openApp({ user: doctor });
    await openThread(doctorPage, i18n, new RegExp(text.patientName));
    await expect(
      findControl(doctorPage, 'button', i18n.t('messages:image')),
    ).toBeVisible();
    await capture(doctorPage, 'thread-of-doctor');
  },
);

defineScenario(
  'sending',
  async ({ server, locale, openApp, i18n, capture }) => {
    const text = SAMPLE_TEXT[locale];
    const { patient, appointment } = await createThread(server);
    const proxy = await startSocketProxy(server);
    const page = await openApp({
      user: patient,
      parameters: { api: proxy.url },
    });
    const sendButton = findControl(
      page,
      'button',
      i18n.t('messages:composer.send'),
    );
    await openThread(page, i18n);
    await expect(
      page.getByText(i18n.t('messages:start.message')),
    ).toBeVisible();
    await capture(page, 'thread-empty');

    await pressButton(page, i18n.t('messages:composer.attach'));
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByText(i18n.t('image.library')).click();
    await (
      await fileChooser
    ).setFiles({
      name: 'chart.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawSampleChart(page),
    });
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('textbox').fill(text.greeting);
    await capture(page, 'thread-image-attached');

    const releaseUpload = await holdRequests(page, /\/uploads/);
    await sendButton.click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, 'thread-uploading');
    releaseUpload();
    await expect(
      page.getByLabel(i18n.t('messages:status.sent'), { exact: true }),
    ).toBeVisible();

    proxy.setSocketsBlocked(true);
    await page.getByRole('textbox').fill(text.question);
    await sendButton.click();
    await expect(page.getByText(i18n.t('messages:reconnecting'))).toBeVisible();
    await capture(page, 'thread-unsent');

    await patient.api.post('/appointments/{id}/cancel', {
      path: { id: appointment.id },
    });
    proxy.setSocketsBlocked(false);
    await expect(
      page.getByText(i18n.t('errors:codes.booking_required')),
    ).toBeVisible();
    await expect(page.getByText(i18n.t('messages:closed.title'))).toBeVisible();
    await capture(page, 'thread-refused');
    proxy.close();
  },
);

defineScenario(
  'closed thread',
  async ({ server, locale, openApp, i18n, capture }) => {
    const text = SAMPLE_TEXT[locale];
    const { patient, doctor, threadId, appointment } = await createThread(
      server,
      { status: 'completed' },
    );
    await sendMessages(server, patient, threadId, [text.greeting]);
    await server.setClock(addMinutes(appointment.ends_at, 24 * 60));
    await sendMessages(server, doctor, threadId, [text.advice]);
    await server.setClock(addMinutes(appointment.ends_at, 15 * 24 * 60));

    const page = await openApp({ user: patient });
    await openMessagesTab(page, i18n);
    await pressButton(page, i18n.t('notifications:invitation.decline'));
    await capture(page, 'list-closed');

    await failRequests(page, /\/threads\/.+\/messages/);
    await pressButton(page, MONA);
    await expect(
      page.getByText(i18n.t('errors:codes.internal_error')),
    ).toBeVisible();
    await capture(page, 'thread-error');

    const releasePage = await holdRequests(page, /\/threads\/.+\/messages/);
    await pressButton(page, i18n.t('actions.retry'));
    await capture(page, 'thread-loading');
    releasePage();
    await expect(
      findControl(page, 'button', i18n.t('messages:closed.bookAgain')),
    ).toBeVisible();
    await capture(page, 'thread-closed');

    const staff = await createStaff(server);
    await staff.api.post('/staff/doctors/{id}/revoke', {
      path: { id: doctor.id },
      body: { reason: 'The license has expired.' },
    });
    await page.reload();
    await openThread(page, i18n);
    await expect(
      findControl(page, 'button', i18n.t('messages:empty.action')),
    ).toBeVisible();
    await capture(page, 'thread-doctor-unavailable');

    await doctor.api.delete('/me');
    await expect(
      page.getByText(i18n.t('messages:deleted.title')),
    ).toBeVisible();
    await capture(page, 'thread-deleted');
  },
);
