import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { spacing } from '../../theme';
import { RowCard } from '../display/Card';
import { FocusedStatusBar } from '../header/FocusedStatusBar';
import { Screen } from '../layout/Screen';

type Props = { outcome: EmptyStateProps; footer: ReactNode; children: ReactNode };

/** The last screen of a task: its outcome above a card whose rows are `children`. */
export function OutcomeScreen({ outcome, footer, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Screen header={<FocusedStatusBar style="dark" />} footer={footer}>
      <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <EmptyState {...outcome} />
        <RowCard>{children}</RowCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
});
