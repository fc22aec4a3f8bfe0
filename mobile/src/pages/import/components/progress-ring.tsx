import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Picture } from '@/entities/picture';
import { ArtPlate, type ArtScene } from '@/shared/art';
import { RADIUS, SPACE, useIllustrationScale, useTheme } from '@/shared/design';

const SIZE = 190;
const STROKE_WIDTH = 6;
const PICTURE_SIZE = '86%';
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const REEL_SCENE: ArtScene = { main: 'clapper', accents: [], colorIndex: 0 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The video's picture inside a ring that fills as `progress` goes from 0 to 1. */
export function ProgressRing({
  progress,
  imageUrl,
}: {
  progress: number;
  imageUrl: string | null;
}): ReactNode {
  const { colors } = useTheme();
  const size = SIZE * useIllustrationScale();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress), { duration: 600 }),
  }));
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={colors.line} />
          <AnimatedCircle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Picture
        imageUrl={imageUrl}
        fallback={<ArtPlate scene={REEL_SCENE} style={StyleSheet.absoluteFill} />}
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginTop: SPACE.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.full },
});
