// What the browser preview and the dev server's stand-in phone exchange.

export interface PreviewConfig {
  apiUrl: string;
  standIns: string[];
  sampleEmail: string;
  sampleLinks: { url: string; description: string }[];
}

export interface PhoneAlert {
  id: string;
  endsAt: number;
  label: { title: string; body: string; url: string };
  deliveredAt?: number;
}

export interface PhoneMessages {
  /** Newest first. */
  mails: { to: string; code: string | null; receivedAt: number }[];
  deliveredAlerts: PhoneAlert[];
}
