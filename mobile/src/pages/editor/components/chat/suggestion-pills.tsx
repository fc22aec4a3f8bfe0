import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { OpenDraft } from '@/features/draft-editing';
import { SPACE } from '@/shared/design';
import { Pill } from '@/shared/kit';

import { listSuggestions } from '../../model/suggestions';

interface SuggestionPillsProps {
  openDraft: OpenDraft;
  onSelect: (message: string) => void;
}

export const SuggestionPills = memo(function SuggestionPills({
  openDraft,
  onSelect,
}: SuggestionPillsProps): ReactNode {
  const { t } = useTranslation();
  const draft = useStore(openDraft.store, (state) => state.draft);
  const messages = listSuggestions(draft).map((name) => t(`prompts.suggestions.${name}`));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {messages.map((message) => (
        <Pill key={message} label={message} onPress={() => onSelect(message)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
