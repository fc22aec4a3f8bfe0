import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuota } from '@/entities/quota';
import { AppError, describeError, useIsOnline } from '@/shared/api';
import { Banner } from '@/shared/kit';

import { OfflineNote } from './offline-note';

export function useCanUseAssistant(): boolean {
  const isOnline = useIsOnline();
  return useQuota()?.remaining !== 0 && isOnline;
}

/** Says why imports and the assistant cannot be used now, if they cannot. */
export function AssistantAvailability({
  onWriteByHand,
}: {
  onWriteByHand?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const quota = useQuota();
  if (quota?.remaining !== 0) return <OfflineNote />;
  return (
    <Banner
      icon="hourglass-outline"
      message={describeError(new AppError('daily_limit', quota), t)}
      action={onWriteByHand && { label: t('create.writeMyself'), onPress: onWriteByHand }}
    />
  );
}
