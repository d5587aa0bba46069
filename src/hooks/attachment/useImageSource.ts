import { useEffect, useMemo, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useConnectivityStore, useIsOnline } from '../../context/connectivityStore';
import { getRemoteSource } from '../../services/apiClient';
import type { RemoteSource } from '../../types/device';

export function useRemoteSource(apiPath: string | null): RemoteSource | null {
  return useMemo(() => (apiPath ? getRemoteSource(apiPath) : null), [apiPath]);
}

/** A failure applies only while connectivity is unchanged, so reconnecting loads the image again. */
export function useImageFailure(): { hasFailed: boolean; onError(): void } {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ isOnline: boolean } | null>(null);
  if (failure && failure.isOnline !== isOnline) setFailure(null);
  // Connectivity is read when the request fails, because it can change during the request.
  return {
    hasFailed: failure !== null,
    onError: () => setFailure(useConnectivityStore.getState()),
  };
}

export function useLocalUri(path: string | undefined): string | null {
  const { files } = useDevice();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (path) void files.getFileUri(path).then(setUri);
  }, [files, path]);
  return path ? uri : null;
}
