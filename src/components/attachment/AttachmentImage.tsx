import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  useImageFailure,
  useLocalUri,
  useRemoteSource,
} from '../../hooks/attachment/useImageSource';
import { colors } from '../../theme';
import { Icon } from '../display/Icon';

/** An image on the server or, if `path` is set, on this phone. */
export type ImageReference = { id: string; path?: string; caption?: string };

type Props = {
  image: ImageReference;
  label: string;
  isThumbnail?: boolean;
  style: StyleProp<ViewStyle>;
};

export function AttachmentImage({ image, label, isThumbnail, style }: Props): ReactNode {
  const localUri = useLocalUri(image.path);
  const remoteSource = useRemoteSource(
    image.path ? null : `/attachments/${image.id}${isThumbnail ? '/thumbnail' : ''}`,
  );
  const { hasFailed, onError } = useImageFailure();
  return (
    <View
      role="img"
      accessible
      aria-label={hasFailed ? `${label} (not loaded)` : label}
      style={[styles.frame, style]}
    >
      {hasFailed ? (
        <Icon name="cloud-offline-outline" size={28} color={colors.inputBorder} />
      ) : (
        <Image
          aria-hidden
          source={localUri ?? remoteSource}
          alt=""
          contentFit={isThumbnail ? 'cover' : 'contain'}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
