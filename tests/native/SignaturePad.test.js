import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { SignaturePad } from '../../src/native/SignaturePad';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => ({
  WebView({ ref }) {
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return null;
  },
}));

function postCanvasMessage(data) {
  fireEvent(screen.UNSAFE_getByType(WebView), 'message', { nativeEvent: { data } });
}

test('requests the drawing when a stroke ends', () => {
  render(<SignaturePad onChange={jest.fn()} />);

  postCanvasMessage('END');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
});

test('reports the drawing as a data URI', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);

  postCanvasMessage('data:image/png;base64,AAAA');

  expect(onChange).toHaveBeenCalledWith('data:image/png;base64,AAAA');
});
