import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radius, spacing } from '../../theme';
import { Row } from '../layout/Stack';

type Props = { value: number; max: number; label: string };

export function ProgressBar({ value, max, label }: Props): ReactNode {
  return (
    <Row gap={spacing.md}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuenow={value}
        aria-valuemax={max}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${max === 0 ? 100 : (value / max) * 100}%` }]} />
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.chartSeries },
});
