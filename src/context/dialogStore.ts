import { create } from 'zustand';

import type { IconName, Tone } from '../theme';

export type DialogAction<Value> = {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'danger';
};

type DialogOptions<Value> = {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  actions: DialogAction<Value>[];
  cancelLabel?: string;
};

export type Dialog = DialogOptions<unknown> & {
  id: number;
  onHidden(actionIndex: number | null): void;
};

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

let nextDialogId = 0;

/**
 * Resolves to the chosen action's value, or to null on cancellation or if a dialog is already open.
 * It resolves after the closing animation, because iOS cannot present two modals at once.
 */
export function showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null> {
  if (useDialogStore.getState().dialog) return Promise.resolve(null);
  return new Promise((resolve) => {
    const onHidden = (actionIndex: number | null): void => {
      useDialogStore.setState({ dialog: null });
      resolve(actionIndex === null ? null : (options.actions[actionIndex]?.value ?? null));
    };
    useDialogStore.setState({ dialog: { ...options, id: nextDialogId++, onHidden } });
  });
}

/** Removes the open dialog, if any, as if the user had cancelled it. */
export function cancelDialog(): void {
  useDialogStore.getState().dialog?.onHidden(null);
}

export type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await showDialog({
    ...options,
    tone: isDestructive ? 'danger' : 'warning',
    actions: [{ label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' }],
  });
  return isConfirmed === true;
}
