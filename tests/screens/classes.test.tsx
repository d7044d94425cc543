import { screen } from '@testing-library/react-native';

import { aClass } from '../support';
import { press, renderApp } from '../support/phone';

test('a class that is added on another phone does not replace the one shown', async () => {
  const { teacher } = await aClass({ name: 'Evening A1' });
  await renderApp({ as: teacher });
  await press('Switch class: Evening A1');

  await aClass({ teacher, name: 'Afternoon B1' });

  await screen.findByRole('button', { name: /^Afternoon B1/ });
  expect(screen.getByRole('button', { name: /Shown now/ })).toHaveTextContent(/Evening A1/);
});
