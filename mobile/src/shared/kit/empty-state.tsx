import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArtPlate, type ArtScene } from '../art';
import { useFontScale, useIllustrationScale } from '../design/screen-size';
import { RADIUS, SPACE } from '../design/tokens';
import { Column } from './layout';
import { Text } from './text';

const PLATE_HEIGHT = 190;
const MAX_MESSAGE_WIDTH = 320;

interface EmptyStateProps {
  scene: ArtScene;
  title: string;
  message: string;
}

export function EmptyState({ scene, title, message }: EmptyStateProps): ReactNode {
  const scale = useIllustrationScale();
  const maxWidth = MAX_MESSAGE_WIDTH * useFontScale();
  return (
    <Column align="center" gap="sm" style={{ paddingVertical: SPACE.xxl * scale }}>
      <ArtPlate scene={scene} style={[styles.plate, { height: PLATE_HEIGHT * scale }]} />
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="muted" centered style={{ width: '100%', maxWidth }}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    aspectRatio: 1.32,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.full,
    overflow: 'visible',
  },
});
