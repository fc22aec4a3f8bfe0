import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertStatus } from '@/entities/timer';
import { getDeviceServices } from '@/modules/device-services';
import { Banner } from '@/shared/kit';

/** Warns when a timer's alert cannot be relied on, and leads to the setting that fixes it. */
export function AlertBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useAlertStatus();
  const isDenied = status?.permission === 'denied';
  if (!status || (!isDenied && status.isExact)) return null;

  const { systemSettings } = getDeviceServices();
  return (
    <Banner
      icon={isDenied ? 'notifications-off-outline' : 'alarm-outline'}
      message={t(isDenied ? 'timers.notificationsOff' : 'timers.exactAlarmsOff')}
      action={{
        label: t('timers.openSettings'),
        onPress: () =>
          isDenied
            ? systemSettings.openNotificationSettings()
            : systemSettings.openExactAlarmSettings(),
      }}
    />
  );
}
