import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { createReportEditorStore, type ReportEditorStore } from '../../context/reportEditorStore';
import { selectDrafts } from '../../storage/drafts';
import { saveDraft } from '../../sync/reportQueue';
import type { Assignment } from '../../types/api';
import type { Draft } from '../../types/draft';
import { EMPTY_DRAFT_CONTENT } from '../../utils/reportContent';

/** Reads a job's stored draft once. Returns undefined while reading and null if there is none. */
export function useStoredDraft(jobId: string): Draft | null | undefined {
  const { database } = useActiveSession().storage;
  const [result, setResult] = useState<{ drafts?: Draft[]; error?: unknown }>({});
  useEffect(() => {
    database.runTask(selectDrafts).then(
      (drafts) => setResult({ drafts }),
      (error: unknown) => setResult({ error }),
    );
  }, [database]);

  if (result.error) throw result.error;
  return result.drafts && (result.drafts.find(({ assignment }) => assignment.id === jobId) ?? null);
}

/** Creates the editor's store from the stored draft, or from an empty one with a location fix. */
export function useEditorSession(
  assignment: Assignment,
  storedDraft: Draft | null,
): ReportEditorStore {
  const { location, crashReporter } = useDevice();
  const { storage, syncWorker } = useActiveSession();

  const [store] = useState(() =>
    createReportEditorStore({
      draft: storedDraft ?? createDraft(assignment),
      isStored: storedDraft !== null,
      saveDraft: (draft) => saveDraft(storage, draft),
      getCoordinates: location.getCoordinates,
      onSaveError: crashReporter.captureException,
    }),
  );

  useEffect(() => {
    if (store.getState().saveStatus === 'unstarted') void store.getState().captureLocation();
    // The first successful save queues the request that marks the job as started.
    return store.subscribe(({ saveStatus }, previous) => {
      if (saveStatus === 'saved' && previous.saveStatus !== 'saved') void syncWorker.processQueue();
    });
  }, [store, syncWorker]);

  useEffect(() => {
    store.setState({ isClosed: false });
    return () => store.setState({ isClosed: true });
  }, [store]);

  return store;
}

function createDraft(assignment: Assignment): Draft {
  return {
    reportId: randomUUID(),
    assignment,
    state: 'editing',
    content: EMPTY_DRAFT_CONTENT,
    startedAt: new Date().toISOString(),
    submittedAt: null,
  };
}
