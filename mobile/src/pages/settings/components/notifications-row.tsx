import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestAlertPermission, useAlertStatus } from '@/entities/timer';
import { getDeviceServices } from '@/modules/device-services';
import { ListRow } from '@/shared/kit';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { permission = 'undetermined', isExact } = useAlertStatus() ?? {};
  const status = permission === 'granted' && !isExact ? 'inexact' : permission;

  function changePermission(): void {
    const { systemSettings } = getDeviceServices();
    // iOS lists no notification setting for an app that has never asked.
    if (status === 'undetermined') requestAlertPermission();
    else if (status === 'inexact') void systemSettings.openExactAlarmSettings();
    else void systemSettings.openNotificationSettings();
  }

  return (
    <ListRow
      icon="notifications-outline"
      label={t('settings.notifications')}
      value={t(`settings.notificationStates.${status}`)}
      onPress={changePermission}
    />
  );
}
