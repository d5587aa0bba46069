import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type IconName, spacing, type Tone } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { SplitRow } from '../layout/Stack';

type Props = {
  label: string;
  /** Undefined until the figure is loaded. */
  value: string | undefined;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
};

export function StatisticCard({ label, value, icon, tone, onPress }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        style={styles.content}
      >
        <SplitRow>
          <AppText variant="display">{value ?? '–'}</AppText>
          <IconTile icon={icon} tone={tone} size={36} isRound />
        </SplitRow>
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1, gap: 2, padding: spacing.md, paddingLeft: spacing.lg },
});
