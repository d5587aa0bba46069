import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { confirmAction } from './dialogStore';
import { useRequiredContext } from './useRequiredContext';
import type { Draft, DraftContent } from '../types/draft';
import type { ReportSection } from '../utils/reportValidation';

type ContentUpdate = (content: DraftContent) => Partial<DraftContent>;

type ReportEditorState = {
  draft: Draft;
  /** `unstarted`: nothing has been edited, so no draft is stored. */
  saveStatus: 'unstarted' | 'saved' | 'failed';
  section: ReportSection;
  /** The number of failed validations. Fields show missing values once it is above zero. */
  failedValidationCount: number;
  /** Running hours that the engineer has confirmed despite an implausible increase. */
  confirmedHours: number | null;
  /** Set on submit, discard and exit, so that a late location fix or photo cannot rewrite the row. */
  isClosed: boolean;
  isAttaching: boolean;
  isLocating: boolean;
  captureLocation(): Promise<void>;
  /** Applies an edit to content that the customer's signature covers. */
  editContent(update: ContentUpdate): Promise<void>;
  /** Stores values without affecting the signature. Resolves when they are written. */
  storeContent(values: Partial<DraftContent>): Promise<void>;
  /** Resolves to true if signed content may change, after a warning that clears the signature. */
  unlockContent(): Promise<boolean>;
};

export type ReportEditorStore = StoreApi<ReportEditorState>;

type EditorOptions = {
  draft: Draft;
  isStored: boolean;
  saveDraft(draft: Draft): Promise<void>;
  getCoordinates(): Promise<DraftContent['coordinates']>;
  onSaveError(error: unknown): void;
};

function isLockedBySignature({ state, content }: Draft): boolean {
  return content.signature !== null && state !== 'correcting';
}

export function createReportEditorStore(options: EditorOptions): ReportEditorStore {
  let isStarted = options.isStored;
  return createStore<ReportEditorState>((set, get) => ({
    draft: options.draft,
    saveStatus: options.isStored ? 'saved' : 'unstarted',
    section: options.draft.content.isCameraOpen ? 'Media' : 'Parameters',
    failedValidationCount: 0,
    confirmedHours: null,
    isClosed: false,
    isAttaching: false,
    isLocating: false,

    async captureLocation() {
      set({ isLocating: true });
      const coordinates = await options.getCoordinates();
      set({ isLocating: false });
      if (isStarted) return get().storeContent({ coordinates });
      // A location fix alone does not start the job; the first edit stores it.
      set(({ draft }) => ({ draft: { ...draft, content: { ...draft.content, coordinates } } }));
    },

    async editContent(update) {
      // An unlocked edit must apply synchronously, or a controlled input loses its cursor.
      if (isLockedBySignature(get().draft) && !(await get().unlockContent())) return;
      const { content } = get().draft;
      await get().storeContent({
        ...update(content),
        isCorrectedAfterSigning: content.signature !== null,
      });
    },

    async storeContent(values) {
      if (get().isClosed) return;
      isStarted = true;
      const draft = { ...get().draft, content: { ...get().draft.content, ...values } };
      set({ draft });
      try {
        await options.saveDraft(draft);
        if (get().saveStatus !== 'saved') set({ saveStatus: 'saved' });
      } catch (error) {
        if (get().saveStatus !== 'failed') options.onSaveError(error);
        set({ saveStatus: 'failed' });
      }
    },

    async unlockContent() {
      if (!isLockedBySignature(get().draft)) return true;
      const isConfirmed = await confirmAction({
        title: 'Change the signed report?',
        message: 'The signature will be cleared, and the customer will need to sign again.',
        confirmLabel: 'Clear signature',
        cancelLabel: 'Keep as signed',
      });
      if (isConfirmed) await get().storeContent({ signature: null });
      return isConfirmed;
    },
  }));
}

export const ReportEditorContext = createContext<ReportEditorStore | null>(null);

export function useReportEditorStore(): ReportEditorStore {
  return useRequiredContext(ReportEditorContext, 'ReportEditorContext');
}

/** Subscribes to one slice of the editor, so that an edit re-renders only its own field. */
export function useReportEditor<Slice>(selector: (state: ReportEditorState) => Slice): Slice {
  return useStore(useReportEditorStore(), selector);
}
