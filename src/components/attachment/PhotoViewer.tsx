import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentImage, type ImageReference } from './AttachmentImage';
import { ZoomableView } from './ZoomableView';
import { colors, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row, SplitRow } from '../layout/Stack';
import { Overlay } from '../overlay/Overlay';

type Props = {
  images: ImageReference[];
  /** Null closes the viewer. */
  index: number | null;
  onChangeIndex(index: number | null): void;
};

export function PhotoViewer({ images, index, onChangeIndex }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const image = index === null ? undefined : images[index];
  const showAdjacentImage = (direction: 1 | -1): void =>
    onChangeIndex(((index ?? 0) + direction + images.length) % images.length);
  return (
    <Overlay
      label="Photo viewer"
      placement="fullScreen"
      isVisible={image !== undefined}
      onClose={() => onChangeIndex(null)}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <SplitRow style={styles.header}>
          <AppText variant="bodyStrong" color={colors.textInverse}>
            {index !== null && `${index + 1} of ${images.length}`}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color={colors.textInverse}
            onPress={() => onChangeIndex(null)}
          />
        </SplitRow>
        {image && (
          <>
            <ZoomableView key={image.id} onSwipe={showAdjacentImage}>
              <AttachmentImage
                image={image}
                label={image.caption || 'Photo'}
                style={styles.image}
              />
            </ZoomableView>
            <Row style={styles.footer}>
              {images.length > 1 && (
                <IconButton
                  icon="chevron-back"
                  label="Previous photo"
                  color={colors.textInverse}
                  onPress={() => showAdjacentImage(-1)}
                />
              )}
              <AppText color={colors.textInverse} style={styles.caption}>
                {image.caption}
              </AppText>
              {images.length > 1 && (
                <IconButton
                  icon="chevron-forward"
                  label="Next photo"
                  color={colors.textInverse}
                  onPress={() => showAdjacentImage(1)}
                />
              )}
            </Row>
          </>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  image: { flex: 1 },
  footer: { padding: spacing.sm },
  caption: { flex: 1, textAlign: 'center' },
});
