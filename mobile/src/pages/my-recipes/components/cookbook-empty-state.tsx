import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtScene } from '@/shared/art';
import { CENTERED_CONTENT } from '@/shared/design';
import { Button, Column, EmptyState } from '@/shared/kit';
import { CreateTiles } from '@/widgets/creation';

import type { CookbookView } from '../hooks/use-cookbook-view';
import { TABS } from '../model/tabs';
import { FirstPullStatus } from './first-pull-status';
import { CARD_MARGIN } from './recipe-card';

const SCENES = {
  all: { main: 'stew', accents: ['tomato', 'herb'], colorIndex: 0 },
  saved: { main: 'book', accents: ['lemon', 'herb'], colorIndex: 1 },
  created: { main: 'fried-egg', accents: ['sparkles', 'carrot'], colorIndex: 2 },
  drafts: { main: 'memo', accents: ['garlic', 'chili'], colorIndex: 4 },
  search: { main: 'magnifier', accents: ['onion', 'tomato'], colorIndex: 5 },
} satisfies Record<string, ArtScene>;

function EmptyMessage({ view }: { view: CookbookView }): ReactNode {
  const { t } = useTranslation();
  const emptyScope = view.isCookbookEmpty ? 'all' : view.tab;
  const reason = view.isSearching ? 'search' : emptyScope;
  const tabsWithMatches = view.isSearching ? TABS.filter((tab) => view.counts[tab] > 0) : [];
  return (
    <>
      <EmptyState
        scene={SCENES[reason]}
        title={t(`cookbook.empty.${reason}.title`)}
        message={t(`cookbook.empty.${reason}.message`)}
      />
      {reason === 'all' && <CreateTiles large />}
      {tabsWithMatches.map((tab) => (
        <Button
          key={tab}
          tone="tinted"
          label={t('cookbook.matchesInTab', {
            count: view.counts[tab],
            tab: t(`cookbook.tabs.${tab}`),
          })}
          onPress={() => view.setTab(tab)}
        />
      ))}
    </>
  );
}

interface CookbookEmptyStateProps {
  view: CookbookView;
  columnCount: number;
}

export function CookbookEmptyState({ view, columnCount }: CookbookEmptyStateProps): ReactNode {
  // The Drafts tab can hold pending cards without any recipe.
  if (view.counts[view.tab] > 0) return null;
  return (
    <Column
      gap="md"
      style={[!view.isLoading && CENTERED_CONTENT, { paddingHorizontal: CARD_MARGIN }]}
    >
      {view.isLoading ? (
        <FirstPullStatus columnCount={columnCount} />
      ) : (
        <EmptyMessage view={view} />
      )}
    </Column>
  );
}
