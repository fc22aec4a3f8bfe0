import type { ReactNode } from 'react';

import { Pill } from './pill';

interface TogglePillProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function TogglePill({ label, isChecked, onToggle }: TogglePillProps): ReactNode {
  return (
    <Pill
      role="checkbox"
      aria-checked={isChecked}
      tone={isChecked ? 'tinted' : 'outline'}
      icon={isChecked ? 'checkmark' : undefined}
      label={label}
      onPress={onToggle}
    />
  );
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
