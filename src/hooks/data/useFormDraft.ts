import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { showToast } from '../../context/toastStore';
import type { FormDraft } from '../../types/draft';

type DraftUpdate<Values> = (draft: FormDraft<Values>) => Partial<FormDraft<Values>>;

export type FormDraftHandle<Values> = FormDraft<Values> & {
  /** The draft was stored before this screen opened. */
  isRestored: boolean;
  updateDraft(update: DraftUpdate<Values>): void;
  /** Deletes the draft with its photos, and starts an empty one with a new id. */
  clearDraft(): void;
};

function createEmptyDraft<Values>(): FormDraft<Values> {
  return { id: randomUUID(), values: null, photos: [], isTextSent: false, followUps: [] };
}

/** A form's input, stored under `key` on every change so that it outlives the process and session. */
export function useFormDraft<Values>(key: string): FormDraftHandle<Values> {
  const { crashReporter } = useDevice();
  const { formDrafts } = useActiveSession();
  const [restoredDraft] = useState(() => formDrafts.getDraft<Values>(key));
  const [store] = useState(() => createStore(() => restoredDraft ?? createEmptyDraft<Values>()));
  const draft = useStore(store);
  const hasReportedErrorRef = useRef(false);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const reportSaveError = (error: unknown): void => {
    if (hasReportedErrorRef.current) return;
    hasReportedErrorRef.current = true;
    crashReporter.captureException(error);
    showToast("Couldn't keep a draft on this phone. Free up storage.", 'error');
  };

  // A request or a photo that finishes late must not change the next draft under `key`, which this
  // form starts with `clearDraft`, or another form starts after this one has unmounted.
  const isSuperseded = (): boolean => {
    const currentDraft = isMountedRef.current ? store.getState() : formDrafts.getDraft(key);
    return currentDraft?.id !== draft.id;
  };

  const updateDraft = (update: DraftUpdate<Values>): void => {
    if (isSuperseded()) return;
    store.setState(update);
    const nextDraft = store.getState();
    const isEmpty = nextDraft.values === null && nextDraft.photos.length === 0;
    const write = isEmpty ? formDrafts.deleteDraft(key) : formDrafts.saveDraft(key, nextDraft);
    write.catch(reportSaveError);
  };

  const clearDraft = (): void => {
    if (isSuperseded()) return;
    store.setState(createEmptyDraft());
    formDrafts.deleteDraft(key).catch(crashReporter.captureException);
  };

  return { ...draft, isRestored: draft.id === restoredDraft?.id, updateDraft, clearDraft };
}
