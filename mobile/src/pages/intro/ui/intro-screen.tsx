import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtPlate } from '@/shared/art';
import { RADIUS, SPACE, useTheme } from '@/shared/design';
import {
  Button,
  navigateBack,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  SwipePager,
  Text,
  useAnnouncement,
} from '@/shared/kit';

const PAGES = [
  { name: 'share', scene: { main: 'noodle-soup', accents: ['clapper', 'phone'], colorIndex: 0 } },
  { name: 'chat', scene: { main: 'cake', accents: ['speech', 'lemon'], colorIndex: 2 } },
  { name: 'cook', scene: { main: 'pan', accents: ['timer', 'herb'], colorIndex: 4 } },
] as const;

export function IntroScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex] ?? PAGES[0];
  const title = t(`intro.${page.name}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <Row justify="flex-end" style={{ paddingTop: insets.top + SPACE.sm }}>
        <Button compact tone="plain" label={t('intro.skip')} onPress={navigateBack} />
      </Row>
      <SwipePager pageIndex={pageIndex} pageCount={PAGES.length} onPageChange={setPageIndex}>
        <ScreenBody contentContainerStyle={styles.page}>
          <ArtPlate scene={page.scene} style={styles.plate} />
          <Text role="heading" variant="display" centered>
            {title}
          </Text>
          <Text variant="body" color="muted" centered style={styles.message}>
            {t(`intro.${page.name}.message`)}
          </Text>
        </ScreenBody>
      </SwipePager>
      <ScreenFooter gap="xl">
        <Row gap="sm" justify="center">
          {PAGES.map(({ name }) => (
            <View
              key={name}
              style={[
                styles.dot,
                name === page.name
                  ? { width: 24, backgroundColor: colors.accent }
                  : { backgroundColor: colors.line },
              ]}
            />
          ))}
        </Row>
        {pageIndex < PAGES.length - 1 ? (
          <Button label={t('common.next')} onPress={() => setPageIndex(pageIndex + 1)} />
        ) : (
          <Button label={t('intro.start')} onPress={navigateBack} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
  plate: {
    flexGrow: 1,
    height: 120,
    maxHeight: 300,
    marginBottom: SPACE.md,
    borderRadius: 40,
    borderCurve: 'continuous',
  },
  // Room for three lines, so that the picture stays put from page to page.
  message: { minHeight: 70 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
