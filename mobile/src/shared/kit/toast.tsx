import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '../api/describe-error';
import { CENTERED_CONTENT, SPACE } from '../design/tokens';
import { Banner, type BannerProps } from './banner';

const NOTICE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
/** Toasts appear below the header, so that its buttons stay within reach. */
const HEADER_CLEARANCE = 72;

const toastConfig: ToastConfig = {
  banner: ({ props, isVisible }) => (
    <View aria-hidden={!isVisible} style={[CENTERED_CONTENT, { paddingHorizontal: SPACE.lg }]}>
      {props.message && <Banner key={props.shownAt} {...props} />}
    </View>
  ),
};

function showBanner(props: BannerProps, visibilityTime: number): void {
  // `shownAt` remounts the banner, so that a repeated message is announced again.
  Toast.show({ type: 'banner', props: { ...props, shownAt: Date.now() }, visibilityTime });
}

export function showToast(
  message: string,
  icon: BannerProps['icon'] = 'information-circle-outline',
): void {
  showBanner({ message, icon, tone: 'neutral' }, NOTICE_DURATION_MS);
}

export function showErrorToast(error: unknown): void {
  showBanner(
    { message: describeError(error, t), icon: 'alert-circle-outline', tone: 'solidDanger' },
    ERROR_DURATION_MS,
  );
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast type="banner" config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />;
}
