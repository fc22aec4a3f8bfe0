import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { Art } from '@/shared/art';
import { RADIUS, SPACE, useTheme } from '@/shared/design';
import { Column, Row, Text, Touchable } from '@/shared/kit';

import { CREATE_ACTIONS } from './create-actions';
import { OfflineNote } from './offline-note';

/** At the default text size. With larger text the tiles wrap onto more lines. */
const MIN_TILE_WIDTH = 88;

export function CreateTiles({ large }: { large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column gap="sm">
      <Row gap="sm" lineGap="sm" align="stretch" wrap>
        {CREATE_ACTIONS.map(({ name, route, art, tileIndex }) => (
          <Touchable
            key={name}
            disabled={!isOnline}
            onPress={() => router.navigate(route)}
            style={[
              styles.tile,
              { flexBasis, minHeight: large ? 132 : 104, backgroundColor: colors.tiles[tileIndex] },
            ]}
          >
            <Art name={art} size={large ? 54 : 44} />
            <Text variant="tile" color="onTile">
              {t(`create.actions.${name}.title`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <OfflineNote />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    padding: 10,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});
