import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { DialogHost } from './src/components/overlay/DialogHost';
import { ToastHost } from './src/components/overlay/ToastHost';
import { DeviceContext } from './src/context/DeviceContext';
import { useSessionStore } from './src/context/sessionStore';
import { useLabelLinkListener } from './src/hooks/label/useLabelLinks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { colors, fontSources } from './src/theme';
import type { DeviceAdapters } from './src/types/device';

export function App({ deviceAdapters }: { deviceAdapters: DeviceAdapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;
  const isRestoringSession = useSessionStore(({ status }) => status === 'restoring');
  useLabelLinkListener(deviceAdapters.incomingLinks);

  useEffect(() => {
    if (isReady && !isRestoringSession) SplashScreen.hide();
  }, [isReady, isRestoringSession]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceContext value={deviceAdapters}>
        <ErrorBoundary onError={deviceAdapters.crashReporter.captureException}>
          <RootNavigator />
          <DialogHost />
          <ToastHost />
        </ErrorBoundary>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
