import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Overlay } from './Overlay';
import { type Dialog, useDialogStore } from '../../context/dialogStore';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, radius, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Column } from '../layout/Stack';

/** Renders the dialog that showDialog requested. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog && <DialogView key={dialog.id} dialog={dialog} />;
}

function DialogView({ dialog }: { dialog: Dialog }): ReactNode {
  const {
    title,
    message,
    actions,
    icon = 'alert-circle-outline',
    tone = 'warning',
    cancelLabel = 'Cancel',
  } = dialog;
  const messageVariant = useIsNarrowScreen() ? 'bodySmall' : 'body';
  // Undefined while the dialog is open, and null after cancellation.
  const [actionIndex, setActionIndex] = useState<number | null>();
  return (
    <Overlay
      label={title}
      placement="center"
      isVisible={actionIndex === undefined}
      onClose={() => setActionIndex(null)}
      onHidden={() => dialog.onHidden(actionIndex ?? null)}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Column gap={spacing.sm} style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
          <AppText variant="heading" role="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText variant={messageVariant} color={colors.textSecondary} style={styles.text}>
            {message}
          </AppText>
        </Column>
        {actions.map(({ label, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => setActionIndex(index)}
          />
        ))}
        <Button label={cancelLabel} variant="text" onPress={() => setActionIndex(null)} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, borderRadius: radius.sheet, backgroundColor: colors.surface },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  summary: { alignItems: 'center', marginBottom: spacing.md },
  text: { textAlign: 'center' },
});
