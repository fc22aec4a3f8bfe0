import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useTimers } from '@/entities/timer';
import { SPACE } from '@/shared/design';
import { AlertBanner, TimerCard } from '@/widgets/timers';

const MAX_HEIGHT_RATIO = 0.27;

export function CookTimers(): ReactNode {
  const timers = useTimers();
  const { height } = useWindowDimensions();
  if (timers.length === 0) return null;

  // Finished timers move to the top. The others keep their order, so no button moves under a finger.
  const orderedTimers = [...timers].sort(
    (left, right) => Number(right.state === 'done') - Number(left.state === 'done'),
  );
  return (
    <ScrollView
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      contentContainerStyle={{ gap: SPACE.sm }}
    >
      <AlertBanner />
      {orderedTimers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} compact />
      ))}
    </ScrollView>
  );
}
