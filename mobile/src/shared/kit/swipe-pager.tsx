import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const PAGE_TURN_DISTANCE = 70;
const ENTRY_OFFSET = 120;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.1;
const SETTLE_SPRING = { duration: 220, dampingRatio: 1 };

interface SwipePagerProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
  /** The current page. */
  children: ReactNode;
}

/** Shows one page, which follows a horizontal drag and slides in when `pageIndex` changes. */
export function SwipePager({
  pageIndex,
  pageCount,
  onPageChange,
  children,
}: SwipePagerProps): ReactNode {
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const previousIndexRef = useRef(pageIndex);
  useLayoutEffect(() => {
    offset.set(Math.sign(pageIndex - previousIndexRef.current) * ENTRY_OFFSET);
    offset.set(withSpring(0, SETTLE_SPRING));
    previousIndexRef.current = pageIndex;
  }, [pageIndex, offset]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event) => {
      const distance = event.translationX + event.velocityX * FLICK_PROJECTION_SEC;
      const nextIndex = pageIndex - Math.sign(distance);
      if (Math.abs(distance) > PAGE_TURN_DISTANCE && nextIndex >= 0 && nextIndex < pageCount) {
        scheduleOnRN(onPageChange, nextIndex);
      } else {
        offset.set(withSpring(0, SETTLE_SPRING));
      }
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.viewport}>
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
