import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { DependenciesContext } from '../../context/DependenciesContext';
import { createI18n } from '../../locales/createI18n';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const reportError = jest.fn();
  const renderChild = jest.fn(() => {
    throw renderError;
  });
  const Child = () => renderChild();
  render(
    <DependenciesContext value={{ crashReporter: { reportError } }}>
      <I18nextProvider i18n={createI18n('en')}>
        <ErrorBoundary>
          <Child />
        </ErrorBoundary>
      </I18nextProvider>
    </DependenciesContext>,
  );
  return { reportError, renderChild };
}

it('reports a render error', () => {
  expect(renderFailingChild().reportError).toHaveBeenCalledWith(renderError);
});

it('mounts its children again on request', () => {
  const { renderChild } = renderFailingChild();
  renderChild.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
