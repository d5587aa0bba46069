import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { QueryContextCard } from './QueryContextCard';
import { VisitCard } from './VisitCard';
import { useCurrentUser } from '../../context/UserContext';
import { useQueryDeletion } from '../../hooks/query/useQueryActions';
import { colors, spacing } from '../../theme';
import type { Job, Query } from '../../types/api';
import { formatWeekday, getDay, getRelativeDayName } from '../../utils/dates';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { useRefreshControl } from '../layout/useRefreshControl';

// The header can truncate a longer subject on a narrow phone, so the timeline repeats it.
const MAX_HEADER_SUBJECT_LENGTH = 28;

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
  const user = useCurrentUser();
  const [deleteQuery] = useQueryDeletion(query.id);
  const isDeletable = query.authorId === user.id && query.status === 'open' && entries.length === 1;

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      {query.subject.length > MAX_HEADER_SUBJECT_LENGTH && (
        <AppText variant="bodyStrong" selectable>
          {query.subject}
        </AppText>
      )}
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
      {isDeletable && (
        <Button
          label="Delete query"
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteQuery}
        />
      )}
      <ConnectionBanner error={error} onRetry={onRefresh} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.lg, paddingHorizontal: spacing.gutter },
  day: { textAlign: 'center' },
});
