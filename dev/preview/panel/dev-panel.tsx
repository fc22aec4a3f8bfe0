import './dev-panel.css';

import i18next from 'i18next';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import type { PreviewConfig } from '../../phone-protocol';
import { usePanelState } from '../phone/phone-state';
import { MessageBanner, MessagesSection, usePhoneMessages } from './messages';
import { SearchSection } from './search-section';
import { ShareSection } from './share-section';
import { SwitchesSection } from './switches-section';
import { VoiceSection } from './voice-section';

function DevPanel({ config }: { config: PreviewConfig }): ReactNode {
  const { isOpen, sharedText } = usePanelState();
  const messages = usePhoneMessages();
  return (
    <aside aria-label="Dev panel" lang="en">
      <div className="status-bar">
        <MessageBanner messages={messages} />
        <button aria-expanded={isOpen} onClick={() => usePanelState.setState({ isOpen: !isOpen })}>
          Dev panel
        </button>
      </div>
      <div className="sections" data-open={isOpen}>
        <header>
          <h1>Dev panel</h1>
          <p>
            Plays the phone around the app. Stand-ins in use:{' '}
            {[
              ...config.standIns,
              'notifications',
              'search',
              'voice',
              'share sheet',
              'storage',
            ].join(', ')}
            .
          </p>
        </header>
        {sharedText && (
          <section>
            <h2>Shared from the app</h2>
            <pre>{sharedText}</pre>
            <button onClick={() => usePanelState.setState({ sharedText: '', isOpen: false })}>
              Clear
            </button>
          </section>
        )}
        <MessagesSection messages={messages} sampleEmail={config.sampleEmail} />
        <SwitchesSection />
        <VoiceSection />
        <SearchSection />
        <ShareSection sampleLinks={config.sampleLinks} />
      </div>
    </aside>
  );
}

/** Mounts the panel outside `body`, which is the phone's screen and contains the app's modals. */
export function mountDevPanel(config: PreviewConfig): void {
  const container = document.createElement('div');
  container.id = 'dev-panel';
  document.documentElement.append(container);
  createRoot(container).render(<DevPanel config={config} />);

  // The browser picks Japanese or Chinese glyphs by this attribute.
  i18next.on('languageChanged', (language) =>
    document.documentElement.setAttribute('lang', language),
  );
}
