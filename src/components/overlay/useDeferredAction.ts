import { useRef } from 'react';

type DeferredAction = {
  closeAndRun(action: () => unknown): void;
  /** Pass as the sheet's `onHidden`. */
  handleHidden(): void;
};

/** Runs a sheet's action once the sheet is hidden, because iOS presents no dialog before that. */
export function useDeferredAction(closeSheet: () => void): DeferredAction {
  const actionRef = useRef<(() => unknown) | null>(null);
  return {
    closeAndRun: (action) => {
      actionRef.current = action;
      closeSheet();
    },
    handleHidden: () => {
      actionRef.current?.();
      actionRef.current = null;
    },
  };
}
