import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/shared/design';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.page } };
}
