import { type ReactNode, useEffect, useState } from 'react';

import { useUser } from '@/entities/account';

import type { PhoneMessages } from '../../phone-protocol';
import { isBrowserOnline } from '../phone/airplane-mode';
import { deliverLink } from '../phone/incoming-links';
import { fetchPhoneMessages } from '../phone/phone-client';

const POLL_INTERVAL_MS = 1000;
const MAIL_BANNER_DURATION_MS = 45_000;

type PolledMessages = PhoneMessages & { polledAt: number };

export function usePhoneMessages(): PolledMessages {
  const [messages, setMessages] = useState<PolledMessages>({
    mails: [],
    deliveredAlerts: [],
    polledAt: 0,
  });
  useEffect(() => {
    const interval = setInterval(async () => {
      const latestMessages = isBrowserOnline() && (await fetchPhoneMessages().catch(() => null));
      if (latestMessages) setMessages({ ...latestMessages, polledAt: Date.now() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return messages;
}

export function MessageBanner({ messages }: { messages: PolledMessages }): ReactNode {
  const isSignedIn = useUser() !== null;
  const [mail] = isSignedIn ? [] : messages.mails;
  const alert = messages.deliveredAlerts.at(-1);
  if (alert) {
    return (
      <button className="banner" onClick={() => deliverLink(alert.label.url)}>
        {alert.label.title}
      </button>
    );
  }
  if (!mail || messages.polledAt - mail.receivedAt > MAIL_BANNER_DURATION_MS) return <span />;
  return (
    <output className="banner">
      Mail: your code is <b>{mail.code}</b>
    </output>
  );
}

export function MessagesSection({
  messages,
  sampleEmail,
}: {
  messages: PhoneMessages;
  sampleEmail: string;
}): ReactNode {
  return (
    <section>
      <h2>Mail and notifications</h2>
      <p>
        Use any address, or <code>{sampleEmail}</code> for a full cookbook.
      </p>
      {messages.mails.map(({ to, code, receivedAt }) => (
        <div key={`${to}/${receivedAt}`} className="message">
          <b>{code}</b> <span>{to}</span>
        </div>
      ))}
      {messages.deliveredAlerts.map(({ id, label }) => (
        <button key={id} className="message" onClick={() => deliverLink(label.url)}>
          <b>{label.title}</b> <span>{label.body}</span>
        </button>
      ))}
    </section>
  );
}
