import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addMinuteToTimer,
  formatTimerTitle,
  type Timer,
  timerController,
  useRemainingSeconds,
} from '@/entities/timer';
import { RADIUS, useFontScale, useTheme } from '@/shared/design';
import { formatClock, joinFacts } from '@/shared/i18n';
import { Card, Column, IconButton, Pill, Row, showErrorToast, Text } from '@/shared/kit';

const STATE_COLORS = { running: 'accent', paused: 'muted', done: 'success' } as const;

/** Controls that would leave the title less than this move below it. */
const MIN_TITLE_WIDTH = 90;

const DOUBLE_TAP_INTERVAL_MS = 300;
let lastRemovalTime = 0;

/** The next card moves into a removed one's position, so a double tap would remove both. */
function removeTimer(timerId: string): void {
  if (Math.abs(Date.now() - lastRemovalTime) < DOUBLE_TAP_INTERVAL_MS) return;
  lastRemovalTime = Date.now();
  timerController.remove(timerId).catch(showErrorToast);
}

function TimerClock({ timer }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const remainingSec = useRemainingSeconds(timer);
  return (
    <Text role="timer" variant="heading" color={STATE_COLORS[timer.state]} style={styles.clock}>
      {timer.state === 'done' ? t('timers.done') : formatClock(remainingSec)}
    </Text>
  );
}

function TimerProgress({ timer }: { timer: Timer }): ReactNode {
  const { colors } = useTheme();
  const elapsedPercent = 100 * (1 - useRemainingSeconds(timer) / timer.durationSec);
  return (
    <View style={[styles.track, { backgroundColor: colors.line }]}>
      <View
        style={{
          flex: 1,
          width: `${elapsedPercent}%`,
          backgroundColor: colors[STATE_COLORS[timer.state]],
        }}
      />
    </View>
  );
}

/** With `compact`, an active timer has no "one more minute" button. */
export function TimerCard({ timer, compact }: { timer: Timer; compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, state } = timer;
  const title = formatTimerTitle(timer, t);
  const isDone = state === 'done';
  const titleWidth = MIN_TITLE_WIDTH * useFontScale();
  return (
    <Card role="group" aria-label={title} color={isDone ? 'successTint' : 'panel'} gap="xs">
      <Row gap="sm" wrap lineGap="xs">
        <Column style={[styles.title, { flexBasis: titleWidth }]}>
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="muted" numberOfLines={1}>
            {joinFacts(state === 'paused' && t('timers.paused'), timer.recipeTitle)}
          </Text>
        </Column>
        <Row gap="sm" style={styles.controls}>
          <TimerClock timer={timer} />
          {state === 'running' && (
            <IconButton
              icon="pause"
              background="raised"
              label={t('timers.pause')}
              onPress={() => timerController.pause(id).catch(showErrorToast)}
            />
          )}
          {state === 'paused' && (
            <IconButton
              icon="play"
              background="raised"
              label={t('timers.resume')}
              onPress={() => timerController.resume(id).catch(showErrorToast)}
            />
          )}
          <IconButton
            icon={isDone ? 'checkmark' : 'close'}
            background="raised"
            label={t(isDone ? 'timers.dismiss' : 'timers.cancel')}
            onPress={() => removeTimer(id)}
          />
        </Row>
      </Row>
      <Row gap="md">
        <TimerProgress timer={timer} />
        {(!compact || isDone) && (
          <Pill
            label={t('timers.addMinute')}
            aria-label={t('timers.addMinuteLabel')}
            onPress={() => addMinuteToTimer(id)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The title takes the free space of a shared line. On their own line, the controls span it.
  title: { flexGrow: 100 },
  controls: { flexGrow: 1 },
  clock: { fontVariant: ['tabular-nums'], flexGrow: 1, flexShrink: 0 },
  track: { flex: 1, height: 4, marginTop: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
});
