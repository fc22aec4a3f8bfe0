import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { Art } from '@/shared/art';
import { RADIUS, SPACE, useIsNarrowScreen, useNeedsFewerColumns, useTheme } from '@/shared/design';
import { Column, Row, Text, Touchable } from '@/shared/kit';

import { CREATE_ACTIONS } from './create-actions';
import { OfflineNote } from './offline-note';

const TILE_PADDING = 10;

export function CreateTiles({ large }: { large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isStacked = useNeedsFewerColumns();
  const columnSize = {
    minHeight: large ? 132 : 104,
    paddingHorizontal: useIsNarrowScreen() ? SPACE.sm : TILE_PADDING,
  };
  const List = isStacked ? Column : Row;
  return (
    <Column gap="sm">
      <List gap="sm" align="stretch">
        {CREATE_ACTIONS.map(({ name, route, art, tileIndex }) => (
          <Touchable
            key={name}
            disabled={!isOnline}
            onPress={() => router.navigate(route)}
            style={[
              styles.tile,
              isStacked ? styles.stackedTile : [styles.columnTile, columnSize],
              { backgroundColor: colors.tiles[tileIndex] },
            ]}
          >
            <Art name={art} size={large ? 54 : 44} />
            <Text variant="tile" color="onTile">
              {t(`create.actions.${name}.title`)}
            </Text>
          </Touchable>
        ))}
      </List>
      <OfflineNote />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: TILE_PADDING, borderRadius: RADIUS.card, borderCurve: 'continuous' },
  columnTile: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  stackedTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
});
