import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { type HapticEffect, playHaptic } from '../design/haptics';

const PRESSED_SCALE = 0.96;
const DISABLED_OPACITY = 0.45;
const PRESS_SPRING = { duration: 160, dampingRatio: 0.7 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a press animation and a haptic. */
export function Touchable({
  onPress,
  haptic = 'light',
  style,
  ...props
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      style={[style, { opacity: props.disabled ? DISABLED_OPACITY : 1 }, pressStyle]}
    />
  );
}
