import { render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../../src/components/feedback/ErrorBoundary';

const renderError = new Error('Render failed');

function FailingComponent() {
  throw renderError;
}

test('reports a render error and offers a restart', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();

  render(
    <ErrorBoundary onError={onError}>
      <FailingComponent />
    </ErrorBoundary>,
  );

  expect(onError).toHaveBeenCalledWith(renderError);
  expect(screen.getByRole('button', { name: 'Restart Plenum' })).toBeOnTheScreen();
});
