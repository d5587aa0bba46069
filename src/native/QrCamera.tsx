import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QrCameraProps } from '../types/device';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is formatted for display and `raw` is the encoded text.
      onBarcodeScanned={({ data, raw }) => onScan(raw ?? data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
