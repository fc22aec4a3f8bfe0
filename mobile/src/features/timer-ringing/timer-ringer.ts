import { focusManager } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  formatTimerTitle,
  type Timer,
  timerController,
  useAlertStatus,
  useTimers,
} from '@/entities/timer';
import { getDeviceServices } from '@/modules/device-services';
import { playHaptic } from '@/shared/design';
import { showToast } from '@/shared/kit';

const CHIME = require('../../../assets/sounds/timer_done.wav');

const CHECK_INTERVAL_MS = 200;
/** A timer that ended longer ago than this has already rung as a notification. */
const MAX_RING_DELAY_MS = 3000;

function useAlertReconciliation(channelName: string): void {
  useEffect(() => {
    const rescheduleAlerts = (): void => void timerController.rescheduleAlerts();
    // The name changes with the language, as the texts of the pending alerts must.
    void getDeviceServices().timerAlerts.setChannelName(channelName).finally(rescheduleAlerts);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) rescheduleAlerts();
    });
  }, [channelName]);
}

/** Finishes and rings timers. It is a component so that its updates redraw nothing else. */
export function TimerRinger(): null {
  const { t } = useTranslation();
  const player = useAudioPlayer(CHIME);
  const timers = useTimers();
  const alertStatus = useAlertStatus();
  const hasRunningTimer = timers.some(({ state }) => state === 'running');
  const hasFinishedTimer = timers.some(({ state }) => state === 'done');
  useAlertReconciliation(t('timers.channelName'));

  const ringTimer = useEffectEvent(async (timer: Timer) => {
    showToast(t('timers.finished', { title: formatTimerTitle(timer, t) }), 'alarm-outline');
    playHaptic('success');
    // On Android, a punctual notification plays the chime at alarm volume.
    if (Platform.OS === 'android' && alertStatus?.permission === 'granted' && alertStatus.isExact) {
      return;
    }
    // A kitchen timer must be heard with the mute switch on, and must not stop the cook's music.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await player.seekTo(0);
    player.play();
  });

  useEffect(() => {
    if (!hasRunningTimer) return;
    const interval = setInterval(() => {
      // In the background, the notification rings instead.
      if (!focusManager.isFocused()) return;
      const timer = timerController
        .finishDueTimers()
        .find(({ endsAt }) => Date.now() - endsAt < MAX_RING_DELAY_MS);
      if (timer) void ringTimer(timer);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasRunningTimer]);

  useEffect(() => {
    if (!hasFinishedTimer && player.playing) player.pause();
  }, [hasFinishedTimer, player]);

  return null;
}
