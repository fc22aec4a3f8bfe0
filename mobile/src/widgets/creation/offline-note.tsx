import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { Banner } from '@/shared/kit';

export function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Banner icon="cloud-offline-outline" message={t('create.offline')} />;
}
