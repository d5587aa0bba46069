/** The checks and questions that precede signing and submitting. */
import { Keyboard } from 'react-native';

import { confirmAction, type DialogAction, showDialog } from '../../context/dialogStore';
import type { ReportEditorStore } from '../../context/reportEditorStore';
import { showToast } from '../../context/toastStore';
import { statuses } from '../../theme';
import type { Assignment, OperatingStatus } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount, formatQuantity, parseDecimalInput } from '../../utils/numbers';
import { isImplausibleHours, validateReport } from '../../utils/reportValidation';

/** Resolves to true if the report is valid. Otherwise the editor jumps to the first error. */
export async function verifyReport(
  store: ReportEditorStore,
  assignment: Assignment,
  { requiresSignature }: { requiresSignature: boolean },
): Promise<boolean> {
  Keyboard.dismiss();
  const { draft, failedValidationCount, isAttaching } = store.getState();
  if (isAttaching) {
    showToast('Your files are still being attached. Try again in a moment.', 'error');
    return false;
  }
  const firstError = validateReport(draft.content, assignment).find(
    ({ field }) => requiresSignature || field !== 'signatureFileId',
  );
  if (firstError) {
    store.setState({
      section: firstError.section,
      failedValidationCount: failedValidationCount + 1,
    });
    if (!requiresSignature) showToast('Complete the report before the customer signs.', 'error');
    return false;
  }
  return confirmRunningHours(store, assignment);
}

async function confirmRunningHours(
  store: ReportEditorStore,
  { equipment }: Assignment,
): Promise<boolean> {
  const { draft, confirmedHours } = store.getState();
  const hours = Number(parseDecimalInput(draft.content.runningHours));
  if (hours === confirmedHours || !isImplausibleHours(hours, equipment)) return true;
  const isConfirmed = await confirmAction({
    title: `Is ${formatQuantity(hours, 'h')} right?`,
    message: `The meter read ${formatQuantity(equipment.runningHours, 'h')} on ${formatDate(equipment.hoursRecordedAt)}. Running day and night wouldn't add this much.`,
    confirmLabel: "Yes, it's right",
    cancelLabel: 'Correct it',
  });
  if (isConfirmed) store.setState({ confirmedHours: hours });
  return isConfirmed;
}

/** Asks for the equipment's status if an item failed or it is not running. False if cancelled. */
export async function promptEquipmentStatus(
  store: ReportEditorStore,
  { equipment }: Assignment,
): Promise<boolean> {
  const { draft, storeContent } = store.getState();
  const failedCount = Object.values(draft.content.checklist).filter(
    ({ result }) => result === 'failed',
  ).length;
  if (
    equipment.status === 'decommissioned' ||
    (equipment.status === 'running' && failedCount === 0)
  ) {
    await storeContent({ equipmentStatus: null });
    return true;
  }
  const choices: OperatingStatus[] =
    failedCount > 0 ? ['down', 'under_service', 'running'] : ['running', 'under_service', 'down'];
  const reason =
    failedCount > 0
      ? `${formatCount(failedCount, 'checklist item')} failed.`
      : `It was ${statuses[equipment.status].label.toLowerCase()} before this visit.`;
  const equipmentStatus = await showDialog({
    title: 'How are you leaving the unit?',
    message: `${reason} The customer sees the status that you choose.`,
    icon: 'construct-outline',
    actions: choices.map((status, index): DialogAction<OperatingStatus> => ({
      label: statuses[status].label,
      value: status,
      variant: index === 0 ? 'primary' : 'secondary',
    })),
    cancelLabel: 'Back to the report',
  });
  if (equipmentStatus) await storeContent({ equipmentStatus });
  return equipmentStatus !== null;
}
