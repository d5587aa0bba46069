import { useNavigation } from '@react-navigation/native';

/** Leaves the screen with `navigate`, or by going back. */
export type ExitScreen = (navigate?: () => void) => void;

/**
 * For use after a request. It does nothing if the user has left meanwhile, because goBack and
 * replace act on whichever screen is then on top.
 */
export function useScreenExit(): ExitScreen {
  const navigation = useNavigation();
  return (navigate = navigation.goBack) => {
    if (navigation.isFocused()) navigate();
  };
}
