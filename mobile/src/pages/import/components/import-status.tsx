import type { ImportJob } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useImportJob } from '@/entities/import';
import { openMyRecipes } from '@/features/link-inbox';
import { describeError, useIsOnline } from '@/shared/api';
import { SPACE, useIsShortScreen } from '@/shared/design';
import { Banner, Button, Column, Screen, ScreenBody, ScreenHeader, Text } from '@/shared/kit';

import { useOpenImportedDraft } from '../hooks/use-open-imported-draft';
import { ImportFailure } from './import-failure';
import { ImportProgress } from './import-progress';

interface ImportStatusProps {
  jobId: string;
  onRestarted: (job: ImportJob) => void;
}

export function ImportStatus({ jobId, onRestarted }: ImportStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShort = useIsShortScreen();
  const { data: job, error } = useImportJob(jobId);
  useOpenImportedDraft(job);

  return (
    <Screen>
      <ScreenHeader title={t('importing.title')} />
      {job?.status === 'failed' ? (
        <ImportFailure job={job} onRestarted={onRestarted} />
      ) : (
        <ScreenBody contentContainerStyle={isShort && styles.shortBody}>
          {job && <ImportProgress job={job} />}
          <Column gap="sm" style={{ marginTop: 'auto' }}>
            {!isOnline && <Banner icon="cloud-offline-outline" message={t('importing.offline')} />}
            {isOnline && error && (
              <Banner icon="alert-circle-outline" message={describeError(error, t)} />
            )}
            <Text variant="caption" color="muted" centered>
              {t('importing.canLeave')}
            </Text>
            <Button
              compact={isShort}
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

const styles = StyleSheet.create({
  shortBody: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
