import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode } from '@/entities/account';
import { getSettings } from '@/entities/settings';
import { showErrorToast } from '@/shared/kit';

export function useCodeRequest(
  onSent: (email: string) => void,
): UseMutationResult<void, unknown, string> {
  return useMutation({
    mutationFn: (email) => requestSignInCode(email, getSettings().language),
    onSuccess: (_, email) => onSent(email),
    onError: showErrorToast,
  });
}
