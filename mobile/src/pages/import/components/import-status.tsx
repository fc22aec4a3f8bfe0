import type { ImportJob } from '@tamarindo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getFailureAppearance,
  useDismissImport,
  useImportJob,
  useStartImport,
} from '@/entities/import';
import { openBlankEditor } from '@/features/draft-editing';
import { openMyRecipes } from '@/features/link-inbox';
import { describeError } from '@/shared/api';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  Text,
  useAnnouncement,
} from '@/shared/kit';
import { OfflineNote } from '@/widgets/creation';

import { useOpenImportedDraft } from '../hooks/use-open-imported-draft';
import { ImportProgress } from './import-progress';

interface ImportStatusProps {
  jobId: string;
  onRestarted: (job: ImportJob) => void;
}

function ImportFailure({
  job,
  onRestarted,
}: { job: ImportJob } & Pick<ImportStatusProps, 'onRestarted'>): ReactNode {
  const { t } = useTranslation();
  const startImport = useStartImport();
  const dismissal = useDismissImport();
  const appearance = getFailureAppearance(job, t);
  useAnnouncement(appearance.title);

  function dismissAndContinue(openNextScreen: () => void): void {
    dismissal.mutate(job.id);
    openNextScreen();
  }

  return (
    <>
      <ScreenBody>
        <Column fill justify="center">
          <EmptyState {...appearance} />
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={startImport.isPending}
          onPress={() => startImport.mutate(job.url, { onSuccess: onRestarted })}
        />
        {job.errorCode === 'no_recipe_found' && (
          <Button
            tone="tinted"
            label={t('create.writeMyself')}
            onPress={() => dismissAndContinue(openBlankEditor)}
          />
        )}
        <Button
          tone="secondary"
          label={t('importing.tryAnother')}
          onPress={() => dismissAndContinue(() => router.replace('/import'))}
        />
      </ScreenFooter>
    </>
  );
}

export function ImportStatus({ jobId, onRestarted }: ImportStatusProps): ReactNode {
  const { t } = useTranslation();
  const { data: job, error } = useImportJob(jobId);
  useOpenImportedDraft(job?.recipeId ?? null);

  return (
    <Screen>
      <ScreenHeader title={t('importing.title')} />
      {job?.status === 'failed' ? (
        <ImportFailure job={job} onRestarted={onRestarted} />
      ) : (
        <ScreenBody>
          {job && <ImportProgress job={job} />}
          <Column gap="sm" style={{ marginTop: 'auto' }}>
            {error ? (
              <Banner icon="alert-circle-outline" message={describeError(error, t)} />
            ) : (
              <OfflineNote />
            )}
            <Text variant="caption" color="muted" centered>
              {t('importing.canLeave')}
            </Text>
            <Button
              tone="secondary"
              label={t('common.backToRecipes')}
              onPress={() => openMyRecipes({ tab: 'drafts' })}
            />
          </Column>
        </ScreenBody>
      )}
    </Screen>
  );
}
