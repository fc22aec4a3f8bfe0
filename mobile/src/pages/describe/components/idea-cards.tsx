import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Art } from '@/shared/art';
import { Card, Column, Row, Text, Touchable } from '@/shared/kit';

const MIN_CARD_WIDTH = 150;

const IDEAS = [
  { name: 'noodleSoup', art: 'noodle-soup' },
  { name: 'tacos', art: 'taco' },
  { name: 'salad', art: 'salad' },
  { name: 'lemonCake', art: 'cake' },
] as const;

/** Hidden once the cook has typed a prompt of their own, which a tap would replace. */
export function IdeaCards({
  prompt,
  onSelect,
}: {
  prompt: string;
  onSelect: (prompt: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const isIdea = IDEAS.some(({ name }) => prompt === t(`prompts.ideas.${name}`));
  if (prompt.trim() !== '' && !isIdea) return null;

  return (
    <Column gap="sm">
      <Text variant="label" bold>
        {t('describe.ideas')}
      </Text>
      <Row gap="sm" lineGap="sm" align="stretch" wrap>
        {IDEAS.map(({ name, art }) => (
          <Touchable
            key={name}
            onPress={() => onSelect(t(`prompts.ideas.${name}`))}
            style={[styles.idea, { flexBasis }]}
          >
            <Card gap="sm" align="center" style={styles.card}>
              <Art name={art} size={36} />
              <Text variant="caption" bold fill>
                {t(`prompts.ideas.${name}`)}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  idea: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  card: { flexGrow: 1, flexDirection: 'row', padding: 10 },
});
