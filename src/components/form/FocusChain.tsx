import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { BareInputProps } from '../fields/BareInput';

type InputRef = RefObject<TextInput | null>;

const FocusChainContext = createContext(new Set<InputRef>());

/** Links the inputs below it in mount order, so that each Next key focuses the following one. */
export function FocusChainProvider({ children }: { children: ReactNode }): ReactNode {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusChainContext value={inputRefs}>{children}</FocusChainContext>;
}

/** Returns a function that focuses the next input, or closes the keyboard after the last one. */
export function useNextInputFocus(): () => void {
  const inputRefs = useContext(FocusChainContext);
  return () => {
    const inputs = [...inputRefs].map((inputRef) => inputRef.current);
    const nextInput = inputs[inputs.findIndex((input) => input?.isFocused()) + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };
}

/** Returns the props that add an input to the chain. A multiline input keeps its Enter key. */
export function useChainedInput(
  isMultiline = false,
): Pick<BareInputProps, 'ref' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  const inputRefs = useContext(FocusChainContext);
  const ref = useRef<TextInput>(null);
  const focusNextInput = useNextInputFocus();

  useEffect(() => {
    inputRefs.add(ref);
    return () => void inputRefs.delete(ref);
  }, [inputRefs]);

  return isMultiline
    ? { ref }
    : { ref, enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput };
}
