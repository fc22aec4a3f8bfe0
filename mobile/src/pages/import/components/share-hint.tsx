import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArtPlate } from '@/shared/art';
import { RADIUS, useIsNarrowScreen } from '@/shared/design';
import { Card, Column, Row, Text } from '@/shared/kit';

const HINT_STEPS = [
  { name: 'open', scene: { main: 'clapper', accents: [], colorIndex: 4 } },
  { name: 'share', scene: { main: 'outbox', accents: [], colorIndex: 5 } },
  { name: 'choose', scene: { main: 'brand', accents: [], colorIndex: 0 } },
] as const;

export function ShareHint(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const List = isNarrow ? Column : Row;
  const Item = isNarrow ? Row : Column;
  return (
    <Card padding="lg" gap="md">
      <Text bold>{t('importing.hint.title')}</Text>
      <List gap="sm" align="stretch">
        {HINT_STEPS.map(({ name, scene }, index) => (
          <Item key={name} gap="sm" fill={!isNarrow}>
            <ArtPlate scene={scene} style={isNarrow ? styles.smallPlate : styles.plate} />
            <Text variant="caption" color="muted" centered={!isNarrow}>
              {`${index + 1}. ${t(`importing.hint.${name}`)}`}
            </Text>
          </Item>
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({
  plate: { height: 88, borderRadius: RADIUS.field },
  smallPlate: { width: 44, height: 44, borderRadius: RADIUS.field },
});
