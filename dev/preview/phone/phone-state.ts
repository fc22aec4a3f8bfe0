import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { NotificationPermission } from '@/modules/timer-alerts/timer-alerts';

import type { PhoneAlert } from '../../phone-protocol';

interface PhoneState {
  phoneId: string;
  isAirplaneMode: boolean;
  notificationPermission: NotificationPermission;
  allowsExactAlarms: boolean;
  alerts: PhoneAlert[];
}

/** The stand-in phone's own settings, which outlast a reload as a phone's outlast the app. */
export const usePhoneState = create<PhoneState>()(
  persist(
    (): PhoneState => ({
      phoneId: crypto.randomUUID(),
      isAirplaneMode: false,
      notificationPermission: 'undetermined',
      allowsExactAlarms: true,
      alerts: [],
    }),
    { name: 'phone' },
  ),
);

export const usePanelState = create(() => ({ isOpen: false, sharedText: '' }));
