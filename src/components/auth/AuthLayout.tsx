import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { colors, gradients, radius, shadows, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Logo } from '../display/Logo';
import { FocusedStatusBar } from '../header/FocusedStatusBar';
import { Column } from '../layout/Stack';

const RING_DIAMETERS = [168, 440, 600];

type Props = { title: string; message: string; children: ReactNode };

export function AuthLayout({ title, message, children }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  // The form is last, so it stays in view when the keyboard shrinks the scroll view.
  const scrollToForm = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar style="light" />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
        contentContainerStyle={styles.content}
      >
        <LinearGradient colors={gradients.brand} locations={[0, 0.4, 1]} style={styles.brand}>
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
        <Column gap={spacing.lg} style={[styles.form, { paddingBottom: bottomInset + spacing.lg }]}>
          <Column gap={spacing.xs}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {message}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingTop: 56,
    paddingBottom: 48,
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
  wordmark: { fontSize: 40, lineHeight: 50 },
  tagline: { textAlign: 'center' },
  form: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
