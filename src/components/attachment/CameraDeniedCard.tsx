import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { colors, spacing, tones } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

export function CameraDeniedCard({ onPickFiles }: { onPickFiles(): unknown }): ReactNode {
  const { externalApps } = useDevice();
  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <IconTile icon="camera" tone="warning" />
        <Column isFlexible>
          <AppText variant="bodyStrong">Camera access is off</AppText>
        </Column>
      </Row>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        Allow the camera in Settings, or attach a file that is already on this phone.
      </AppText>
      <Row isWrapping>
        <Button label="Pick from files" variant="secondary" isFlexible onPress={onPickFiles} />
        <Button label="Open settings" isFlexible onPress={externalApps.openSettings} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: tones.warning.tint, backgroundColor: colors.warningSurface },
});
