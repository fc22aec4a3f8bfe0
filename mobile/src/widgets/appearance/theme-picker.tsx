import { COLOR_MODES, type ThemeName, THEMES } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { changeSettings, useSettings } from '@/entities/settings';
import { PALETTES, RADIUS, SPACE, useNeedsFewerColumns, useTheme } from '@/shared/design';
import { Column, Pill, Row, Text, Touchable } from '@/shared/kit';

function ThemeSwatch({ theme, isSelected }: { theme: ThemeName; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { panel, accent, tiles } = PALETTES[theme][useTheme().colorScheme];
  const flexBasis = useNeedsFewerColumns() ? '40%' : '20%';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => changeSettings({ theme })}
      style={[styles.option, { flexBasis }]}
    >
      <Column
        gap="sm"
        style={[
          styles.swatch,
          { backgroundColor: panel, borderColor: isSelected ? accent : panel },
        ]}
      >
        <Row gap="xs">
          {tiles.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.tile, { backgroundColor }]} />
          ))}
        </Row>
        <View style={[styles.bar, { backgroundColor: accent }]} />
      </Column>
      <Text variant="caption" bold centered>
        {t(`settings.themes.${theme}`)}
      </Text>
    </Touchable>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Column gap="md">
      <Row
        role="radiogroup"
        aria-label={t('settings.theme')}
        gap="sm"
        lineGap="sm"
        align="flex-start"
        wrap
      >
        {THEMES.map((theme) => (
          <ThemeSwatch key={theme} theme={theme} isSelected={theme === settings.theme} />
        ))}
      </Row>
      <Row role="radiogroup" aria-label={t('settings.mode')} gap="sm" wrap>
        {COLOR_MODES.map((mode) => (
          <Pill
            key={mode}
            role="radio"
            aria-checked={mode === settings.mode}
            tone={mode === settings.mode ? 'solid' : 'outline'}
            label={t(`settings.modes.${mode}`)}
            onPress={() => changeSettings({ mode })}
            style={styles.mode}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: SPACE.xs },
  swatch: { padding: 10, borderWidth: 2, borderRadius: RADIUS.card, borderCurve: 'continuous' },
  tile: { flex: 1, height: 26, borderRadius: 6 },
  bar: { height: 14, borderRadius: RADIUS.full },
  mode: { flexGrow: 1, minWidth: '30%' },
});
