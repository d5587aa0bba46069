import { type ReactNode, useEffect } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import { fakeAdapters } from '../fakes/adapters';
import { interceptRequestsInAirplaneMode } from '../fakes/network';
import './controls.css';

const NOTCHED_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const COMPACT_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

export function PreviewApp(): ReactNode {
  useEffect(() => interceptRequestsInAirplaneMode(), []);
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={window.innerWidth > 320 ? NOTCHED_INSETS : COMPACT_INSETS}>
        <App deviceAdapters={fakeAdapters} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
