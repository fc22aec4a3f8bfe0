import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { RADIUS, SPACE } from '../design/tokens';
import { Button } from './button';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';
import { type Disclosure, useCloseOnNavigation } from './use-disclosure';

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
  useCloseOnNavigation(disclosure);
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
        contentContainerStyle={styles.container}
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
  container: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
  },
  actions: { marginTop: SPACE.md },
});
