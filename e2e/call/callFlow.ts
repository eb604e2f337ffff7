import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import { createVisit, type TestVisit } from '../../dev/testing/appointments';
import type { DevServer } from '../../dev/testing/devServer';
import { createDoctor, createPatient } from '../../dev/testing/users';
import { createI18n } from '../../src/i18n/createI18n';
import { openTab, pressButton } from '../support/controls';
import type { OpenApp } from '../support/fixtures';
import { expectAudioAndVideo, installMediaProbe } from './mediaProbe';
import { createNetworkShaper, type ShapeNetwork } from './networkShaper';

/** Confirms a visit in the doctor's last free slot, and sets the server's clock to its start. */
export async function createDueVisit(server: DevServer): Promise<TestVisit> {
  const patient = await createPatient(server);
  const doctor = await createDoctor(server);
  const slots = await patient.api.get('/doctors/{id}/slots', {
    path: { id: doctor.id },
  });
  const visit = await createVisit(server, {
    patient,
    doctor,
    startsAt: slots.items.at(-1)?.starts_at,
  });
  await server.setClock(visit.appointment.starts_at);
  return visit;
}

export async function openPreCall(
  page: Page,
  role: 'patient' | 'doctor',
  i18n: I18n = createI18n('en'),
): Promise<void> {
  if (role === 'patient') {
    await openTab(page, i18n.t('navigation:tabs.Appointments'));
  }
  await pressButton(page, i18n.t('call:preCall.join'));
  await page.getByText(i18n.t('call:preCall.title')).waitFor();
}

interface PhonePair {
  visit: TestVisit;
  patientPage: Page;
  doctorPage: Page;
  shapePatientNetwork: ShapeNetwork;
}

/** Opens the pre-call check on two phones with real media. */
export async function openPhonePair(
  server: DevServer,
  openApp: OpenApp,
  iceTransportPolicy?: RTCIceTransportPolicy,
): Promise<PhonePair> {
  const visit = await createDueVisit(server);
  const preparePage = (page: Page): Promise<void> =>
    installMediaProbe(page, iceTransportPolicy);
  const patientPage = await openApp({ user: visit.patient, preparePage });
  const doctorPage = await openApp({ user: visit.doctor, preparePage });
  await openPreCall(patientPage, 'patient');
  await openPreCall(doctorPage, 'doctor');
  return {
    visit,
    patientPage,
    doctorPage,
    shapePatientNetwork: await createNetworkShaper(patientPage),
  };
}

/** Joins from the pre-call check of each page, and waits for media on all of them. */
export async function joinCall(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await pressButton(page, 'Join call');
  }
  await expectAudioAndVideo(...pages);
}

export async function startCall(
  ...options: Parameters<typeof openPhonePair>
): Promise<PhonePair> {
  const phones = await openPhonePair(...options);
  await joinCall(phones.patientPage, phones.doctorPage);
  return phones;
}
