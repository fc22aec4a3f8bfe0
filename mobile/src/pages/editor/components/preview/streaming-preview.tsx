import type { Cover, PartialReply, Recipe } from '@tamarindo/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { StepLayout } from '@/entities/recipe';
import { Column, Skeleton, Text } from '@/shared/kit';

import { IngredientCells } from './ingredient-cells';
import { PreviewFrame, type PreviewLayout, type PreviewSection } from './preview-frame';
import { ROW_STYLE } from './preview-row';

const UNWRITTEN_COVER: Cover = { dish: 'plate', ingredients: [] };
const SKELETON_WIDTHS = ['70%', '55%', '80%'] as const;

interface StreamingPreviewProps {
  partial: PartialReply | null;
  /** The draft that is being rewritten, if any. */
  draft: Recipe | undefined;
  layout: PreviewLayout;
}

/** Shows a recipe while the model writes it. It follows the writing until the cook picks a section. */
export function StreamingPreview({ partial, draft, layout }: StreamingPreviewProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chosenSection, setChosenSection] = useState<PreviewSection | null>(null);
  const { title = '', servings = null, ingredients = [], steps = [] } = partial ?? {};
  const section = chosenSection ?? (steps.length > 0 ? 'steps' : 'ingredients');

  const heading = (
    <Column gap="xs">
      {title ? (
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
      ) : (
        <Skeleton width="85%" height={20} />
      )}
      {servings ? (
        <Text variant="caption" color="muted">
          {t('recipe.servings', { count: servings })}
        </Text>
      ) : (
        <Skeleton width="50%" height={14} />
      )}
    </Column>
  );

  return (
    <PreviewFrame
      layout={layout}
      recipe={draft ?? { imageUrl: null, cover: UNWRITTEN_COVER }}
      heading={heading}
      section={section}
      rowCounts={{ ingredients: ingredients.length, steps: steps.length }}
      scrollRef={scrollRef}
      onContentSizeChange={() => chosenSection === null && scrollRef.current?.scrollToEnd()}
      onSelectSection={setChosenSection}
    >
      {section === 'ingredients'
        ? ingredients.map((ingredient, index) => (
            <Animated.View key={index} entering={FadeIn} style={ROW_STYLE}>
              <IngredientCells ingredient={ingredient} />
            </Animated.View>
          ))
        : steps.map((step, index) => (
            <Animated.View key={index} entering={FadeIn} style={ROW_STYLE}>
              <StepLayout stepNumber={index + 1}>
                <Text>{step.text}</Text>
              </StepLayout>
            </Animated.View>
          ))}
      {SKELETON_WIDTHS.slice(0, ingredients.length > 0 ? 1 : undefined).map((width) => (
        <Column key={width} style={ROW_STYLE}>
          <Skeleton width={width} height={16} />
        </Column>
      ))}
    </PreviewFrame>
  );
}
