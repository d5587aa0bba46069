import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { FocusChainProvider } from '../../components/form/FocusChain';
import { PlainHeader } from '../../components/header/PlainHeader';
import { Screen } from '../../components/layout/Screen';
import { EditorBody } from '../../components/reportEditor/EditorBody';
import { EditorFooter } from '../../components/reportEditor/EditorFooter';
import { EditorHeader } from '../../components/reportEditor/EditorHeader';
import { ReportEditorContext } from '../../context/reportEditorStore';
import { useAssignments } from '../../hooks/assignment/useAssignments';
import { useEditorSession, useStoredDraft } from '../../hooks/reportEditor/useEditorSession';
import { useUnsavedWorkGuard } from '../../hooks/reportEditor/useUnsavedWorkGuard';
import type { Assignment } from '../../types/api';
import type { Draft } from '../../types/draft';
import type { ScreenProps } from '../../types/navigation';

export function ReportEditorScreen({ navigation, route }: ScreenProps<'ReportEditor'>): ReactNode {
  const { jobId } = route.params;
  const query = useAssignments();
  const storedDraft = useStoredDraft(jobId);
  const currentAssignment = query.data?.find(({ id }) => id === jobId);

  // The last copy keeps the editor open if the job is withdrawn while the engineer works.
  const [lastAssignment, setLastAssignment] = useState(currentAssignment);
  if (currentAssignment && currentAssignment !== lastAssignment)
    setLastAssignment(currentAssignment);
  const assignment = lastAssignment ?? storedDraft?.assignment;

  const header = <PlainHeader title="Service report" />;
  if (storedDraft === undefined || (!assignment && (!query.data || query.isFetching)))
    return <PendingScreen header={header} query={query} />;
  if (storedDraft?.state === 'submitted') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-upload-outline"
          title="Already submitted"
          message="This job's report is saved on this phone and waiting to be sent."
          action={{ label: 'View uploads', onPress: () => navigation.replace('Uploads') }}
        />
      </Screen>
    );
  }
  if (!assignment) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="construct-outline"
          title="This job is closed"
          message="It was completed, cancelled or given to another engineer."
          action={{
            label: 'Go to My Jobs',
            onPress: () => navigation.popTo('Tabs', { screen: 'MyJobsTab' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <ReportEditor
      assignment={assignment}
      storedDraft={storedDraft}
      isWithdrawn={query.data !== undefined && !currentAssignment}
    />
  );
}

type EditorProps = { assignment: Assignment; storedDraft: Draft | null; isWithdrawn: boolean };

function ReportEditor({ assignment, storedDraft, isWithdrawn }: EditorProps): ReactNode {
  const store = useEditorSession(assignment, storedDraft);
  useUnsavedWorkGuard(store);
  return (
    <ReportEditorContext value={store}>
      <FocusChainProvider>
        <Screen
          header={<EditorHeader assignment={assignment} />}
          footer={<EditorFooter assignment={assignment} />}
        >
          <EditorBody assignment={assignment} isWithdrawn={isWithdrawn} />
        </Screen>
      </FocusChainProvider>
    </ReportEditorContext>
  );
}
