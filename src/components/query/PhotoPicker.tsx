import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MessagePhotos } from '../../hooks/query/useMessagePhotos';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { MAX_PHOTOS_PER_MESSAGE } from '../../utils/queries';
import { AddTile } from '../attachment/AddTile';
import { AttachmentImage } from '../attachment/AttachmentImage';
import { CameraDeniedCard } from '../attachment/CameraDeniedCard';
import { PhotoViewer } from '../attachment/PhotoViewer';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { FieldError } from '../fields/Field';
import { Column, Row } from '../layout/Stack';

type Props = { photos: MessagePhotos; isSending: boolean };

/** One row with a message's photos and the tiles that add more. */
export function PhotoPicker({ photos, isSending }: Props): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { items, addPhotos } = photos;
  const hasFreeSlot = items.length < MAX_PHOTOS_PER_MESSAGE;
  const isBusy = isSending || photos.isAdding;
  return (
    <Column gap={spacing.sm}>
      <Row>
        {items.map((photo, index) => {
          const label = `Photo ${index + 1}`;
          return (
            <Column key={photo.id} isFlexible>
              <Touchable aria-label={`View ${label}`} onPress={() => setViewerIndex(index)}>
                <AttachmentImage image={photo} label={label} isThumbnail style={styles.thumbnail} />
              </Touchable>
              <PhotoControl
                label={label}
                isUploaded={photo.isUploaded}
                isSending={isSending}
                onRemove={() => photos.removePhoto(photo.id)}
              />
            </Column>
          );
        })}
        {hasFreeSlot && (
          <>
            <AddTile
              icon="camera-outline"
              label="Camera"
              isDisabled={isBusy}
              onPress={() => addPhotos('camera')}
            />
            <AddTile
              icon="images-outline"
              label="Gallery"
              isDisabled={isBusy}
              onPress={() => addPhotos('gallery')}
            />
          </>
        )}
      </Row>
      {!!photos.errorMessage && <FieldError message={photos.errorMessage} />}
      {photos.isCameraDenied && !isSending && (
        <CameraDeniedCard onPickFiles={() => addPhotos('files')} />
      )}
      <PhotoViewer images={items} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </Column>
  );
}

type ControlProps = { label: string; isUploaded: boolean; isSending: boolean; onRemove(): void };

function PhotoControl({ label, isUploaded, isSending, onRemove }: ControlProps): ReactNode {
  if (!isUploaded && !isSending)
    return (
      <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.control}>
        <View style={styles.circle}>
          <Icon name="close" size={18} color={colors.textPrimary} />
        </View>
      </Touchable>
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${isUploaded ? 'sent' : 'sending'}`}
      style={styles.control}
    >
      <View style={styles.circle}>
        {isUploaded ? (
          <Icon name="checkmark" size={18} color={colors.success} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 96, borderRadius: radius.card, backgroundColor: tones.neutral.tint },
  control: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
