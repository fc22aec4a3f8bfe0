import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArtPlate } from '@/shared/art';
import { RADIUS } from '@/shared/design';
import { Card, Column, Row, Text } from '@/shared/kit';

const HINT_STEPS = [
  { name: 'open', scene: { main: 'clapper', accents: [], colorIndex: 4 } },
  { name: 'share', scene: { main: 'outbox', accents: [], colorIndex: 5 } },
  { name: 'choose', scene: { main: 'brand', accents: [], colorIndex: 0 } },
] as const;

export function ShareHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="lg" gap="md">
      <Text bold>{t('importing.hint.title')}</Text>
      <Row gap="sm" align="flex-start">
        {HINT_STEPS.map(({ name, scene }, index) => (
          <Column key={name} gap="sm" fill>
            <ArtPlate scene={scene} style={{ height: 88, borderRadius: RADIUS.field }} />
            <Text variant="caption" color="muted" centered>
              {`${index + 1}. ${t(`importing.hint.${name}`)}`}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
