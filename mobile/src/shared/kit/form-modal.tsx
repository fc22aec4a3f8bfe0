import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../design/typography';
import { Button, ButtonRow } from './button';
import { Screen, ScreenBody, ScreenFooter } from './screen';
import { HeaderPanel } from './screen-header';
import { Text } from './text';
import { ToastHost } from './toast';

interface FormModalProps {
  title: string;
  /** Android's Back submits a form with typed changes, so that they are not lost. */
  isChanged: boolean;
  onCancel: () => void;
  onSubmit: () => void;
  children: ReactNode;
}

/** A full-screen form whose buttons stay above the keyboard. It is open while it is mounted. */
export function FormModal({
  title,
  isChanged,
  onCancel,
  onSubmit,
  children,
}: FormModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isChanged ? onSubmit : onCancel}
    >
      <Screen>
        <HeaderPanel>
          <Text
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            centered
            fill
          >
            {title}
          </Text>
        </HeaderPanel>
        <ScreenBody>{children}</ScreenBody>
        <ScreenFooter>
          <ButtonRow>
            <Button fill tone="secondary" label={t('common.cancel')} onPress={onCancel} />
            <Button fill label={t('common.done')} onPress={onSubmit} />
          </ButtonRow>
        </ScreenFooter>
      </Screen>
      {/* A native modal covers the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}
