import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Recipe } from '@tamarindo/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { syncEverything } from '@/features/sync';
import { FLOATING_BUTTON_CLEARANCE, RADIUS, SPACE, useFontScale, useTheme } from '@/shared/design';
import { Column, showErrorToast, useLayoutSize } from '@/shared/kit';
import { CreateTiles } from '@/widgets/creation';

import { useCookbookView } from '../hooks/use-cookbook-view';
import { CookbookEmptyState } from './cookbook-empty-state';
import { CookbookHeader } from './cookbook-header';
import { CookbookTabs } from './cookbook-tabs';
import { GridCell, GridRefContext } from './grid-cell';
import { ImportCards } from './import-cards';
import { CARD_MARGIN, RecipeCard } from './recipe-card';
import { RequestCards } from './request-cards';

const MIN_COLUMN_WIDTH = 190;
/** Above this text size, a title needs a column of twice the width. */
const WIDE_COLUMN_FONT_SCALE = 1.5;
const LIST_PADDING = SPACE.lg - CARD_MARGIN;

interface CookbookListProps {
  width: number;
  onShowActions: (recipe: Recipe) => void;
}

function getColumnCount(width: number, fontScale: number): number {
  const columnCount = Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));
  return fontScale > WIDE_COLUMN_FONT_SCALE ? Math.floor(columnCount / 2) : columnCount;
}

export function CookbookList({ width, onShowActions }: CookbookListProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const view = useCookbookView();
  const refresh = useMutation({ mutationFn: syncEverything, onError: showErrorToast });
  const columnCount = getColumnCount(width, useFontScale());

  // The tabs scroll with the tiles until they reach the header. From there a fixed copy shows.
  const tiles = useLayoutSize();
  const [isScrolledPastTiles, setIsScrolledPastTiles] = useState(false);
  const hasTiles = !view.isCookbookEmpty && !view.isSearching;

  const listRef = useRef<FlashListRef<Recipe>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.tab, view.query]);

  const renderCard = useCallback(
    ({ item }: { item: Recipe }) => <RecipeCard recipe={item} onShowActions={onShowActions} />,
    [onShowActions],
  );

  const listHeader = (
    <View style={styles.listHeader}>
      {hasTiles && (
        <>
          <View
            onLayout={tiles.onLayout}
            style={[styles.tilePanel, { backgroundColor: colors.panel }]}
          >
            <CreateTiles />
          </View>
          <View aria-hidden={isScrolledPastTiles}>
            <CookbookTabs view={view} />
          </View>
          {view.tab === 'drafts' && (
            <>
              <RequestCards />
              <ImportCards />
            </>
          )}
        </>
      )}
    </View>
  );

  return (
    <GridRefContext value={listRef}>
      <CookbookHeader view={view} isJoinedToTiles={hasTiles && !isScrolledPastTiles} />
      {!hasTiles && <CookbookTabs view={view} />}
      <Column fill>
        <FlashList
          ref={listRef}
          data={view.recipes}
          numColumns={columnCount}
          keyExtractor={(recipe) => recipe.id}
          renderItem={renderCard}
          CellRendererComponent={GridCell}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<CookbookEmptyState view={view} columnCount={columnCount} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          onScroll={({ nativeEvent }) =>
            setIsScrolledPastTiles(nativeEvent.contentOffset.y > tiles.height)
          }
          contentContainerStyle={{
            paddingHorizontal: LIST_PADDING,
            paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
          }}
        />
        {hasTiles && isScrolledPastTiles && (
          <View style={[styles.pinnedTabs, { backgroundColor: colors.page }]}>
            <CookbookTabs view={view} />
          </View>
        )}
      </Column>
    </GridRefContext>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginHorizontal: -LIST_PADDING },
  tilePanel: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    borderCurve: 'continuous',
  },
  pinnedTabs: { position: 'absolute', top: 0, left: 0, right: 0 },
});
