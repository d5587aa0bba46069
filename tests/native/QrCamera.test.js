import { fireEvent, render, screen } from '@testing-library/react-native';

import { QrCamera } from '../../src/native/QrCamera';

function renderCamera(props) {
  render(<QrCamera isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
}

test('enables the native scanner for QR codes only', () => {
  renderCamera();

  expect(screen.root.props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test.each([
  ['iOS', { data: 'plenum://a' }],
  ['Android', { data: 'a', raw: 'plenum://a' }],
])('reports the encoded text of an %s event', (_platform, result) => {
  const onScan = jest.fn();
  renderCamera({ onScan });

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', ...result } });

  expect(onScan).toHaveBeenCalledWith('plenum://a');
});

test('enables the torch', () => {
  renderCamera({ isTorchOn: true });

  expect(screen.root).toHaveProp('enableTorch', true);
});

test('reports a camera that cannot start', () => {
  const onError = jest.fn();
  renderCamera({ onError });

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } });

  expect(onError).toHaveBeenCalled();
});
