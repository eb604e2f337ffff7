import {
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { setUpRequestInterceptor } from '../../dev/testing/interceptRequests';
import { renderApp } from '../../dev/testing/renderApp';
import { openTab, pressButton } from '../../dev/testing/screenActions';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createPatient } from '../../dev/testing/users';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

test('keeps the back button mounted when the data arrives', async () => {
  await renderApp(server, { user: await createPatient(server) });
  await openTab('Settings');
  let releaseRequests = (): void => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  interceptor.setHandler((_config, sendRequest) => released.then(sendRequest));
  await pressButton('Delete account');
  await screen.findByLabelText('Loading');
  const backButton = screen.getByRole('button', { name: 'Back' });

  releaseRequests();
  await waitForElementToBeRemoved(() => screen.getByLabelText('Loading'));

  expect(backButton).toBeOnTheScreen();
});
