import type { ReactNode } from 'react';

import { buildAppLink } from '@/shared/links/app-link';

import type { PreviewConfig } from '../../phone-protocol';
import { deliverLink } from '../phone/incoming-links';
import { TextForm } from './text-form';

function shareText(text: string): void {
  deliverLink(buildAppLink({ screen: 'import', text }));
}

export function ShareSection({ sampleLinks }: Pick<PreviewConfig, 'sampleLinks'>): ReactNode {
  return (
    <section>
      <h2>Share a reel</h2>
      <TextForm
        label="Text to share"
        placeholder="Any text with a link"
        submitLabel="Share"
        onSubmit={shareText}
      />
      {sampleLinks.map(({ url, description }) => (
        <button key={url} className="message" onClick={() => shareText(url)}>
          <b>{description}</b> <span>{url}</span>
        </button>
      ))}
      <TextForm
        label="Deep link"
        placeholder="tamarindo://describe?text=soup"
        submitLabel="Open"
        onSubmit={deliverLink}
      />
    </section>
  );
}
