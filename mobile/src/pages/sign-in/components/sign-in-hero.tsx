import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/entities/settings';
import { Art } from '@/shared/art';
import { SPACE, useIsShortScreen, useTheme } from '@/shared/design';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { Pill, Row, Sheet, useDisclosure } from '@/shared/kit';
import { LanguageSheet, ThemePicker } from '@/widgets/appearance';

const SCENE_HEIGHT_RATIO = 0.3;
const SHORT_SCENE_HEIGHT_RATIO = 0.22;

export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language, theme } = useSettings();
  const insets = useSafeAreaInsets();
  const heightRatio = useIsShortScreen() ? SHORT_SCENE_HEIGHT_RATIO : SCENE_HEIGHT_RATIO;
  const sceneHeight = useWindowDimensions().height * heightRatio;
  const languageSheet = useDisclosure();
  const themeSheet = useDisclosure();

  return (
    <View
      style={[styles.hero, { backgroundColor: colors.tint, paddingTop: insets.top + SPACE.lg }]}
    >
      <Row justify="space-between" wrap>
        <Pill
          icon="language"
          label={LANGUAGE_NAMES[language]}
          accessibilityHint={t('settings.language')}
          onPress={languageSheet.open}
        />
        <Pill
          icon="color-palette-outline"
          label={t(`settings.themes.${theme}`)}
          accessibilityHint={t('settings.theme')}
          onPress={themeSheet.open}
        />
      </Row>
      <View style={[styles.scene, { height: sceneHeight }]}>
        <Art name="pan" size="60%" />
        <Art name="clapper" size="26%" style={styles.topLeft} />
        <Art name="lemon" size="23%" style={styles.topRight} />
        <Art name="herb" size="22%" style={styles.bottomLeft} />
        <Art name="timer" size="25%" style={styles.bottomRight} />
      </View>
      <LanguageSheet disclosure={languageSheet} />
      <Sheet title={t('settings.theme')} disclosure={themeSheet}>
        <ThemePicker />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
    borderCurve: 'continuous',
  },
  scene: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  topLeft: { position: 'absolute', top: '13%', left: '4%', transform: [{ rotate: '-14deg' }] },
  topRight: { position: 'absolute', top: '10%', right: '4%' },
  bottomLeft: { position: 'absolute', bottom: '6%', left: '7%' },
  bottomRight: {
    position: 'absolute',
    bottom: '5%',
    right: '4%',
    transform: [{ rotate: '10deg' }],
  },
});
