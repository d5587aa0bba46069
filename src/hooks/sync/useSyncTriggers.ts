import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { useConnectivityStore } from '../../context/connectivityStore';
import { toMeeting } from '../../utils/meetings';
import { removeCachedAssignment } from '../assignment/useAssignments';
import { addCachedMeeting } from '../meeting/useMeetings';

/** Runs the queue and refreshes cached reads on launch, on foreground and on reconnection. */
export function useSyncTriggers(): void {
  const { network } = useDevice();
  const { user, syncWorker } = useActiveSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const synchronizeData = (): void => {
      void syncWorker.processQueue();
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    };
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') synchronizeData();
    });
    const removeNetworkListener = network.addListener((isConnected) => {
      if (isConnected) synchronizeData();
      else useConnectivityStore.setState({ isOnline: false });
    });
    void syncWorker.processQueue();
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  }, [network, syncWorker, queryClient]);

  useEffect(
    () =>
      syncWorker.acknowledgementEvents.addListener(({ operation }) => {
        if (operation.type === 'submitReport') {
          removeCachedAssignment(queryClient, operation.jobId);
          void queryClient.invalidateQueries();
        } else if (operation.type === 'createMeeting') {
          addCachedMeeting(queryClient, toMeeting(operation, user));
          void queryClient.invalidateQueries();
        } else if (operation.type === 'deleteMeeting') {
          void queryClient.invalidateQueries();
        }
      }),
    [user, syncWorker, queryClient],
  );
}
