import { create } from 'zustand';

import type { ActiveSession } from './UserContext';
import { setApiToken } from '../services/apiClient';
import type { Session } from '../services/auth';
import { FormDraftStore } from '../storage/FormDraftStore';
import { clearComplaintPhotos } from '../storage/complaintPhotos';
import { clearQueryCache } from '../storage/queryPersister';
import { openUserStorage } from '../storage/userStorage';
import { SyncWorker } from '../sync/SyncWorker';
import type { User } from '../types/api';
import type { DeviceAdapters } from '../types/device';
import { setDealerTimeZone } from '../utils/dates';

type SessionState = {
  /** `unreadable`: the keychain or the database did not open. `expired`: the token was rejected. */
  status: 'restoring' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';
  session: ActiveSession | null;
  /** Outlives the navigator, which is remounted when the user is linked. */
  isLinkNoticeVisible: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  session: null,
  isLinkNoticeVisible: false,
}));

/** Resumes the stored session without a network request. */
export async function restoreSession(device: DeviceAdapters): Promise<void> {
  try {
    const serializedSession = await device.tokenStorage.readSession();
    if (serializedSession) await activateSession(device, JSON.parse(serializedSession));
    else deactivateSession('signedOut');
  } catch (error) {
    // The keychain is unreadable while the phone is locked, which is not a sign-out.
    device.crashReporter.captureException(error);
    deactivateSession('unreadable');
  }
}

export async function startSession(device: DeviceAdapters, session: Session): Promise<void> {
  await device.tokenStorage.writeSession(JSON.stringify(session));
  await activateSession(device, session);
}

/** Applies a newer copy of the signed-in user. A copy of any other user is ignored. */
export async function updateSessionUser(device: DeviceAdapters, user: User): Promise<void> {
  const { session } = useSessionStore.getState();
  if (
    !session ||
    session.user.id !== user.id ||
    JSON.stringify(session.user) === JSON.stringify(user)
  )
    return;
  setDealerTimeZone(user.timeZone);
  useSessionStore.setState({ session: { ...session, user } });
  await device.tokenStorage.writeSession(JSON.stringify({ token: session.token, user }));
  const hasLeftCustomer = !!session.user.customerId && session.user.customerId !== user.customerId;
  if (hasLeftCustomer) await device.files.clearDownloads();
}

export function setLinkNoticeVisible(isLinkNoticeVisible: boolean): void {
  useSessionStore.setState({ isLinkNoticeVisible });
}

/** Deletes the token and cached reads. Drafts and queued work stay for the user's return. */
export async function endSession(
  device: DeviceAdapters,
  status: 'signedOut' | 'expired',
): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  deactivateSession(status);
  device.crashReporter.setUserId(null);
  await Promise.all([
    device.tokenStorage.deleteSession(),
    clearQueryCache(session.storage.database),
    clearComplaintPhotos(session.storage),
    device.files.clearDownloads(),
  ]);
}

export function deactivateSession(status: Exclude<SessionState['status'], 'signedIn'>): void {
  useSessionStore.getState().session?.syncWorker.stop();
  setApiToken(null);
  useSessionStore.setState({ status, session: null, isLinkNoticeVisible: false });
}

async function activateSession(device: DeviceAdapters, { token, user }: Session): Promise<void> {
  const storage = await openUserStorage(device, user.id);
  const formDrafts = await FormDraftStore.loadDrafts(storage);
  const syncWorker = new SyncWorker(storage, device.crashReporter.captureException);
  useSessionStore.getState().session?.syncWorker.stop();
  setApiToken(token);
  setDealerTimeZone(user.timeZone);
  device.crashReporter.setUserId(user.id);
  useSessionStore.setState({
    status: 'signedIn',
    session: { token, user, storage, formDrafts, syncWorker },
  });
}
