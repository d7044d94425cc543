import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is there and enabled, then taps it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
