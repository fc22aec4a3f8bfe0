import { getPictureId } from '@tamarindo/core';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/shared/design';
import { Icon } from '@/shared/kit';

import { buildPictureQuery } from '../model/picture-cache';

const BACKDROP_BLUR_RADIUS = 24;

interface PictureProps {
  imageUrl: string | null;
  /** Shown when there is no picture, or it cannot be loaded. */
  fallback?: ReactNode;
  /** Read by screen readers. A picture without one is decorative. */
  label?: string;
  /** `contain` fills the rest of the frame with a blurred copy. */
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

type StoredPictureProps = Pick<PictureProps, 'fallback' | 'label' | 'contentFit'> & {
  pictureId: string;
};

function StoredPicture({
  pictureId,
  fallback,
  label = '',
  contentFit,
}: StoredPictureProps): ReactNode {
  const { data: uri, failureCount } = useQuery(buildPictureQuery(pictureId));
  if (!uri) return failureCount > 0 && fallback;
  return (
    <>
      {contentFit === 'contain' && (
        <Image
          source={{ uri }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          cachePolicy="memory"
          accessibilityLabel=""
          style={styles.backdrop}
        />
      )}
      <Image
        source={{ uri }}
        recyclingKey={pictureId}
        cachePolicy="memory"
        contentFit={contentFit}
        accessible={label !== ''}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

export function Picture({
  imageUrl,
  fallback = <Icon name="image-outline" size={28} color="muted" />,
  style,
  ...props
}: PictureProps): ReactNode {
  const { colors } = useTheme();
  const pictureId = getPictureId(imageUrl);
  return (
    <View style={[styles.frame, { backgroundColor: colors.panel }, style]}>
      {pictureId ? (
        <StoredPicture pictureId={pictureId} fallback={fallback} {...props} />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.6 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderCurve: 'continuous',
  },
});
