import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { colors, spacing } from '../../theme';
import { SplitRow } from '../layout/Stack';

export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <SplitRow style={styles.row}>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="label" selectable style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { maxWidth: '100%' },
});
