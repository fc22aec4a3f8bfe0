import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CENTERED_CONTENT,
  MAX_BAR_FONT_SCALE,
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '@/shared/design';
import { Column, IconButton, Row, Text, Touchable } from '@/shared/kit';

interface CookHeaderProps {
  /** Equals `stepCount` on the finish screen. */
  stepIndex: number;
  stepCount: number;
  onSelectStep: (stepIndex: number) => void;
  onShowIngredients: () => void;
  onClose: () => void;
}

export function CookHeader({
  stepIndex,
  stepCount,
  onSelectStep,
  onShowIngredients,
  onClose,
}: CookHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column style={[styles.header, { paddingTop: insets.top + SPACE.md }]}>
      <Row gap="sm">
        <IconButton icon="close" background="panel" label={t('cooking.close')} onPress={onClose} />
        <Text
          role="heading"
          variant="body"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          bold
          centered
          fill
        >
          {stepIndex < stepCount
            ? t('cooking.progress', { number: stepIndex + 1, total: stepCount })
            : t('cooking.allDone')}
        </Text>
        <IconButton
          icon="list"
          background="panel"
          label={t('recipe.ingredients')}
          onPress={onShowIngredients}
        />
      </Row>
      <Row>
        {Array.from({ length: stepCount }, (_, index) => (
          <Touchable
            key={index}
            aria-label={t('timers.step', { number: index + 1 })}
            onPress={() => onSelectStep(index)}
            style={styles.segmentTarget}
          >
            <View
              style={[
                styles.segment,
                {
                  backgroundColor: index <= stepIndex ? colors.accent : colors.line,
                  opacity: index < stepIndex ? 0.5 : 1,
                },
              ]}
            />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...CENTERED_CONTENT, paddingHorizontal: SPACE.xl },
  segmentTarget: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 1.5,
  },
  segment: { height: 4, borderRadius: RADIUS.full },
});
