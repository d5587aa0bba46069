import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage, type Picture } from './AttachmentImage';
import { PhotoViewer } from './PhotoViewer';
import { colors, radius, spacing, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

export function PhotoGrid({ pictures }: { pictures: Picture[] }): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {pictures.map((picture, index) => {
        const label = picture.caption || `Photo ${index + 1}`;
        return (
          <Touchable
            key={picture.id}
            aria-label={`View ${label}`}
            onPress={() => setViewerIndex(index)}
            style={styles.cell}
          >
            <AttachmentImage picture={picture} label={label} isThumbnail style={styles.thumbnail} />
            {!!picture.caption && (
              <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
                {picture.caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
      <PhotoViewer pictures={pictures} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
});
