import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TorchSwitch } from './TorchSwitch';
import { Viewfinder } from './Viewfinder';
import { useDevice } from '../../context/DeviceContext';
import { colors, spacing } from '../../theme';
import { parseLabelLink } from '../../utils/labelLink';
import { AppText } from '../display/AppText';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';

const FOREIGN_CODE_MESSAGE = "That code isn't a Plenum label. Look for your dealer's label.";

/** Calls `onScan` once, although the camera reports a code for as long as it is in view. */
export function LabelCamera({ onScan }: { onScan(equipmentId: string): void }): ReactNode {
  const { QrCamera } = useDevice();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasScannedRef = useRef(false);

  useEffect(() => {
    if (hasForeignCode) AccessibilityInfo.announceForAccessibility(FOREIGN_CODE_MESSAGE);
  }, [hasForeignCode]);

  const handleCode = (text: string): void => {
    if (hasScannedRef.current) return;
    const equipmentId = parseLabelLink(text);
    setHasForeignCode(!equipmentId);
    if (!equipmentId) return;
    hasScannedRef.current = true;
    onScan(equipmentId);
  };

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="danger"
        title="Couldn't start the camera"
        message="Close other apps that use it, or find the unit by its serial number."
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.preview}>
      <QrCamera isTorchOn={isTorchOn} onScan={handleCode} onError={() => setHasFailed(true)} />
      <Viewfinder
        above={
          <View style={styles.guidance}>
            {hasForeignCode ? (
              <Banner tone="warning" icon="alert-circle" message={FOREIGN_CODE_MESSAGE} />
            ) : (
              <AppText variant="bodyStrong" color={colors.textInverse} style={styles.hint}>
                Point the camera at the QR label on the unit
              </AppText>
            )}
          </View>
        }
        below={<TorchSwitch isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.backdrop },
  guidance: { padding: spacing.gutter },
  hint: { alignSelf: 'center', maxWidth: 240, textAlign: 'center' },
});
