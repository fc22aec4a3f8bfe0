import { useImportJobs, useWaitingShares } from '@/entities/import';
import { useIsPullComplete, useRecipes } from '@/entities/recipe';
import { usePendingDrafts } from '@/features/draft-editing';
import { useIsOnline } from '@/shared/api';

export interface CookbookStatus {
  /** The imports and requests that have a card in Drafts and no recipe yet. */
  pendingCount: number;
  isCookbookEmpty: boolean;
  /** Whether the cookbook may be empty only because its first pull has not finished. */
  isLoading: boolean;
}

export function useCookbookStatus(): CookbookStatus {
  const pendingCount =
    useImportJobs().length + useWaitingShares().length + usePendingDrafts().length;
  const isCookbookEmpty = useRecipes().length + pendingCount === 0;
  const isOnline = useIsOnline();
  const hasPulled = useIsPullComplete();
  return { pendingCount, isCookbookEmpty, isLoading: isCookbookEmpty && isOnline && !hasPulled };
}
