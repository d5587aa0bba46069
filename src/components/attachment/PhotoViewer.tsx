import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentImage, type Picture } from './AttachmentImage';
import { ZoomableView } from './ZoomableView';
import { colors, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row, SplitRow } from '../layout/Stack';
import { Overlay } from '../overlay/Overlay';

type Props = {
  pictures: Picture[];
  /** Null closes the viewer. */
  index: number | null;
  onChangeIndex(index: number | null): void;
};

export function PhotoViewer({ pictures, index, onChangeIndex }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const picture = index === null ? undefined : pictures[index];
  const showAdjacentPicture = (direction: 1 | -1): void =>
    onChangeIndex(((index ?? 0) + direction + pictures.length) % pictures.length);
  return (
    <Overlay
      label="Photo viewer"
      placement="fullScreen"
      isVisible={picture !== undefined}
      onClose={() => onChangeIndex(null)}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <SplitRow style={styles.header}>
          <AppText variant="bodyStrong" color={colors.textInverse}>
            {index !== null && `${index + 1} of ${pictures.length}`}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color={colors.textInverse}
            onPress={() => onChangeIndex(null)}
          />
        </SplitRow>
        {picture && (
          <>
            <ZoomableView key={picture.id} onSwipe={showAdjacentPicture}>
              <AttachmentImage
                picture={picture}
                label={picture.caption || 'Photo'}
                style={styles.image}
              />
            </ZoomableView>
            <Row style={styles.footer}>
              {pictures.length > 1 && (
                <IconButton
                  icon="chevron-back"
                  label="Previous photo"
                  color={colors.textInverse}
                  onPress={() => showAdjacentPicture(-1)}
                />
              )}
              <AppText color={colors.textInverse} style={styles.caption}>
                {picture.caption}
              </AppText>
              {pictures.length > 1 && (
                <IconButton
                  icon="chevron-forward"
                  label="Next photo"
                  color={colors.textInverse}
                  onPress={() => showAdjacentPicture(1)}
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
