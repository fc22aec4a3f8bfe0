import { useQuery } from '@tanstack/react-query';

import { getDeviceServices } from '@/modules/device-services';
import type { NotificationPermission } from '@/modules/timer-alerts/timer-alerts';
import { buildQueryKey, queryClient } from '@/shared/api';

const queryKey = buildQueryKey('alert-status');

interface AlertStatus {
  permission: NotificationPermission;
  isExact: boolean;
}

async function readAlertStatus(): Promise<AlertStatus> {
  const { timerAlerts } = getDeviceServices();
  const [permission, isExact] = await Promise.all([
    timerAlerts.getPermission(),
    timerAlerts.canScheduleExactly(),
  ]);
  return { permission, isExact };
}

/** Read again on each return to the app, as the user may have been in the system settings. */
export function useAlertStatus(): AlertStatus | undefined {
  return useQuery({ queryKey, queryFn: readAlertStatus, networkMode: 'always' }).data;
}

export function refreshAlertStatus(): void {
  void queryClient.invalidateQueries({ queryKey });
}
