import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { LiveSocket } from '../../sync/LiveSocket';
import { QueryInvalidator } from '../../sync/QueryInvalidator';

/** Refreshes cached reads when the server reports a change, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const { network } = useDevice();
  const { token } = useActiveSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const invalidator = new QueryInvalidator(queryClient);
    const socket = new LiveSocket(token, {
      onReady: () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
      onEvent: (topic) => invalidator.invalidateTopic(topic),
      onSessionChange: () => invalidator.invalidateTopic('me'),
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.connect();
      else if (state === 'background') socket.disconnect();
    });
    // A connection on the previous network can stay open without delivering anything.
    const removeNetworkListener = network.addListener(() => {
      if (AppState.currentState !== 'background') socket.connect();
    });
    socket.connect();
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
      socket.disconnect();
      invalidator.cancelPending();
    };
  }, [network, token, queryClient]);
}
