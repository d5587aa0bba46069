import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../context/toastStore';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';
import { colors, radius, shadows, spacing } from '../../theme';
import { IconText } from '../display/IconText';

// Clears the tab bar and a screen's pinned buttons.
const BOTTOM_OFFSET = 88;
const DURATION_MS = { success: 3000, error: 6000 };

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const position = isKeyboardVisible
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.toast, position, isError && styles.error]}>
      <IconText
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        variant="label"
        color={colors.textInverse}
      >
        {toast.message}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
});
