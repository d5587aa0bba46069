import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { BrandPanel } from './BrandPanel';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { FocusedStatusBar } from '../header/FocusedStatusBar';
import { Column } from '../layout/Stack';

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
        <BrandPanel />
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
  form: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
