import { useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { useReducedMotion } from '../../theme';

const MAX_SCALE = 3;
const RESET_DURATION_MS = 200;

type Props = { children: ReactNode };
type Point = { x: number; y: number };
type Pinch = { center: Point; distance: number };

/** Fills its parent, and enlarges `children` on a pinch. Only iOS has a scroll view that zooms. */
export const ZoomView = Platform.OS === 'ios' ? ScrollZoomView : PinchZoomView;

function ScrollZoomView({ children }: Props): ReactNode {
  return (
    <ScrollView
      maximumZoomScale={MAX_SCALE}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.fill}
    >
      {children}
    </ScrollView>
  );
}

/** The zoom ends with the gesture, so a single touch always belongs to the enclosing pager. */
function PinchZoomView({ children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const startRef = useRef<{ origin: Point; pinch?: Pinch }>({ origin: { x: 0, y: 0 } });

  function startZoom(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const origin = { x: pageX - locationX, y: pageY - locationY };
    startRef.current = { origin, pinch: measurePinch(event, origin) };
    // True stops the pager's native scroll view from intercepting the touches.
    return true;
  }

  function updateZoom(event: GestureResponderEvent): void {
    const { origin, pinch: startPinch } = startRef.current;
    const pinch = measurePinch(event, origin);
    if (startPinch && pinch) {
      const newScale = Math.min(Math.max(pinch.distance / startPinch.distance, 1), MAX_SCALE);
      scale.setValue(newScale);
      offset.setValue({
        x: pinch.center.x - startPinch.center.x * newScale,
        y: pinch.center.y - startPinch.center.y * newScale,
      });
    }
  }

  function resetZoom(): void {
    const options = { duration: isMotionReduced ? 0 : RESET_DURATION_MS, useNativeDriver: false };
    Animated.timing(scale, { ...options, toValue: 1 }).start();
    Animated.timing(offset, { ...options, toValue: { x: 0, y: 0 } }).start();
  }

  return (
    <View
      onStartShouldSetResponder={({ nativeEvent }) => nativeEvent.touches.length === 2}
      onResponderGrant={startZoom}
      onResponderMove={updateZoom}
      onResponderRelease={resetZoom}
      onResponderTerminate={resetZoom}
      style={styles.frame}
    >
      <Animated.View
        style={[styles.content, { transform: [...offset.getTranslateTransform(), { scale }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/** Returns undefined for fewer than two touches. `center` is relative to `origin`. */
function measurePinch({ nativeEvent }: GestureResponderEvent, origin: Point): Pinch | undefined {
  const [first, second] = nativeEvent.touches;
  if (!first || !second) {
    return undefined;
  }
  return {
    center: {
      x: (first.pageX + second.pageX) / 2 - origin.x,
      y: (first.pageY + second.pageY) / 2 - origin.y,
    },
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `box-only` makes the frame the touch target, which `locationX` and `locationY` are relative to.
  frame: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  content: { flex: 1, transformOrigin: 'top left' },
});
