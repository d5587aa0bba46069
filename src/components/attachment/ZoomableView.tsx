import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

type Props = { children: ReactNode; onSwipe(direction: 1 | -1): void };

type ZoomController = { gesture: ComposedGesture; scale: Animated.Value; offset: Animated.ValueXY };

function createZoomController(onSwipe: Props['onSwipe']): ZoomController {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let current = { scale: 1, x: 0, y: 0 };

  const applyTransform = (changes: Partial<typeof current>): void => {
    const next = { ...current, ...changes };
    current =
      next.scale <= 1
        ? { scale: 1, x: 0, y: 0 }
        : { ...next, scale: Math.min(next.scale, MAX_SCALE) };
    scale.setValue(current.scale);
    offset.setValue(current);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    applyTransform({ scale: current.scale * scaleChange }),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => applyTransform({ scale: current.scale > 1 ? 1 : DOUBLE_TAP_SCALE }));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      applyTransform({ x: current.x + changeX, y: current.y + changeY }),
    )
    .onEnd(({ translationX }) => {
      if (current.scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), scale, offset };
}

/** Pinch or double tap zooms; a drag pans, or swipes at full size. Mount it with a key per item. */
export function ZoomableView({ children, onSwipe }: Props): ReactNode {
  const [{ gesture, scale, offset }] = useState(() => createZoomController(onSwipe));
  return (
    // An Android modal is a separate window and needs its own gesture root.
    <GestureHandlerRootView style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <Animated.View collapsable={false} style={styles.viewport}>
          <Animated.View
            style={[styles.viewport, { transform: [...offset.getTranslateTransform(), { scale }] }]}
          >
            {children}
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
