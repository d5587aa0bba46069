import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, gradients, radius, shadows, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Logo } from '../display/Logo';
import { Row } from '../layout/Stack';

const RING_DIAMETERS = [168, 440, 600];
// In a shorter window, or with enlarged text, the form would push the large logo off the screen.
const MIN_REGULAR_HEIGHT = 720;

/** The logo and name above the sign-in forms. */
export function BrandPanel(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT ? <CompactPanel /> : <RegularPanel />;
}

function CompactPanel(): ReactNode {
  return (
    <LinearGradient colors={gradients.header} style={styles.panel}>
      <Row gap={spacing.md}>
        <View style={styles.compactLogoTile}>
          <Logo size={40} />
        </View>
        <AppText variant="display" color={colors.textInverse}>
          Plenum
        </AppText>
      </Row>
    </LinearGradient>
  );
}

function RegularPanel(): ReactNode {
  return (
    <LinearGradient colors={gradients.brand} locations={[0, 0.4, 1]} style={styles.panel}>
      <View style={styles.logoArea}>
        {RING_DIAMETERS.map((size) => (
          <View key={size} style={[styles.ring, { width: size, height: size }]} />
        ))}
        <View style={styles.logoTile}>
          <Logo size={76} />
        </View>
      </View>
      <AppText variant="display" color={colors.textInverse} style={styles.wordmark}>
        Plenum
      </AppText>
      <AppText color={colors.textInverse} style={styles.tagline}>
        Service and sales for compressed air
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: 56,
    paddingHorizontal: spacing.lg,
  },
  logoArea: { alignItems: 'center', justifyContent: 'center', marginBottom: 44 },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.textInverse,
    borderRadius: radius.round,
    opacity: 0.14,
  },
  logoTile: {
    padding: 14,
    borderRadius: 28,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  compactLogoTile: {
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  wordmark: { fontSize: 40, lineHeight: 50 },
  tagline: { textAlign: 'center' },
});
