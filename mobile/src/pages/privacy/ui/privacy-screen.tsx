import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { changeSettings, useSettings } from '@/entities/settings';
import { ArtPlate, type ArtScene } from '@/shared/art';
import { RADIUS, useNeedsFewerColumns } from '@/shared/design';
import { Card, Column, Icon, Row, Screen, ScreenBody, ScreenHeader, Text } from '@/shared/kit';

const SCENE: ArtScene = { main: 'shield', accents: ['lock', 'herb'], colorIndex: 5 };

const TOPICS = [
  { name: 'usage', icon: 'stats-chart-outline' },
  { name: 'account', icon: 'person-outline' },
  { name: 'ai', icon: 'sparkles-outline' },
  { name: 'control', icon: 'download-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharesUsage } = useSettings();
  const isStacked = useNeedsFewerColumns();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScreenBody>
        <ArtPlate scene={SCENE} style={{ height: 130, borderRadius: RADIUS.card }} />
        <Card padding="lg">
          <Row gap="md" lineGap="md" justify="space-between" wrap={isStacked}>
            <Text variant="body" bold>
              {t('privacy.switch')}
            </Text>
            <Switch
              accessibilityLabel={t('privacy.switch')}
              value={sharesUsage}
              onValueChange={(value) => changeSettings({ sharesUsage: value })}
            />
          </Row>
        </Card>
        {TOPICS.map(({ name, icon }) => (
          <Row key={name} gap="md" align="flex-start">
            <Card color="tint" radius="full" padding="sm">
              <Icon name={icon} color="accent" />
            </Card>
            <Column fill>
              <Text role="heading" variant="body" bold>
                {t(`privacy.topics.${name}.title`)}
              </Text>
              <Text variant="label" color="muted">
                {t(`privacy.topics.${name}.text`)}
              </Text>
            </Column>
          </Row>
        ))}
      </ScreenBody>
    </Screen>
  );
}
