import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  // Rejects on devices without a vibration motor.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
