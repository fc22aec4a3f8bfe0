import { LIMITS, promptSchema } from '@tamarindo/core';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useTypedInput } from '@/entities/draft';
import { trackEvent } from '@/entities/usage';
import type { EditorSession } from '@/features/draft-editing';
import { SPACE } from '@/shared/design';
import { Column, IconButton, Row, TextField } from '@/shared/kit';
import { useCanUseAssistant } from '@/widgets/creation';

import { SuggestionPills } from './suggestion-pills';

export function ChatComposer({
  session,
  recipeId,
}: {
  session: EditorSession;
  recipeId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useCanUseAssistant();
  const openDraft = useStore(session.store, (state) => state.openDraft);
  const sentInput = useStore(session.store, (state) => state.request?.input);
  const isWriting = useStore(
    session.store,
    ({ request }) => request !== null && request.status !== 'failed',
  );
  const canSend = isAvailable && !isWriting;

  // A sent message stays stored until it is answered, so it returns here after a cancel or a restart.
  const [typed, setTyped] = useTypedInput('chat');
  const isSent = sentInput?.route === 'chat' && sentInput.message === typed?.text;
  const text = typed?.recipeId === recipeId && !isSent ? typed.text : '';
  const isValid = promptSchema.safeParse(text).success;

  const sendMessage = useCallback(
    (message: string) => {
      // Unfolds the preview, where the change will show.
      Keyboard.dismiss();
      trackEvent('chat_message_sent');
      void session.send({ route: 'chat', message });
    },
    [session],
  );

  function submitText(): void {
    if (canSend && isValid) sendMessage(text);
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {openDraft && canSend && <SuggestionPills openDraft={openDraft} onSelect={sendMessage} />}
      <Row gap="sm" align="flex-start">
        <TextField
          fill
          hideLabel
          label={t('chat.message')}
          placeholder={t(openDraft ? 'chat.placeholder' : 'chat.placeholderWithoutDraft')}
          value={text}
          error={
            isValid || text.trim() === ''
              ? null
              : t('common.tooLong', { limit: LIMITS.promptLength })
          }
          readOnly={!isAvailable}
          aria-disabled={!isAvailable}
          enterKeyHint="send"
          onChangeText={(newText) => setTyped({ recipeId, text: newText })}
          onSubmitEditing={submitText}
          boxStyle={styles.field}
        />
        <IconButton
          icon="arrow-up"
          color="onAccent"
          background="accent"
          haptic="medium"
          label={t('chat.send')}
          disabled={!canSend || !isValid}
          onPress={submitText}
          style={styles.sendButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SPACE.lg },
  field: { borderRadius: 25, paddingLeft: SPACE.lg },
  sendButton: { width: 50, height: 50 },
});
