import { screen } from '@testing-library/react-native';
import { DARK_THEME } from '../../src/constants/theme';
import { pressControl, renderApp, typeText } from '../support/renderApp';

test('applies the dark appearance at once', async () => {
  await renderApp({ route: 'Settings' });

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Preferences')).toHaveStyle({ color: DARK_THEME.colors.text });
});

test('doubles a caption at the largest text size', async () => {
  await renderApp({ route: 'Settings' });

  await pressControl(/^Text size/);
  await pressControl('Largest', 'radio');

  expect(screen.getByText('We collect nothing about you')).toHaveStyle({ fontSize: 26 });
});

test('refuses a food to avoid that has 81 characters', async () => {
  await renderApp({ route: 'DietSettings' });

  await typeText('Other foods to avoid', 'x'.repeat(81));
  await pressControl('Add');

  expect(screen.getByText('Keep the name to 80 characters or fewer.')).toBeOnTheScreen();
});
