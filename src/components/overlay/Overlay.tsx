import { type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { addSheet, removeSheet, useSheetStore } from '../../context/sheetStore';
import { colors, spacing } from '../../theme';

const ANIMATION_MS = 200;

export type OverlayProps = {
  isVisible: boolean;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose(): void;
  /** Called after the closing animation, when iOS can present another modal. */
  onHidden?(): void;
  children: ReactNode;
};

type Props = OverlayProps & { label: string; placement: 'bottom' | 'center' | 'fullScreen' };

/** The only component that imports react-native-modal. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  children,
  label,
  placement,
}: Props): ReactNode {
  const id = useId();
  const isSheet = placement !== 'center';
  const isWaitingForSheet = useSheetStore(({ sheetIds }) => !isSheet && sheetIds.length > 0);
  useEffect(() => () => removeSheet(id), [id]);

  const handleHidden = (): void => {
    removeSheet(id);
    onHidden?.();
  };
  // onModalHide precedes the native dismissal, during which iOS refuses to present another modal.
  const hiddenEventProps =
    Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible && !isWaitingForSheet}
      onShow={isSheet ? () => addSheet(id) : undefined}
      onBackButtonPress={onClose}
      {...hiddenEventProps}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      backdropOpacity={0.55}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[placement]]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', margin: spacing.xl },
  fullScreen: { justifyContent: 'flex-start' },
});
