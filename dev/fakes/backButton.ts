import { BackHandler } from 'react-native';

/**
 * A browser has no hardware back button, and react-native-web logs an error for each listener
 * that a modal adds. Escape closes a modal instead.
 */
export function installFakeBackButton(): void {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
