import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FindingsCard } from './FindingsCard';
import type { FindingsListProps } from './PendingFindingsList';
import { useDismissalList } from '../../hooks/planning/usePlanning';
import { colors, radius, spacing, tones } from '../../theme';
import { formatDate } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { ListLayout } from '../layout/ListLayout';
import { Column } from '../layout/Stack';

export function DismissalList({ searchTerm, ...layoutProps }: FindingsListProps): ReactNode {
  const query = useDismissalList(searchTerm);
  return (
    <ListLayout
      {...layoutProps}
      query={query}
      renderItem={(dismissal) => (
        <FindingsCard findings={dismissal}>
          <Column gap={spacing.xs} style={styles.note}>
            <AppText variant="caption" color={colors.textSecondary}>
              {`Dismissed by ${dismissal.authorName} · ${formatDate(dismissal.createdAt)}`}
            </AppText>
            <AppText variant="bodySmall">{dismissal.note}</AppText>
          </Column>
        </FindingsCard>
      )}
      empty={{
        icon: 'archive-outline',
        title: 'Nothing dismissed',
        message: 'When you dismiss a unit that needs no visit, your note is kept here.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
});
