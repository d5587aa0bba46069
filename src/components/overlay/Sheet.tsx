import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayProps } from './Overlay';
import { colors, radius, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

type Props = OverlayProps & {
  title: string;
  footer?: ReactNode;
  /** Gives the sheet a fixed height and leaves scrolling and padding to `children`. */
  hasList?: boolean;
};

export function Sheet({ title, footer, hasList, children, ...overlayProps }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} label={title} placement="bottom">
      <View
        style={[
          styles.sheet,
          hasList ? styles.listSheet : { paddingBottom: Math.max(bottom, spacing.gutter) },
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color={colors.textSecondary}
            onPress={overlayProps.onClose}
          />
        </Row>
        {hasList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  listSheet: { height: '80%' },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
