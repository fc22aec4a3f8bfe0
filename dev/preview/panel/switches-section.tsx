import { focusManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { usePhoneState } from '../phone/phone-state';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  function toggleSetting(): void {
    // On a phone, changing a system setting means leaving the app and returning to it.
    focusManager.setFocused(false);
    onChange(!isOn);
    focusManager.setFocused(true);
  }

  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={toggleSetting} /> {label}
    </label>
  );
}

export function SwitchesSection(): ReactNode {
  const { isAirplaneMode, notificationPermission, allowsExactAlarms } = usePhoneState();
  const { setState } = usePhoneState;
  return (
    <section>
      <h2>Phone settings</h2>
      <Switch
        label="Airplane mode"
        isOn={isAirplaneMode}
        onChange={(isOn) => setState({ isAirplaneMode: isOn })}
      />
      <Switch
        label="Notifications denied"
        isOn={notificationPermission === 'denied'}
        onChange={(isOn) => setState({ notificationPermission: isOn ? 'denied' : 'granted' })}
      />
      <Switch
        label="Exact alarms denied (Android)"
        isOn={!allowsExactAlarms}
        onChange={(isOn) => setState({ allowsExactAlarms: !isOn })}
      />
    </section>
  );
}
