import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom safe-area inset, or 0 if the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useIsInsideTabs();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isInsideTabs || isKeyboardVisible ? 0 : bottom;
}
