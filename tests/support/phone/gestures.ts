import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is there and enabled, then taps it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits until the field is there, then replaces its text. */
export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
