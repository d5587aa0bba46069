import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Appearance } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { nativeAdapters } from './src/native/adapters';
import { resolveApiUrl } from './src/native/apiUrl';
import { initializeCrashReporter } from './src/native/crashReporter';
import { setApiUrl } from './src/services/apiClient';

initializeCrashReporter();
setApiUrl(resolveApiUrl());
void SplashScreen.preventAutoHideAsync();
// Android ignores `userInterfaceStyle` without expo-system-ui, so its pickers would follow dark mode.
Appearance.setColorScheme('light');

function PhoneApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App deviceAdapters={nativeAdapters} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
