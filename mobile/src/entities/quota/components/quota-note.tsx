import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/shared/kit';

import { useQuota } from '../hooks/use-quota';

/** Reserved while the count loads, so that the button above does not move. */
const LINE_HEIGHT = 18;

export function QuotaNote(): ReactNode {
  const { t } = useTranslation();
  const quota = useQuota();
  return (
    <Column style={{ minHeight: LINE_HEIGHT }}>
      {quota && (
        <Text variant="caption" color="muted" centered>
          {t('create.requestsLeft', { remaining: quota.remaining, limit: quota.limit })}
        </Text>
      )}
    </Column>
  );
}
