import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { QueryContextCard } from './QueryContextCard';
import { VisitCard } from './VisitCard';
import { colors, spacing } from '../../theme';
import type { Job, Query } from '../../types/api';
import { formatWeekday, getDay, getRelativeDayName } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { useRefreshControl } from '../layout/useRefreshControl';

type Props = { query: Query; jobs: Job[]; error: Error | null; onRefresh(): Promise<unknown> };

/** Messages and visits in time order. It scrolls to the newest when it or its content resizes. */
export function ThreadTimeline({ query, jobs, error, onRefresh }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const entries = [...query.messages, ...jobs].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const days = entries.map(({ createdAt }) => getDay(createdAt));

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      <QueryContextCard query={query} />
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {days[index] !== days[index - 1] && (
            <AppText variant="caption" color={colors.textSecondary} style={styles.day}>
              {getRelativeDayName(entry.createdAt) ?? formatWeekday(entry.createdAt)}
            </AppText>
          )}
          {'body' in entry ? <MessageBubble message={entry} /> : <VisitCard job={entry} />}
        </Fragment>
      ))}
      <ConnectionBanner error={error} onRetry={onRefresh} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.lg, paddingHorizontal: spacing.gutter },
  day: { textAlign: 'center' },
});
