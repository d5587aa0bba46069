import { useRef, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { showErrorToast, showToast } from '../../context/toastStore';
import { ApiError } from '../../utils/apiError';

export type Action<Args extends unknown[] = []> = [
  runAction: (...args: Args) => Promise<void>,
  isPending: boolean,
];

export const STORAGE_FAILURE_MESSAGE =
  "Couldn't save to this phone. Free up storage and try again.";

/** Wraps a button's handler: a second tap is ignored while it runs, and a failure shows a toast. */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): Action<Args> {
  const { crashReporter } = useDevice();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  const runAction = async (...args: Args): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await handler(...args);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.captureException(error);
      if (failureMessage) showToast(failureMessage, 'error');
      else showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  };
  return [runAction, isPending];
}
