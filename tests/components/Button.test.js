import { act, render, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/controls/Button';
import { confirmAction, useDialogStore } from '../../src/context/dialogStore';

afterEach(() => act(() => useDialogStore.setState({ dialog: null })));

test('a loading button is busy', () => {
  render(<Button label="Delete" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeBusy();
});

test('a loading button is not busy while a confirmation dialog is open', () => {
  render(<Button label="Delete" isLoading onPress={jest.fn()} />);

  act(() => void confirmAction({ title: 'Delete?', message: '', confirmLabel: 'Yes' }));

  expect(screen.getByRole('button', { name: 'Delete' })).not.toBeBusy();
});
