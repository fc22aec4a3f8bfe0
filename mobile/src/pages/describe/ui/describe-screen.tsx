import { countCharacters, LIMITS, promptSchema } from '@tamarindo/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typedInputStore, useTypedInput } from '@/entities/draft';
import { trackEvent } from '@/entities/usage';
import { openEditorWithRequest } from '@/features/draft-editing';
import { Column, FieldCounter, Text, TextField } from '@/shared/kit';
import { DraftRequestScreen, WishPicker } from '@/widgets/creation';

import { IdeaCards } from '../components/idea-cards';

export function DescribeScreen(): ReactNode {
  const { t } = useTranslation();
  const { text: linkText } = useLocalSearchParams<{ text?: string }>();
  const [prompt, setPrompt] = useTypedInput('prompt');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const characterCount = countCharacters(prompt.trim());
  const isValid = promptSchema.safeParse(prompt).success;

  useEffect(() => {
    if (linkText) void typedInputStore.update({ prompt: linkText });
  }, [linkText]);

  function getError(): string | null {
    if (characterCount === 0) return isSubmitted ? t('describe.emptyPrompt') : null;
    return isValid ? null : t('common.tooLong', { limit: LIMITS.promptLength });
  }

  function submitPrompt(): void {
    setIsSubmitted(true);
    if (!isValid) return;
    trackEvent('dish_described');
    openEditorWithRequest({ route: 'describe', prompt, wishes: typedInputStore.getState().wishes });
  }

  return (
    <DraftRequestScreen
      title={t('create.actions.describe.title')}
      submitLabel={t('create.submit')}
      onSubmit={submitPrompt}
    >
      <Column gap="md">
        <Text role="heading" variant="title">
          {t('describe.heading')}
        </Text>
        <TextField
          hideLabel
          multiline
          label={t('describe.heading')}
          placeholder={t('describe.placeholder')}
          value={prompt}
          error={getError()}
          onChangeText={setPrompt}
          style={styles.prompt}
          footer={<FieldCounter count={characterCount} limit={LIMITS.promptLength} />}
        />
      </Column>
      <WishPicker />
      <IdeaCards prompt={prompt} onSelect={setPrompt} />
    </DraftRequestScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 104, lineHeight: 23, textAlignVertical: 'top' },
});
