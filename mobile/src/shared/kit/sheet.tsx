import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../design/theme';
import { CENTERED_CONTENT, RADIUS, SPACE } from '../design/tokens';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { useOverlay } from './overlay';
import { Text } from './text';
import type { Disclosure } from './use-disclosure';

interface SheetProps {
  title: string;
  disclosure: Disclosure;
  children: ReactNode;
}

// The library's own parts carry English labels and a slider role, so these three replace them.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.page }]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.line }]} />;
}

function useAndroidBackToClose({ isOpen, close }: Disclosure): void {
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, close]);
}

export function Sheet({ title, disclosure, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { isOpen, close } = disclosure;
  useAndroidBackToClose(disclosure);
  useOverlay(disclosure);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
      isPresentedRef.current = true;
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    close();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACE.xxxl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          onAccessibilityEscape={close}
          aria-label={title}
          gap="md"
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.xxl }]}
        >
          <Row gap="md">
            <Text role="heading" variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} background="panel" onPress={close} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.full,
  },
  content: { ...CENTERED_CONTENT, paddingHorizontal: SPACE.xl },
});
