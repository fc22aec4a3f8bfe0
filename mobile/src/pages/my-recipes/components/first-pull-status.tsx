import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { syncRecipesNow, useRecipeSyncFailure } from '@/features/sync';
import { describeError } from '@/shared/api';
import { Banner, Column, Row, showErrorToast, Skeleton } from '@/shared/kit';

function CardSkeletons({ columnCount }: { columnCount: number }): ReactNode {
  return [0, 1].map((rowIndex) => (
    <Row key={rowIndex} gap="md">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Column key={columnIndex} gap="sm" fill>
          <Skeleton width="100%" height={132} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="50%" height={12} />
        </Column>
      ))}
    </Row>
  ));
}

export function FirstPullStatus({ columnCount }: { columnCount: number }): ReactNode {
  const { t } = useTranslation();
  const { error } = useRecipeSyncFailure();
  if (!error) return <CardSkeletons columnCount={columnCount} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: () => syncRecipesNow().catch(showErrorToast) }}
    />
  );
}
