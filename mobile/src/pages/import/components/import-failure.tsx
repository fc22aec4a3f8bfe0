import type { ImportJob } from '@tamarindo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureAppearance, useDismissImport, useStartImport } from '@/entities/import';
import { openBlankEditor } from '@/features/draft-editing';
import { Button, Column, EmptyState, ScreenBody, useAnnouncement } from '@/shared/kit';

interface ImportFailureProps {
  job: ImportJob;
  onRestarted: (job: ImportJob) => void;
}

export function ImportFailure({ job, onRestarted }: ImportFailureProps): ReactNode {
  const { t } = useTranslation();
  const startImport = useStartImport();
  const dismissal = useDismissImport();
  const appearance = getFailureAppearance(job, t);
  const isTemporary = job.errorCode === 'network';
  useAnnouncement(appearance.title);

  function dismissAndContinue(openNextScreen: () => void): void {
    dismissal.mutate(job.id);
    openNextScreen();
  }

  return (
    <ScreenBody>
      <Column fill justify="center">
        <EmptyState {...appearance} />
      </Column>
      <Column gap="sm">
        <Button
          tone={isTemporary ? 'secondary' : 'primary'}
          label={t('importing.tryAnother')}
          onPress={() => dismissAndContinue(() => router.replace('/import'))}
        />
        {job.errorCode === 'no_recipe_found' && (
          <Button
            tone="tinted"
            label={t('create.writeMyself')}
            onPress={() => dismissAndContinue(openBlankEditor)}
          />
        )}
        {job.cause === 'private' && (
          <Button
            tone="tinted"
            label={t('create.actions.describe.title')}
            onPress={() => dismissAndContinue(() => router.replace('/describe'))}
          />
        )}
        <Button
          tone={isTemporary ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('common.retry')}
          isLoading={startImport.isPending}
          onPress={() => startImport.mutate(job.url, { onSuccess: onRestarted })}
        />
      </Column>
    </ScreenBody>
  );
}
