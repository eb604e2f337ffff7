import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { ImageViewer } from './ImageViewer';

test('zooms with a button, for users who cannot pinch', async () => {
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <ImageViewer
        uri="file:///receipt.jpg"
        label="Receipt"
        onClose={jest.fn()}
      />
    </I18nextProvider>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(screen.getAllByLabelText('Receipt').at(-1)).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
  });
});
