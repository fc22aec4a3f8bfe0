import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnsyncedChanges, deleteAccountAndData, signOut } from '@/features/session';
import { ConfirmDialog, ListRow, showErrorToast, Spinner, useDisclosure } from '@/shared/kit';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const lastSync = useMutation({ mutationFn: countUnsyncedChanges, onSuccess: dialog.open });
  const signingOut = useMutation({ mutationFn: signOut, onError: showErrorToast });
  const unsyncedCount = lastSync.data ?? 0;
  const isBusy = lastSync.isPending || signingOut.isPending;

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t('account.signOut')}
        disabled={isBusy}
        trailing={isBusy ? <Spinner /> : undefined}
        onPress={() => lastSync.mutate()}
      />
      <ConfirmDialog
        disclosure={dialog}
        title={t('account.signOutTitle')}
        message={
          unsyncedCount > 0
            ? t('account.unsyncedChanges', { count: unsyncedCount })
            : t('account.signOutMessage')
        }
        confirmLabel={t('account.signOut')}
        onConfirm={() => signingOut.mutate()}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deletion = useMutation({ mutationFn: deleteAccountAndData, onError: showErrorToast });
  return (
    <>
      <ListRow
        icon="trash-outline"
        color="danger"
        label={t('account.delete')}
        disabled={deletion.isPending}
        trailing={deletion.isPending ? <Spinner /> : undefined}
        onPress={dialog.open}
      />
      <ConfirmDialog
        disclosure={dialog}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
