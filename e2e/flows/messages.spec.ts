import type { Page } from '@playwright/test';

import { createThread } from '../../dev/testing/threads';
import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const QUESTION = 'آخد الدوا قبل الفطار ولا بعده؟ 🙏';
const ANSWER = 'خذ Panadol 500 mg مرتين يوميا.';

async function openThread(page: Page, participantName: string): Promise<void> {
  await openTab(page, 'الرسائل');
  await pressButton(page, new RegExp(`${participantName}.*ابدأ المحادثة`));
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'اكتب رسالة' }).fill(text);
  await pressButton(page, 'إرسال');
}

test('a patient asks, and the doctor reads and answers', async ({
  server,
  openApp,
}) => {
  const { patient, doctor } = await createThread(server);
  const patientPage = await openApp({ user: patient, locale: 'ar' });
  const doctorPage = await openApp({ user: doctor, locale: 'ar' });
  await openThread(patientPage, 'منى حسن');
  await openThread(doctorPage, 'Omar Fathy');

  await sendMessage(patientPage, QUESTION);
  await expect(doctorPage.getByText(QUESTION).last()).toBeVisible();
  await sendMessage(doctorPage, ANSWER);

  await expect(patientPage.getByText(ANSWER).last()).toBeVisible();
  await expect(patientPage.getByLabel('تمت القراءة')).toBeVisible();
});
