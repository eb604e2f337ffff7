import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { pressButton } from '../testing/screenActions';

/** Opens the pre-call check of the one visit that can be joined now. */
export async function openPreCall(role: 'patient' | 'doctor'): Promise<void> {
  if (role === 'patient') {
    await userEvent.press(await screen.findByText('Appointments'));
  }
  await pressButton('Join call');
  await screen.findByText('Before you join');
}

/** Calls the listeners that are still subscribed to the Jest preset's `AppState` mock. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(() => {
    calls.forEach(([_event, listener], index) => {
      if (results[index]?.value.remove.mock.calls.length === 0) {
        listener(status);
      }
    });
  });
}
