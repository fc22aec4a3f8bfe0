import type { Evidence, EvidenceSource, Ingredient } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Picture } from '@/entities/picture';
import { formatIngredientLine } from '@/entities/recipe';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/shared/design';
import { formatClock } from '@/shared/i18n';
import {
  Card,
  Icon,
  type IconName,
  Row,
  Sheet,
  Text,
  Touchable,
  useDisclosure,
} from '@/shared/kit';

import { RowTag } from './row-tag';

const SOURCE_ICONS: Record<EvidenceSource, IconName> = {
  caption: 'document-text-outline',
  heard: 'ear-outline',
  seen: 'eye-outline',
  estimated: 'help-circle-outline',
};

/** Says where an imported amount came from. A tap shows the words or the frame. */
export function EvidenceButton({
  ingredient,
  evidence,
}: {
  ingredient: Ingredient;
  evidence: Evidence;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { source, quote, imageUrl } = evidence;
  const time = formatClock(evidence.timeSec ?? 0);
  const label = t(`evidence.${source}.tag`, { time });
  const icon = SOURCE_ICONS[source];

  return (
    <>
      <Touchable onPress={sheet.open} style={styles.button}>
        {source === 'estimated' ? (
          <RowTag icon={icon} label={label} color="warning" background="warningTint" />
        ) : (
          <RowTag icon={icon} label={label} />
        )}
      </Touchable>
      <Sheet title={formatIngredientLine(ingredient, 1, t)} disclosure={sheet}>
        <Row gap="sm">
          <Icon name={icon} color="accent" />
          <Text color="muted" fill>
            {t(`evidence.${source}.explanation`, { time })}
          </Text>
        </Row>
        {imageUrl !== null && (
          <Picture
            imageUrl={imageUrl}
            contentFit="contain"
            label={t('evidence.frame', { time })}
            style={styles.frame}
          />
        )}
        {quote ? (
          <Card color="tint" padding="lg">
            <Text variant="body">{t('common.quoted', { text: quote })}</Text>
          </Card>
        ) : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  frame: { height: 380, borderRadius: RADIUS.card },
});
