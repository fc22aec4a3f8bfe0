import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRecipe } from '@/entities/recipe';
import { useTimers } from '@/entities/timer';
import type { OpenDraft } from '@/features/draft-editing';
import { useIsNarrowScreen } from '@/shared/design';
import {
  ConfirmDialog,
  Icon,
  IconButton,
  navigateBack,
  Row,
  Text,
  useDisclosure,
} from '@/shared/kit';

function AutosaveStatus({ openDraft }: { openDraft: OpenDraft }): ReactNode {
  const { t } = useTranslation();
  const { draft, isDirty } = useStore(openDraft.store);
  const isStored = useRecipe(draft.id) !== null;
  const isNarrow = useIsNarrowScreen();
  const hasRoom = useTimers().length === 0 && !isNarrow;
  if (!isStored || !hasRoom) return null;
  return (
    <Row gap="xs">
      <Icon name={isDirty ? 'cloud-outline' : 'cloud-done-outline'} size={15} color="muted" />
      <Text variant="footnote" color="muted">
        {t(isDirty ? 'editor.saving' : 'editor.autosaved')}
      </Text>
    </Row>
  );
}

export function DraftToolbar({
  openDraft,
  onDiscard,
}: {
  openDraft: OpenDraft;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const canUndo = useStore(openDraft.store, (state) => state.undoVersions.length > 0);
  const discardDialog = useDisclosure();

  function discardDraft(): void {
    onDiscard();
    openDraft.discard();
    navigateBack();
  }

  return (
    <>
      <AutosaveStatus openDraft={openDraft} />
      <IconButton
        icon="arrow-undo-outline"
        background="raised"
        label={t('editor.undo')}
        disabled={!canUndo}
        onPress={() => openDraft.undo(t('chat.undone'))}
      />
      <IconButton
        icon="trash-outline"
        background="raised"
        label={t('editor.discard')}
        onPress={discardDialog.open}
      />
      <ConfirmDialog
        disclosure={discardDialog}
        title={t('editor.discardTitle')}
        message={t(
          openDraft.draft.originalId ? 'editor.discardEditMessage' : 'editor.discardMessage',
        )}
        confirmLabel={t('editor.discardConfirm')}
        onConfirm={discardDraft}
      />
    </>
  );
}
