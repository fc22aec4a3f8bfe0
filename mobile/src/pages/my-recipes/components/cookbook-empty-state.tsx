import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { syncRecipesNow, useRecipeSyncFailure } from '@/features/sync';
import { describeError } from '@/shared/api';
import type { ArtScene } from '@/shared/art';
import { CENTERED_CONTENT } from '@/shared/design';
import { Banner, Button, Column, EmptyState, Row, showErrorToast, Skeleton } from '@/shared/kit';
import { CreateTiles } from '@/widgets/creation';

import type { CookbookView } from '../hooks/use-cookbook-view';
import { TABS } from '../model/tabs';
import { CARD_MARGIN } from './recipe-card';

const SCENES = {
  all: { main: 'stew', accents: ['tomato', 'herb'], colorIndex: 0 },
  saved: { main: 'book', accents: ['lemon', 'herb'], colorIndex: 1 },
  created: { main: 'fried-egg', accents: ['sparkles', 'carrot'], colorIndex: 2 },
  drafts: { main: 'memo', accents: ['garlic', 'chili'], colorIndex: 4 },
  search: { main: 'magnifier', accents: ['onion', 'tomato'], colorIndex: 5 },
} satisfies Record<string, ArtScene>;

function CardSkeletons(): ReactNode {
  return [0, 1].map((rowIndex) => (
    <Row key={rowIndex} gap="md">
      {[0, 1].map((columnIndex) => (
        <Column key={columnIndex} gap="sm" fill>
          <Skeleton width="100%" height={132} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="50%" height={12} />
        </Column>
      ))}
    </Row>
  ));
}

function FirstPullStatus(): ReactNode {
  const { t } = useTranslation();
  const { error } = useRecipeSyncFailure();
  if (!error) return <CardSkeletons />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: () => syncRecipesNow().catch(showErrorToast) }}
    />
  );
}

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

export function CookbookEmptyState({ view }: { view: CookbookView }): ReactNode {
  // The Drafts tab can hold pending cards without any recipe.
  if (view.counts[view.tab] > 0) return null;
  return (
    <Column gap="md" style={[CENTERED_CONTENT, { paddingHorizontal: CARD_MARGIN }]}>
      {view.isLoading ? <FirstPullStatus /> : <EmptyMessage view={view} />}
    </Column>
  );
}
