import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from './createFakeServices';
import type { DevServer } from './devServer';
import { renderApp, type RenderOptions } from './renderApp';

export const COMPOSER_LABEL = 'Write a message';

/** Starts the app as a patient and opens their only thread. */
export async function openThread(
  server: DevServer,
  options: RenderOptions,
): Promise<FakeServices> {
  const services = await renderApp(server, options);
  await userEvent.press(await screen.findByText('Messages'));
  await userEvent.press(
    await screen.findByRole('button', { name: /^Dr\. Mona Hassan, / }),
  );
  await screen.findByText(/In an emergency, call 123/);
  return services;
}

export async function typeMessage(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}
