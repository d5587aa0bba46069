import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { type IconName, radius, type Tone, tones } from '../../theme';

type Props = { icon: IconName; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({ icon, tone = 'info', size = 44, isRound }: Props): ReactNode {
  const borderRadius = isRound ? radius.round : radius.control;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
