import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage, type ImageReference } from './AttachmentImage';
import { PhotoViewer } from './PhotoViewer';
import { colors, radius, spacing, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

export function PhotoGrid({ images }: { images: ImageReference[] }): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {images.map((image, index) => {
        const label = image.caption || `Photo ${index + 1}`;
        return (
          <Touchable
            key={image.id}
            aria-label={`View ${label}`}
            onPress={() => setViewerIndex(index)}
            style={styles.cell}
          >
            <AttachmentImage image={image} label={label} isThumbnail style={styles.thumbnail} />
            {!!image.caption && (
              <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
                {image.caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
      <PhotoViewer images={images} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
});
