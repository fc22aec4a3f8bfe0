import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../design/theme';
import { RADIUS } from '../design/tokens';
import { Art } from './art';
import type { ArtName } from './art-sources';

export interface ArtScene {
  main: ArtName;
  /** Up to two small pictures, at the top left and the bottom right. */
  accents: readonly ArtName[];
  /** Selects one of the palette's cover colours; wraps around. */
  colorIndex: number;
}

interface ArtPlateProps {
  scene: ArtScene;
  /** Puts both accents at the bottom, for a plate with buttons over its top corners. */
  hasToolbar?: boolean;
  /** Must give the plate a height. */
  style: StyleProp<ViewStyle>;
}

export function ArtPlate({ scene, hasToolbar, style }: ArtPlateProps): ReactNode {
  const { colors } = useTheme();
  const [firstAccent, secondAccent] = scene.accents;
  const backgroundColor = colors.covers[scene.colorIndex % colors.covers.length];
  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <View style={[styles.plate, { backgroundColor: colors.page }]} />
      <Art name={scene.main} size="62%" />
      <View style={styles.accents}>
        {firstAccent && (
          <Art
            name={firstAccent}
            size="26%"
            style={hasToolbar ? styles.bottomLeft : styles.topLeft}
          />
        )}
        {secondAccent && <Art name={secondAccent} size="24%" style={styles.bottomRight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  plate: {
    position: 'absolute',
    height: '86%',
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    opacity: 0.45,
  },
  accents: { position: 'absolute', width: '100%', maxWidth: 560, height: '100%' },
  topLeft: { position: 'absolute', top: '11%', left: '6%' },
  bottomLeft: { position: 'absolute', bottom: '24%', left: '4%' },
  bottomRight: { position: 'absolute', bottom: '12%', right: '6%' },
});
