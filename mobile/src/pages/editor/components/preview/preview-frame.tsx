import type { Recipe } from '@tamarindo/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RecipeCover } from '@/entities/recipe';
import {
  RADIUS,
  SPACE,
  useIllustrationScale,
  useIsLargeText,
  useIsNarrowScreen,
  useIsShortScreen,
  useTheme,
} from '@/shared/design';
import { Card, Column, IconButton, Pill, Row } from '@/shared/kit';

const COVER_SIZE = 60;
const SECTIONS = ['ingredients', 'steps'] as const;
export type PreviewSection = (typeof SECTIONS)[number];

export type PreviewSize = 'folded' | 'normal' | 'full';

export interface PreviewLayout {
  size: PreviewSize;
  toggleSize: () => void;
}

interface PreviewFrameProps {
  layout: PreviewLayout;
  recipe: Pick<Recipe, 'imageUrl' | 'cover'>;
  heading: ReactNode;
  section: PreviewSection;
  rowCounts: Record<PreviewSection, number>;
  footer?: ReactNode;
  scrollRef: Ref<ScrollView>;
  onContentSizeChange?: () => void;
  onSelectSection: (section: PreviewSection) => void;
  children: ReactNode;
}

export function PreviewFrame({
  layout,
  recipe,
  heading,
  section,
  rowCounts,
  footer,
  scrollRef,
  onContentSizeChange,
  onSelectSection,
  children,
}: PreviewFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const coverSize = COVER_SIZE * useIllustrationScale();
  const isFull = layout.size === 'full';
  const isFolded = layout.size === 'folded';
  const isNarrow = useIsNarrowScreen();
  const isShort = useIsShortScreen();
  // With large text, a fixed title and tabs would leave no room for the rows.
  const isHeaderScrollable = useIsLargeText() && !isFolded;

  const header = (
    <Column gap="xs">
      <Row gap="md">
        {!isNarrow && <RecipeCover recipe={recipe} style={[styles.cover, { width: coverSize }]} />}
        <Column fill>{heading}</Column>
        <IconButton
          icon={isFull ? 'chevron-collapse' : 'chevron-expand'}
          color="muted"
          label={t(isFull ? 'editor.collapse' : 'editor.expand')}
          onPress={layout.toggleSize}
          style={!isHeaderScrollable && styles.sizeButton}
        />
      </Row>
      {!isFolded && (
        <Row role="tablist" gap="sm" wrap>
          {SECTIONS.map((name) => (
            <Pill
              key={name}
              role="tab"
              aria-selected={name === section}
              tone={name === section ? 'tinted' : 'plain'}
              label={`${t(`recipe.${name}`)} ${rowCounts[name]}`}
              onPress={() => onSelectSection(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );

  return (
    <Card
      role="region"
      aria-label={t('editor.preview')}
      color="page"
      gap="xs"
      style={[
        styles.card,
        styles[layout.size],
        isShort && layout.size === 'normal' && styles.normalOnShortScreen,
        { borderColor: colors.line },
      ]}
    >
      {!isHeaderScrollable && header}
      {!isFolded && (
        <>
          <ScrollView
            key={isHeaderScrollable ? undefined : section}
            ref={scrollRef}
            tabIndex={0}
            persistentScrollbar
            style={[styles.rows, { borderColor: colors.line }]}
            onContentSizeChange={onContentSizeChange}
          >
            {isHeaderScrollable && header}
            {children}
          </ScrollView>
          {footer}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, borderWidth: 1 },
  rows: { borderBottomWidth: 1, marginBottom: SPACE.xs },
  folded: {},
  normal: { height: '58%', minHeight: 240 },
  normalOnShortScreen: { height: '60%', paddingVertical: SPACE.sm },
  full: { flex: 1 },
  cover: { aspectRatio: 1, borderRadius: RADIUS.field },
  sizeButton: { marginHorizontal: -SPACE.sm },
});
