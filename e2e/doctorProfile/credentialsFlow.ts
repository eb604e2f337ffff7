import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import { findControl, openTab, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { drawSampleDocument, LICENSE_LINES } from './sampleDocument';

export async function openProfileTab(page: Page, i18n: I18n): Promise<void> {
  await openTab(page, i18n.t('navigation:tabs.DoctorProfile'));
}

export async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
}

export async function fillPersonalStep(page: Page, i18n: I18n): Promise<void> {
  await fillField(page, i18n.t('doctorProfile:fields.arabicName'), 'منى حسن');
  await fillField(
    page,
    i18n.t('doctorProfile:fields.englishName'),
    'Mona Hassan',
  );
  await findControl(page, 'radio', i18n.t('sex.female')).click();
}

/** Expects the specialty sheet to be open. */
export async function fillLicenseStep(page: Page, i18n: I18n): Promise<void> {
  await findControl(page, 'radio', /Cardiology|قلب/).click();
  await fillField(
    page,
    i18n.t('doctorProfile:fields.syndicateNumber'),
    '184203',
  );
  await pressButton(page, i18n.t('image.choose'));
  await uploadLicense(page, i18n);
}

/** Expects the image source sheet to be open. */
export async function uploadLicense(page: Page, i18n: I18n): Promise<void> {
  const buffer = await drawSampleDocument(page, LICENSE_LINES);
  const fileChooserOpened = page.waitForEvent('filechooser');
  await pressButton(page, i18n.t('image.library'));
  const fileChooser = await fileChooserOpened;
  const uploadFinished = page.waitForResponse(
    response =>
      response.url().includes('/uploads') &&
      response.request().method() === 'POST',
  );
  await fileChooser.setFiles({
    name: 'license.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await uploadFinished;
  await expect(
    findControl(page, 'button', i18n.t('image.replace')),
  ).toBeVisible();
}

export async function fillPracticeStep(page: Page, i18n: I18n): Promise<void> {
  await fillField(page, i18n.t('doctorProfile:fields.yearsExperience'), '14');
  await fillField(page, i18n.t('doctorProfile:fields.feeInput'), '450');
  await fillField(
    page,
    i18n.t('doctorProfile:fields.arabicBio'),
    'استشارية ضغط الدم واضطراب ضربات القلب.',
  );
  await fillField(
    page,
    i18n.t('doctorProfile:fields.englishBio'),
    'Consultant in high blood pressure and heart rhythm.',
  );
}

/** Opens the date or time picker behind the button named `label`, and picks `value`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await pressButton(page, label);
  await page.getByTestId('date-time-picker-input').fill(value);
  await page.getByTestId('date-time-picker-confirm').click();
}
