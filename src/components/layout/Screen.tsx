import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { colors, spacing } from '../../theme';

type Props = {
  header: ReactNode;
  children: ReactNode;
  /** Buttons pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
};

export function Screen({ header, children, footer }: Props): ReactNode {
  const bottomInset = useBottomInset();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {!!footer && (
        <Row
          gap={spacing.md}
          style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
        >
          {footer}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
