import { type ReactNode, useState } from 'react';

import { buildAppLink } from '@/shared/links/app-link';
import { getVoiceActionLink } from '@/shared/links/voice-action-link';
import type { VoiceAction } from '@/shared/voice';

import { deliverLink } from '../phone/incoming-links';
import { browserSearchIndex } from '../phone/search-index';
import { matchUtterance } from '../phone/voice-assistant';
import { TextForm } from './text-form';

/** Siri takes free text only in a second turn. */
const FOLLOW_UP_QUESTIONS: Partial<Record<VoiceAction, string>> = {
  describeDish: 'Which dish?',
  useIngredients: 'Which ingredients?',
  search: 'Search for what?',
};

export function VoiceSection(): ReactNode {
  const [turn, setTurn] = useState<{ reply?: string; pendingAction?: VoiceAction }>({});

  async function handleUtterance(text: string): Promise<void> {
    setTurn({});
    if (turn.pendingAction) {
      return deliverLink(buildAppLink(getVoiceActionLink(turn.pendingAction, { text })));
    }

    const match = matchUtterance(text, await browserSearchIndex.list());
    if (!match) {
      return setTurn({
        reply: 'No phrase matches. Each one needs the app’s name; see Settings > Voice shortcuts.',
      });
    }
    const question = FOLLOW_UP_QUESTIONS[match.action];
    if (question) setTurn({ reply: question, pendingAction: match.action });
    else deliverLink(buildAppLink(getVoiceActionLink(match.action, match)));
  }

  return (
    <section>
      <h2>Say…</h2>
      <TextForm
        label="Words to say"
        placeholder="Start a recipe in Tamarindo"
        submitLabel="Say"
        onSubmit={handleUtterance}
      />
      {turn.reply && <output>{turn.reply}</output>}
    </section>
  );
}
