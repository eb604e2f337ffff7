import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled button, then presses it. */
export async function pressButton(name: Name): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

export async function openTab(name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of the field labelled `label`, as a paste does. */
export async function fillField(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
