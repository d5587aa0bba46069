import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MainNavigator } from './MainNavigator';
import { EmptyState } from '../components/feedback/EmptyState';
import { useDevice } from '../context/DeviceContext';
import { getAccessScope, QueryCacheProvider } from '../context/QueryCacheProvider';
import { UserContext } from '../context/UserContext';
import { restoreSession, useSessionStore } from '../context/sessionStore';
import { useSessionLifecycle } from '../hooks/session/useSessionLifecycle';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { colors } from '../theme';
import type { AuthStackParams } from '../types/navigation';

const AuthStack = createNativeStackNavigator<AuthStackParams>();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    border: colors.divider,
  },
};

export function RootNavigator(): ReactNode {
  const device = useDevice();
  const { status, session } = useSessionStore();
  useSessionLifecycle();

  if (status === 'restoring') return null;
  if (status === 'unreadable') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="Couldn't open your data"
        message="Unlock your phone, check that it has free storage, and try again."
        action={{ label: 'Retry', onPress: () => restoreSession(device) }}
      />
    );
  }
  if (!session) {
    return (
      <NavigationContainer theme={navigationTheme}>
        <AuthStack.Navigator screenOptions={{ headerShown: false }}>
          <AuthStack.Screen name="SignIn" component={SignInScreen} />
          <AuthStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </AuthStack.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <UserContext value={session}>
      <QueryCacheProvider key={getAccessScope(session.user)}>
        <NavigationContainer theme={navigationTheme}>
          <MainNavigator />
        </NavigationContainer>
      </QueryCacheProvider>
    </UserContext>
  );
}
