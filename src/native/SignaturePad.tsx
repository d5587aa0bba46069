import { type ReactNode, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { colors } from '../theme';
import type { SignaturePadProps } from '../types/device';

// Fills the web view with the canvas and hides the library's own buttons.
const CANVAS_CSS = `
  html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; top: 0; left: 0; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={colors.primaryDark}
      backgroundColor={colors.surface}
      webStyle={CANVAS_CSS}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
