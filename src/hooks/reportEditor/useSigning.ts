import { useState } from 'react';

import { verifyReport } from './reportPrompts';
import { useActiveSession } from '../../context/UserContext';
import { useReportEditorStore } from '../../context/reportEditorStore';
import { storeAttachment } from '../../storage/attachments';
import type { Assignment } from '../../types/api';
import { STORAGE_FAILURE_MESSAGE, useAction } from '../data/useAction';

type Signing = {
  isPadOpen: boolean;
  openPad(): Promise<void>;
  closePad(): void;
  saveSignature(dataUri: string): Promise<void>;
};

export function useSigning(assignment: Assignment): Signing {
  const { storage } = useActiveSession();
  const store = useReportEditorStore();
  const [isPadOpen, setIsPadOpen] = useState(false);

  // Completing the report after signing would clear the signature, so it is validated first.
  const openPad = async (): Promise<void> =>
    setIsPadOpen(await verifyReport(store, assignment, { requiresSignature: false }));

  const [saveSignature] = useAction(async (dataUri: string) => {
    setIsPadOpen(false);
    const { draft, storeContent } = store.getState();
    const signature = await storeAttachment(storage, draft.reportId, 'signature', {
      uri: dataUri,
      mime: 'image/png',
    });
    await storeContent({ signature, isCorrectedAfterSigning: false });
  }, STORAGE_FAILURE_MESSAGE);

  return { isPadOpen, openPad, closePad: () => setIsPadOpen(false), saveSignature };
}
