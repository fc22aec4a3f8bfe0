import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../design/theme';
import { CENTERED_CONTENT, SPACE } from '../design/tokens';
import { Column, type ColumnProps } from './layout';

/** A page that stays clear of the keyboard and the home indicator. Its header covers the top inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding must not count twice.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

export function ScreenFooter({ style, ...props }: ColumnProps): ReactNode {
  return <Column gap="sm" {...props} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { ...CENTERED_CONTENT, flexGrow: 1, gap: SPACE.lg, padding: SPACE.xl },
  footer: {
    ...CENTERED_CONTENT,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
