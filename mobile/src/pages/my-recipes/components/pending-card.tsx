import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/entities/picture';
import { ArtPlate, type ArtScene } from '@/shared/art';
import { RADIUS, SPACE } from '@/shared/design';
import { Card, Column, Icon, Row, Spinner, Text, Touchable } from '@/shared/kit';

const REEL_SCENE: ArtScene = { main: 'clapper', accents: [], colorIndex: 4 };

interface PendingCardProps {
  title: string;
  message: string;
  scene?: ArtScene;
  imageUrl?: string | null;
  isRunning?: boolean;
  onPress: () => void;
  /** The card's buttons. */
  children: ReactNode;
}

/** Stands in Drafts for a recipe that is not written yet. */
export function PendingCard({
  title,
  message,
  scene = REEL_SCENE,
  imageUrl = null,
  isRunning,
  onPress,
  children,
}: PendingCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} gap="xs" style={styles.card}>
      <Touchable onPress={onPress}>
        <Row gap="md">
          <Picture
            imageUrl={imageUrl}
            fallback={<ArtPlate scene={scene} style={StyleSheet.absoluteFill} />}
            style={styles.picture}
          />
          <Column fill>
            <Text bold>{title}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {message}
            </Text>
          </Column>
          {isRunning ? <Spinner /> : <Icon name="chevron-forward" size={18} color="muted" />}
        </Row>
      </Touchable>
      <Row gap="sm" justify="flex-end" wrap>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md, paddingBottom: SPACE.sm },
  picture: { width: 56, height: 56, borderRadius: RADIUS.field },
});
