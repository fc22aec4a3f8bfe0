import { AppState } from 'react-native';

import { createSerialTask } from '@/shared/async/serial-task';

import type { IncomingLink, IncomingLinks } from './incoming-links';
import type { LinkSource } from './link-source';
import { notificationTapSource } from './notification-tap-source';
import { openedUrlSource } from './opened-url-source';

type LinkListener = (link: IncomingLink) => Promise<void>;

async function deliverPendingLinks(source: LinkSource, listener: LinkListener): Promise<void> {
  for (const { acknowledge, ...link } of source.listPending()) {
    await listener(link);
    acknowledge();
  }
}

function subscribeToSource(source: LinkSource, listener: LinkListener): { remove(): void }[] {
  const deliverLinks = createSerialTask(() => deliverPendingLinks(source, listener));

  function scheduleDelivery(): void {
    deliverLinks().catch((error: unknown) => {
      console.warn('Link delivery failed and is retried when the app next becomes active', error);
    });
  }

  // Subscribing comes before the first read, so that no link can arrive between the two.
  const subscriptions = [
    source.addListener(scheduleDelivery),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduleDelivery();
    }),
  ];
  scheduleDelivery();
  return subscriptions;
}

export function createNativeIncomingLinks(): IncomingLinks {
  return {
    subscribe(listener) {
      const subscriptions = [openedUrlSource, notificationTapSource].flatMap((source) =>
        subscribeToSource(source, listener),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
