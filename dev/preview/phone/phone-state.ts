import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { IncomingLink } from '@/modules/incoming-links/incoming-links';
import type { NotificationPermission } from '@/modules/timer-alerts/timer-alerts';

import type { PhoneAlert } from '../../phone-protocol';

interface PhoneState {
  phoneId: string;
  isAirplaneMode: boolean;
  notificationPermission: NotificationPermission;
  allowsExactAlarms: boolean;
  alerts: PhoneAlert[];
  queuedLinks: IncomingLink[];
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
      queuedLinks: [],
    }),
    { name: 'phone' },
  ),
);

export const usePanelState = create(() => ({ isOpen: false, sharedText: '' }));
