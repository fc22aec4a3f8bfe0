import { router } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../design/theme';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../design/tokens';
import { MAX_BAR_FONT_SCALE } from '../design/typography';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

/** Content that a layout adds to the header of each of its screens. */
export const HeaderAccessoryContext = createContext<ReactNode>(null);

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The rounded panel under the status bar, with its children in a row. */
export function HeaderPanel({ style, children }: HeaderPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.panel, paddingTop: insets.top + SPACE.md },
        style,
      ]}
    >
      <Row gap="sm" style={styles.row}>
        {children}
      </Row>
    </View>
  );
}

export function ScreenHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderPanel>
      <IconButton
        icon="chevron-back"
        iconSize={24}
        label={t('common.back')}
        onPress={navigateBack}
        style={styles.backButton}
      />
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        fill
      >
        {title}
      </Text>
      {use(HeaderAccessoryContext)}
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    borderCurve: 'continuous',
  },
  row: { minHeight: TOUCH_TARGET_SIZE },
  backButton: { marginHorizontal: -SPACE.sm },
});
