import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import {
  createFakeServices,
  type FakeServices,
} from '../../dev/testing/createFakeServices';
import { pressButton } from '../../dev/testing/screenActions';
import { LocaleProvider } from '../contexts/LocaleProvider';
import { ServicesContext } from '../contexts/ServicesContext';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');
const getContent = jest.fn<string, []>();

function Content(): ReactElement {
  return <Text>{getContent()}</Text>;
}

async function renderFailingContent(): Promise<FakeServices> {
  const services = createFakeServices({ apiUrl: '' });
  getContent.mockImplementation(() => {
    throw renderError;
  });
  await render(
    <ServicesContext value={services}>
      <LocaleProvider>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </LocaleProvider>
    </ServicesContext>,
  );
  await screen.findByText('Something went wrong');
  return services;
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('reports the error', async () => {
  const services = await renderFailingContent();

  expect(services.crashReports.reportError).toHaveBeenCalledWith(renderError);
});

test('offers a way back', async () => {
  await renderFailingContent();
  getContent.mockReturnValue('First screen');

  await pressButton('Back to the start');

  expect(screen.getByText('First screen')).toBeOnTheScreen();
});
