import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorSession } from '@/features/draft-editing';
import { Button, ButtonRow, Card, Column, Text, useAnnouncement } from '@/shared/kit';

import { ChatBubble } from './chat-bubble';

export function KeepOrDiscard({
  session,
  nextDraft,
}: {
  session: EditorSession;
  nextDraft: Recipe;
}): ReactNode {
  const { t } = useTranslation();
  const request = nextDraft.messages.findLast(({ role }) => role === 'user');
  const question = t('chat.keepQuestion');
  useAnnouncement(question);

  return (
    <>
      {request && <ChatBubble author="user" text={request.text} />}
      <Card role="group" aria-label={question} color="tint" gap="md">
        <Column>
          <Text bold>{question}</Text>
          <Text variant="caption" color="muted">
            {t('chat.nextEitherWay', { title: nextDraft.title })}
          </Text>
        </Column>
        <ButtonRow>
          <Button
            compact
            fill
            label={t('chat.keepDraft')}
            onPress={() => session.openNextDraft('keep')}
          />
          <Button
            compact
            fill
            tone="page"
            label={t('editor.discard')}
            onPress={() => session.openNextDraft('discard')}
          />
        </ButtonRow>
      </Card>
    </>
  );
}
