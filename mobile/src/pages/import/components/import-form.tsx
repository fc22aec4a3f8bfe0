import { type ImportJob, parseInstagramLink } from '@tamarindo/core';
import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartImport } from '@/entities/import';
import { findImportedRecipe, useRecipes } from '@/entities/recipe';
import { useIsNarrowScreen } from '@/shared/design';
import { IconButton, Pill, showToast, Text, TextField } from '@/shared/kit';
import { DraftRequestScreen, useCanUseAssistant } from '@/widgets/creation';

import { ExistingRecipeOffer } from './existing-recipe-offer';
import { ShareHint } from './share-hint';

interface ImportFormProps {
  initialText: string;
  onStarted: (job: ImportJob) => void;
}

/** Returns the link without the words around it, or the whole text when it has no valid link. */
function extractLink(text: string): string {
  const link = parseInstagramLink(text);
  return link.isValid ? link.url : text.trim();
}

/** On a narrow screen, a label would leave no room for the link. */
function PasteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const props = { icon: 'clipboard-outline', label: t('importing.paste'), onPress } as const;
  return useIsNarrowScreen() ? (
    <IconButton {...props} color="accent" />
  ) : (
    <Pill {...props} tone="tinted" />
  );
}

export function ImportForm({ initialText, onStarted }: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  // Errors show only for complete input: shared, pasted or submitted.
  const [input, setInput] = useState({
    text: extractLink(initialText),
    isComplete: initialText !== '',
  });
  const startImport = useStartImport();
  const canImport = useCanUseAssistant() && !startImport.isPending;
  const link = parseInstagramLink(input.text);
  const recipes = useRecipes();
  const existingRecipe = link.isValid ? findImportedRecipe(recipes, link.url) : undefined;

  async function pasteLink(): Promise<void> {
    // On iOS, refusing the paste prompt either rejects or gives an empty string.
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) setInput({ text: extractLink(text), isComplete: true });
    else showToast(t('importing.clipboardEmpty'));
  }

  function submitLink(): void {
    setInput({ ...input, isComplete: true });
    if (link.isValid && canImport) startImport.mutate(link.url, { onSuccess: onStarted });
  }

  return (
    <DraftRequestScreen
      title={t('importing.title')}
      submitLabel={t(existingRecipe ? 'importing.submitAgain' : 'importing.submit')}
      submitTone={existingRecipe ? 'secondary' : 'primary'}
      isSubmitting={startImport.isPending}
      onSubmit={submitLink}
    >
      <Text role="heading" variant="title">
        {t('importing.heading')}
      </Text>
      <TextField
        label={t('importing.link')}
        placeholder={t('importing.linkPlaceholder')}
        value={input.text}
        error={
          input.isComplete && !link.isValid ? t(`importing.linkProblems.${link.problem}`) : null
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={(text) => setInput({ text, isComplete: false })}
        onSubmitEditing={submitLink}
        trailing={<PasteButton onPress={pasteLink} />}
      />
      {existingRecipe ? <ExistingRecipeOffer recipe={existingRecipe} /> : <ShareHint />}
    </DraftRequestScreen>
  );
}
