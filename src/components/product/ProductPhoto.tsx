import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useImageFailure, useRemoteSource } from '../../hooks/attachment/useImageSource';
import { colors, radius } from '../../theme';
import { Icon } from '../display/Icon';

type Props = { photoUrl: string | null; height: number; width?: DimensionValue };

export function ProductPhoto({ photoUrl, height, width = height }: Props): ReactNode {
  const source = useRemoteSource(photoUrl);
  const { hasFailed, onError } = useImageFailure();
  return (
    <View aria-hidden style={[styles.tile, { width, height }]}>
      {source && !hasFailed ? (
        <Image
          source={source}
          alt=""
          onError={onError}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="cube-outline" size={height * 0.45} color={colors.primary} />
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
