import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../design/tokens';
import { Button } from './button';
import { Card } from './card';
import { Column } from './layout';
import { useOverlay } from './overlay';
import { Text } from './text';
import type { Disclosure } from './use-disclosure';

const MAX_WIDTH = 340;

interface ConfirmDialogProps {
  disclosure: Disclosure;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  disclosure,
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isOpen, close } = disclosure;
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // In points, because on iOS Paper applies a size and its limit to different views.
  const width = Math.min(windowSize.width - 2 * SPACE.xl, MAX_WIDTH);
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * SPACE.xl;
  useOverlay(disclosure);
  if (!isOpen) return null;

  function handleConfirm(): void {
    close();
    onConfirm();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={close}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={[styles.container, { width }]}
      >
        <Card
          role="dialog"
          aria-modal
          aria-label={title}
          color="raised"
          radius="sheet"
          padding="xxl"
          style={{ maxHeight }}
        >
          <ScrollView
            bounces={false}
            persistentScrollbar
            style={styles.scroller}
            contentContainerStyle={styles.texts}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <Column gap="sm" style={styles.actions}>
            <Button tone="danger" label={confirmLabel} onPress={handleConfirm} />
            <Button tone="secondary" label={t('common.cancel')} onPress={close} />
          </Column>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', borderRadius: RADIUS.sheet },
  scroller: { flexGrow: 0 },
  texts: { gap: SPACE.sm },
  actions: { marginTop: SPACE.xl },
});
