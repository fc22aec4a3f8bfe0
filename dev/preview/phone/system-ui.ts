import type { ShareSheet } from '@/modules/share-sheet/share-sheet';
import type { SystemSettings } from '@/modules/system-settings/system-settings';

import { usePanelState } from './phone-state';

async function openPanel(): Promise<void> {
  usePanelState.setState({ isOpen: true });
}

export const panelSystemSettings: SystemSettings = {
  openNotificationSettings: openPanel,
  openExactAlarmSettings: openPanel,
};

export const browserShareSheet: ShareSheet = {
  async shareText(sharedText) {
    usePanelState.setState({ isOpen: true, sharedText });
  },
  async shareFile({ name, mimeType, content }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = name;
    anchor.click();
  },
};
