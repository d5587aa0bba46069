import type { ReactNode } from 'react';

import { PendingScreen } from '../../components/feedback/PendingScreen';
import { PlainHeader } from '../../components/header/PlainHeader';
import { Screen } from '../../components/layout/Screen';
import { ReplyComposer } from '../../components/query/ReplyComposer';
import { ThreadHeader } from '../../components/query/ThreadHeader';
import { ThreadTimeline } from '../../components/query/ThreadTimeline';
import { useQueryJobs, useQueryThread } from '../../hooks/query/useQueryThreads';
import type { Query } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function QueryThreadScreen({ route }: ScreenProps<'QueryThread'>): ReactNode {
  const thread = useQueryThread(route.params.queryId);
  if (!thread.data) return <PendingScreen header={<PlainHeader title="Query" />} query={thread} />;
  return <LoadedThread query={thread.data} error={thread.error} onRefresh={thread.refetch} />;
}

type Props = { query: Query; error: Error | null; onRefresh(): Promise<unknown> };

function LoadedThread({ query, error, onRefresh }: Props): ReactNode {
  const jobs = useQueryJobs(query);
  return (
    <Screen
      header={<ThreadHeader query={query} jobs={jobs} />}
      footer={<ReplyComposer query={query} />}
    >
      <ThreadTimeline query={query} jobs={jobs} error={error} onRefresh={onRefresh} />
    </Screen>
  );
}
