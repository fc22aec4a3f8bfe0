import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, ScreenHeader, Skeleton } from '@/shared/kit';

/** Takes the place of a screen whose recipe is not on the phone. */
export function RecipeSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.loading')} />
      <ScreenBody>
        <Skeleton width="100%" height={200} />
        <Skeleton width="70%" height={28} />
        <Skeleton width="100%" height={140} />
      </ScreenBody>
    </Screen>
  );
}
