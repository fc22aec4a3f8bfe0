import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/shared/kit';

import { useCookbookStatus } from '../hooks/use-cookbook-status';

export function CreateButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isCookbookEmpty, isLoading } = useCookbookStatus();
  // The empty state shows the same three actions, which the button would cover.
  if (isCookbookEmpty && !isLoading) return null;
  return <FloatingButton iconOnly icon="add" label={t('create.newRecipe')} onPress={onPress} />;
}
