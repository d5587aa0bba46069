import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Unfocused screens stay mounted, so only the focused one sets the status bar style. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
