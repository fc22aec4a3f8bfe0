import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  type BackgroundRequest,
  backgroundRequests,
  getInputText,
  usePendingDrafts,
} from '@/features/draft-editing';
import type { ArtScene } from '@/shared/art';
import { Pill } from '@/shared/kit';
import { useCanUseAssistant } from '@/widgets/creation';

import { PendingCard } from './pending-card';

const SCENE: ArtScene = { main: 'memo', accents: [], colorIndex: 2 };

function RequestCard({ entry }: { entry: BackgroundRequest }): ReactNode {
  const { t } = useTranslation();
  const canRetry = useCanUseAssistant();
  const request = useStore(entry.session.store, (state) => state.request);
  if (!request) return null;

  const hasFailed = request.status === 'failed';
  return (
    <PendingCard
      title={t(hasFailed ? 'chat.notWritten' : 'chat.writing')}
      message={getInputText(request.input)}
      scene={SCENE}
      isRunning={!hasFailed}
      onPress={() => router.navigate({ pathname: '/editor', params: { id: entry.id } })}
    >
      <Pill
        label={t(hasFailed ? 'common.dismiss' : 'common.cancel')}
        onPress={() => backgroundRequests.cancelRequest(entry)}
      />
      {hasFailed && (
        <Pill
          tone="solid"
          label={t('common.retry')}
          disabled={!canRetry}
          onPress={() => backgroundRequests.retryRequest(entry)}
        />
      )}
    </PendingCard>
  );
}

export function RequestCards(): ReactNode {
  return usePendingDrafts().map((entry) => <RequestCard key={entry.id} entry={entry} />);
}
