import type { ChatMessage } from '@tamarindo/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { EditorSession, OpenDraft } from '@/features/draft-editing';
import { SPACE } from '@/shared/design';
import { Button, useAnnouncement } from '@/shared/kit';
import { AssistantAvailability } from '@/widgets/creation';

import { ChatBubble } from './chat-bubble';
import { KeepOrDiscard } from './keep-or-discard';
import { RequestStatus } from './request-status';

const MESSAGES_PER_PAGE = 30;

interface MessageListProps {
  messages: Pick<ChatMessage, 'id' | 'role' | 'text'>[];
  onShowEarlier: () => void;
}

function MessageList({ messages, onShowEarlier }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const [hiddenCount, setHiddenCount] = useState(messages.length - MESSAGES_PER_PAGE);
  useAnnouncement(messages.at(-1)?.text);

  function showEarlierMessages(): void {
    onShowEarlier();
    setHiddenCount(hiddenCount - MESSAGES_PER_PAGE);
  }

  return (
    <>
      {hiddenCount > 0 && (
        <Button compact tone="plain" label={t('chat.showEarlier')} onPress={showEarlierMessages} />
      )}
      {messages.slice(Math.max(hiddenCount, 0)).map(({ id, role, text }) => (
        <ChatBubble key={id} author={role} text={text} />
      ))}
    </>
  );
}

function DraftMessages({
  openDraft,
  onShowEarlier,
}: {
  openDraft: OpenDraft;
  onShowEarlier: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, messages } = useStore(openDraft.store, (state) => state.draft);
  if (messages.length === 0) return <ChatBubble author="assistant" text={t('chat.greeting')} />;
  return <MessageList key={id} messages={messages} onShowEarlier={onShowEarlier} />;
}

export function ChatThread({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation();
  const { openDraft, request, nextDraft, draftlessMessages } = useStore(session.store);
  const scrollRef = useRef<ScrollView>(null);
  const isPrependingRef = useRef(false);

  function scrollToLatest(): void {
    if (!isPrependingRef.current) scrollRef.current?.scrollToEnd({ animated: false });
    isPrependingRef.current = false;
  }

  function skipNextScroll(): void {
    isPrependingRef.current = true;
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-label={t('chat.thread')}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      style={styles.thread}
      contentContainerStyle={styles.content}
    >
      {openDraft ? (
        <DraftMessages openDraft={openDraft} onShowEarlier={skipNextScroll} />
      ) : (
        <MessageList messages={draftlessMessages} onShowEarlier={skipNextScroll} />
      )}
      {!openDraft && !request && draftlessMessages.length === 0 && (
        <ChatBubble author="assistant" text={t('describe.heading')} />
      )}
      {request && <RequestStatus session={session} request={request} />}
      {nextDraft && <KeepOrDiscard session={session} nextDraft={nextDraft} />}
      {!nextDraft && <AssistantAvailability />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, marginTop: SPACE.xs },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
