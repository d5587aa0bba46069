import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { Overlay } from '../../src/components/overlay/Overlay';
import { advanceTime } from '../support/renderApp';

function buildOverlay(props) {
  return (
    <Overlay label="Dialog" placement="center" onClose={jest.fn()} {...props}>
      <Text>Content</Text>
    </Overlay>
  );
}

test('calls onHidden once after closing', async () => {
  const onHidden = jest.fn();
  render(buildOverlay({ isVisible: true, onHidden }));
  await advanceTime();

  screen.rerender(buildOverlay({ isVisible: false, onHidden }));
  await advanceTime();

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('the native dismissal triggers onHidden on iOS only', async () => {
  const onHidden = jest.fn();
  render(buildOverlay({ isVisible: true, onHidden }));
  await advanceTime();

  screen.UNSAFE_getByType(Modal).props.onDismiss?.();

  expect(onHidden).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test("Android's back button calls onClose", async () => {
  const onClose = jest.fn();
  render(buildOverlay({ isVisible: true, onClose }));
  await advanceTime();

  screen.UNSAFE_getByType(Modal).props.onRequestClose();

  expect(onClose).toHaveBeenCalledTimes(1);
});
