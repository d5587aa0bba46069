import { type ReactNode, useEffect, useRef } from 'react';
import SignaturePad from 'signature_pad';

import { colors } from '../../src/theme';
import type { SignaturePadProps } from '../../src/types/device';

export function FakeSignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    canvas.width = canvas.offsetWidth;
    canvas.height = canvas.offsetHeight;
    const pad = new SignaturePad(canvas, {
      penColor: colors.primaryDark,
      backgroundColor: colors.surface,
    });
    pad.addEventListener('endStroke', () => onChange(pad.toDataURL('image/png')));
    return () => pad.off();
  }, [onChange]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
