import { create } from 'zustand';

import { getErrorMessage } from '../utils/apiError';

type Toast = { message: string; kind: 'success' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
