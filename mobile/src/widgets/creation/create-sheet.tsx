import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaNote } from '@/entities/quota';
import { useIsOnline } from '@/shared/api';
import { Art } from '@/shared/art';
import { useTheme } from '@/shared/design';
import { Card, Column, type Disclosure, Icon, Row, Sheet, Text, Touchable } from '@/shared/kit';

import { CREATE_ACTIONS } from './create-actions';
import { OfflineNote } from './offline-note';

export function CreateSheet({ disclosure }: { disclosure: Disclosure }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Sheet title={t('create.newRecipe')} disclosure={disclosure}>
      {CREATE_ACTIONS.map(({ name, route, art, tileIndex }) => (
        <Touchable key={name} disabled={!isOnline} onPress={() => router.navigate(route)}>
          <Row gap="lg">
            <Card padding="sm" style={{ backgroundColor: colors.tiles[tileIndex] }}>
              <Art name={art} size={40} />
            </Card>
            <Column fill>
              <Text variant="body" bold>
                {t(`create.actions.${name}.title`)}
              </Text>
              <Text variant="label" color="muted">
                {t(`create.actions.${name}.hint`)}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        </Touchable>
      ))}
      {isOnline ? <QuotaNote /> : <OfflineNote />}
    </Sheet>
  );
}
