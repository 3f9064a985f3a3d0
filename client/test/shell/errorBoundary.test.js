import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';
import { createI18n } from '../../src/locales/createI18n';
import { pressControl } from '../support/renderApp';

const RENDER_ERROR = new Error('render failed');

function renderFailingContent() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <I18nextProvider i18n={createI18n()}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return { onError, Content };
}

test('reports a rendering error', () => {
  const { onError } = renderFailingContent();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('renders the content again on Try again', async () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
