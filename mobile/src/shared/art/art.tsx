import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import { ART_SOURCES, type ArtName } from './art-sources';

interface ArtProps {
  name: ArtName;
  /** The height, in points or as a percentage of the parent's. The picture is square. */
  size: DimensionValue;
  style?: ImageStyle;
}

/** A decorative illustration, hidden from screen readers. */
export function Art({ name, size, style }: ArtProps): ReactNode {
  return (
    <Image
      source={ART_SOURCES[name]}
      accessibilityLabel=""
      accessible={false}
      contentFit="contain"
      style={[{ height: size, aspectRatio: 1 }, style]}
    />
  );
}
