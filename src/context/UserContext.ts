import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { FormDraftStore } from '../storage/FormDraftStore';
import type { UserStorage } from '../storage/userStorage';
import type { SyncWorker } from '../sync/SyncWorker';
import type { User } from '../types/api';

/** The signed-in user with the resources that belong to them alone. */
export type ActiveSession = {
  token: string;
  user: User;
  storage: UserStorage;
  formDrafts: FormDraftStore;
  syncWorker: SyncWorker;
};

export const UserContext = createContext<ActiveSession | null>(null);

export function useActiveSession(): ActiveSession {
  return useRequiredContext(UserContext, 'UserContext');
}

export function useCurrentUser(): User {
  return useActiveSession().user;
}
