import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../design/palettes';
import { useTheme } from '../design/theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors[color]} />;
}
