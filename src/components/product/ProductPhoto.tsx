import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useImageFailure, useRemoteSource } from '../../hooks/attachment/useImageSource';
import { colors, radius } from '../../theme';
import { Icon } from '../display/Icon';

type Props = { photoUrl: string | null; height: number; width?: DimensionValue };

/** Shows an icon until the photo has loaded. */
export function ProductPhoto({ photoUrl, height, width = height }: Props): ReactNode {
  const source = useRemoteSource(photoUrl);
  const { hasFailed, onError } = useImageFailure();
  const [isLoaded, setIsLoaded] = useState(false);
  const hasPhoto = source !== null && !hasFailed;
  return (
    <View aria-hidden style={[styles.tile, { width, height }]}>
      {!(hasPhoto && isLoaded) && (
        <Icon name="cube-outline" size={height * 0.45} color={colors.primary} />
      )}
      {hasPhoto && (
        <Image
          source={source}
          alt=""
          onLoad={() => setIsLoaded(true)}
          onError={onError}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
