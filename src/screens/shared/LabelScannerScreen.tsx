import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PlainHeader } from '../../components/header/PlainHeader';
import { LabelCamera } from '../../components/label/LabelCamera';
import { Screen } from '../../components/layout/Screen';
import { useDevice } from '../../context/DeviceContext';
import { useCameraAccess } from '../../hooks/label/useCameraAccess';
import type { ScreenProps } from '../../types/navigation';

export function LabelScannerScreen({ navigation }: ScreenProps<'LabelScanner'>): ReactNode {
  const { externalApps } = useDevice();
  const hasAccess = useCameraAccess();
  // A covered screen stays mounted, and would keep the camera running.
  const isFocused = useIsFocused();
  return (
    <Screen header={<PlainHeader title="Scan label" />}>
      {hasAccess && isFocused && (
        <LabelCamera onScan={(equipmentId) => navigation.replace('LabelLookup', { equipmentId })} />
      )}
      {hasAccess === false && (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="Camera access is off"
          message="Allow the camera in Settings, or find the unit by its serial number."
          action={{ label: 'Open settings', onPress: externalApps.openSettings }}
        />
      )}
    </Screen>
  );
}
