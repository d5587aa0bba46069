import { create } from 'zustand';

/** Holds the equipment id of an incoming link until a signed-in user's navigator opens it. */
export const useLabelLinkStore = create<{ equipmentId: string | null }>(() => ({
  equipmentId: null,
}));
