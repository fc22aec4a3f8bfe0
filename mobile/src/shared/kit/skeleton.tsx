import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../design/theme';
import { RADIUS } from '../design/tokens';

const PULSE_DURATION_MS = 700;
const MIN_OPACITY = 0.45;

export function Skeleton({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: RADIUS.field, backgroundColor: colors.line },
        pulseStyle,
      ]}
    />
  );
}
