import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { PhotoPicker } from './PhotoPicker';
import { useCurrentUser } from '../../context/UserContext';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';
import { useReplyDraft } from '../../hooks/query/useReplyDraft';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import type { Query } from '../../types/api';
import { formatCount } from '../../utils/numbers';
import { getReplyRestriction } from '../../utils/queries';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { useTextScale } from '../display/useTextScale';
import { Banner } from '../feedback/Banner';
import { BareInput } from '../fields/BareInput';
import { FieldError, InputFrame } from '../fields/Field';
import { Column, Row } from '../layout/Stack';

const LINE_HEIGHT = 24;

export function ReplyComposer({ query }: { query: Query }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const oneLineHeight = LINE_HEIGHT * useTextScale() + 2 * spacing.md;
  const draft = useReplyDraft(query.id, () => setIsPickerOpen(false));
  const restriction = getReplyRestriction(query, useCurrentUser());
  const { photos, isEmpty, isSending } = draft;

  // A reply that was being written when the query closed stays visible, so that it can be copied.
  if (restriction && isEmpty)
    return (
      <Column isFlexible>
        <Banner tone="neutral" icon="lock-closed-outline" message={restriction} />
      </Column>
    );

  const errorMessage = restriction ?? draft.errorMessage;
  const isDisabled = isEmpty || photos.isAdding || restriction !== null;
  const photoCount = photos.items.length;
  const togglePicker = (): void => {
    setIsPickerOpen(isKeyboardVisible || !isPickerOpen);
    Keyboard.dismiss();
  };
  return (
    <Column gap={spacing.sm} isFlexible>
      {/* A small phone has no room for both the picker and the keyboard. */}
      {isKeyboardVisible && photoCount > 0 && (
        <IconText icon="images-outline">{`${formatCount(photoCount, 'photo')} attached`}</IconText>
      )}
      {!isKeyboardVisible && (isPickerOpen || photoCount > 0) && (
        <PhotoPicker photos={photos} isSending={isSending} />
      )}
      {!!errorMessage && <FieldError message={errorMessage} />}
      <Row style={styles.inputRow}>
        <Column isFlexible>
          <InputFrame isFocused={isFocused}>
            <BareInput
              multiline
              aria-label="Reply"
              placeholder="Write a reply"
              value={draft.text}
              readOnly={isSending}
              onChangeText={draft.changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.input, draft.text === '' && { height: oneLineHeight }]}
            />
            <View style={styles.photoButton}>
              <IconButton icon="camera-outline" label="Add photos" onPress={togglePicker} />
            </View>
          </InputFrame>
        </Column>
        <Touchable
          aria-label="Send reply"
          aria-busy={isSending}
          disabled={isDisabled || isSending}
          onPress={draft.sendReply}
          style={[styles.sendButton, isDisabled && styles.disabledSendButton]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.textInverse} />
          ) : (
            <Icon name="send" color={isDisabled ? colors.textSecondary : colors.textInverse} />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: 'flex-end' },
  input: { minHeight: sizes.touchTarget, maxHeight: 128 },
  photoButton: { alignSelf: 'flex-end', marginLeft: -spacing.sm, marginRight: -spacing.md },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  disabledSendButton: { backgroundColor: tones.neutral.tint },
});
