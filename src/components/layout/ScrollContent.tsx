import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ViewProps,
} from 'react-native';

import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { spacing } from '../../theme';

// Keeps a field's label visible above the field.
const SCROLL_MARGIN = 56;

const InvalidFieldsContext = createContext<Set<HostInstance> | null>(null);

type Props = {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Each change to a positive value scrolls to the first invalid ErrorScrollTarget. */
  failedValidationCount?: number;
};

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  onRefresh,
  failedValidationCount = 0,
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<HostInstance>());
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();

  const scrollToTopmost = useCallback(async (views: HostInstance[]) => {
    const content = contentRef.current;
    if (!content || views.length === 0) return;
    const offsets = await Promise.all(views.map((view) => measureOffset(view, content)));
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - SCROLL_MARGIN) });
  }, []);

  useEffect(() => {
    if (failedValidationCount === 0) return;
    const frame = requestAnimationFrame(() => void scrollToTopmost([...invalidFields]));
    return () => cancelAnimationFrame(frame);
  }, [failedValidationCount, invalidFields, scrollToTopmost]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) void scrollToTopmost([input]);
    });
    return () => subscription.remove();
  }, [scrollToTopmost]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: spacing.gutter + bottomInset }]}
      >
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}

export function ErrorScrollTarget({
  isInvalid,
  ...viewProps
}: ViewProps & { isInvalid: boolean }): ReactNode {
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [isInvalid, invalidFields]);

  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}

/** Stays pending if `view` is not inside `ancestor`, such as an input on another screen. */
function measureOffset(view: HostInstance, ancestor: HostInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});
