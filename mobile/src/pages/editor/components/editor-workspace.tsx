import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { EditorSession } from '@/features/draft-editing';
import { CENTERED_CONTENT, SPACE, useIsShortScreen } from '@/shared/design';
import { Column, ScreenHeader } from '@/shared/kit';

import { ChatComposer } from './chat/chat-composer';
import { ChatThread } from './chat/chat-thread';
import { DraftToolbar } from './draft-toolbar';
import { type EditTarget, HandEditForm } from './forms/hand-edit-form';
import { DraftPreview } from './preview/draft-preview';
import type { PreviewLayout, PreviewSize } from './preview/preview-frame';
import { StreamingPreview } from './preview/streaming-preview';

/** `hasQuestion`: the thread holds a failure or a choice, which a short screen needs the room for. */
function usePreviewLayout(hasQuestion: boolean): PreviewLayout {
  const isShort = useIsShortScreen();
  const [chosenSize, setChosenSize] = useState<PreviewSize>('normal');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return { size: 'folded', toggleSize: () => Keyboard.dismiss() };
  return {
    size: chosenSize === 'normal' && isShort && hasQuestion ? 'folded' : chosenSize,
    toggleSize: () => setChosenSize(chosenSize === 'full' ? 'normal' : 'full'),
  };
}

export function EditorWorkspace({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const { openDraft, request, nextDraft } = useStore(session.store);
  const layout = usePreviewLayout(request?.status === 'failed' || nextDraft !== null);
  const isWriting = request !== null && request.status !== 'failed';
  const partial = request?.partial ?? null;
  const isStreamingEdit = partial?.kind === 'edit' && partial.ingredients.length > 0;
  const recipeId = openDraft?.recipeId ?? null;
  // Held here, so that an open form outlives the preview while a reply streams in.
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);

  // Keeps the route on the visible draft, so that a restored route reopens that draft.
  useEffect(() => {
    if (recipeId) navigation.setParams({ id: recipeId });
  }, [recipeId, navigation]);

  function renderPreview(): ReactNode {
    if (isWriting && (!openDraft || isStreamingEdit)) {
      return <StreamingPreview partial={partial} draft={openDraft?.draft} layout={layout} />;
    }
    return (
      openDraft && (
        <DraftPreview
          key={recipeId}
          openDraft={openDraft}
          layout={layout}
          isWriting={isWriting}
          onEdit={setEditTarget}
        />
      )
    );
  }

  const preview = renderPreview();
  return (
    <>
      <ScreenHeader title={t('editor.title')}>
        {openDraft && (
          <DraftToolbar openDraft={openDraft} onDiscard={() => session.cancelRequest()} />
        )}
      </ScreenHeader>
      <Column fill style={styles.content}>
        {preview}
        {(layout.size !== 'full' || !preview) && (
          <>
            <ChatThread session={session} />
            {!nextDraft && (
              <ChatComposer key={`composer-${recipeId}`} session={session} recipeId={recipeId} />
            )}
          </>
        )}
      </Column>
      {openDraft && editTarget && (
        <HandEditForm
          key={recipeId}
          target={editTarget}
          openDraft={openDraft}
          onClose={() => setEditTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { ...CENTERED_CONTENT, paddingVertical: SPACE.md } });
