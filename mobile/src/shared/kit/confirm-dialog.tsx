import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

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
  // In points, because on iOS Paper applies `width` and `maxWidth` to different views.
  const width = Math.min(useWindowDimensions().width - 2 * SPACE.xl, MAX_WIDTH);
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
        style={styles.overlay}
        contentContainerStyle={[styles.container, { width }]}
      >
        <ScrollView bounces={false}>
          <Card
            role="dialog"
            aria-modal
            aria-label={title}
            color="raised"
            radius="sheet"
            padding="xxl"
            gap="sm"
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
            <Column gap="sm" style={styles.actions}>
              <Button tone="danger" label={confirmLabel} onPress={handleConfirm} />
              <Button tone="secondary" label={t('common.cancel')} onPress={close} />
            </Column>
          </Card>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingVertical: SPACE.xl },
  container: { alignSelf: 'center', maxHeight: '100%', borderRadius: RADIUS.sheet },
  actions: { marginTop: SPACE.md },
});
