import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the first control with this role and accessible name to be enabled, and presses it. */
export async function pressControl(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  if (!control) {
    throw new Error(`no ${role} is named ${String(name)}`);
  }
  await userEvent.press(control);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string | RegExp): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the field labelled `label`, as a paste does. */
export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
