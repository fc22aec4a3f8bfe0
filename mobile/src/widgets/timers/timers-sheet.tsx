import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useTimers } from '@/entities/timer';
import type { ArtScene } from '@/shared/art';
import { type Disclosure, EmptyState, Sheet } from '@/shared/kit';

import { AlertBanner } from './alert-banner';
import { TimerCard } from './timer-card';

const EMPTY_SCENE: ArtScene = { main: 'timer', accents: ['egg', 'herb'], colorIndex: 5 };

const useSheetDisclosure = create<Disclosure>((set) => ({
  isOpen: false,
  close: () => set({ isOpen: false }),
}));

export function openTimersSheet(): void {
  useSheetDisclosure.setState({ isOpen: true });
}

export function TimersSheet(): ReactNode {
  const { t } = useTranslation();
  const timers = useTimers();
  return (
    <Sheet title={t('timers.title')} disclosure={useSheetDisclosure()}>
      <AlertBanner />
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      {timers.length === 0 && (
        <EmptyState
          scene={EMPTY_SCENE}
          title={t('timers.emptyTitle')}
          message={t('timers.emptyMessage')}
        />
      )}
    </Sheet>
  );
}
