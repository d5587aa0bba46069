import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../context/DeviceContext';

/** Requests the camera permission on mount. Returns undefined until the user has answered. */
export function useCameraAccess(): boolean | undefined {
  const { cameraPermission } = useDevice();
  const [hasAccess, setHasAccess] = useState<boolean>();

  useEffect(() => {
    void cameraPermission.requestAccess().then(setHasAccess);
  }, [cameraPermission]);

  // Picks up a grant made in Settings. A request here would loop: its dialog changes the app state.
  useEffect(() => {
    if (hasAccess !== false) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void cameraPermission.hasAccess().then(setHasAccess);
    });
    return () => subscription.remove();
  }, [cameraPermission, hasAccess]);

  return hasAccess;
}
