import { create } from 'zustand';

/** The sheets and full-screen modals that are presented. iOS cannot present a dialog over one. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function addSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function removeSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
