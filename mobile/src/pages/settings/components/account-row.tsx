import { LIMITS, userUpdateSchema } from '@tamarindo/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/entities/account';
import { changeSettings, useSettings } from '@/entities/settings';
import { FormModal, ListRow, Text, TextField, useDisclosure } from '@/shared/kit';

function AccountForm({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const storedName = useSettings().displayName;
  const [displayName, setDisplayName] = useState(storedName);
  const { data: update } = userUpdateSchema.safeParse({ displayName });

  function saveDisplayName(): void {
    if (!update) return;
    changeSettings(update);
    onClose();
  }

  return (
    <FormModal
      isChanged={displayName !== storedName}
      title={t('account.title')}
      onCancel={onClose}
      onSubmit={saveDisplayName}
    >
      <TextField
        label={t('account.displayName')}
        value={displayName}
        error={update ? null : t('common.tooLong', { limit: LIMITS.nameLength })}
        autoComplete="name"
        onChangeText={setDisplayName}
        onSubmitEditing={saveDisplayName}
      />
      <Text color="muted">{t('account.signedInAs', { email })}</Text>
    </FormModal>
  );
}

export function AccountRow(): ReactNode {
  const { t } = useTranslation();
  const email = useUser()?.email ?? '';
  const { displayName } = useSettings();
  const form = useDisclosure();
  return (
    <>
      <ListRow
        icon="person-outline"
        label={t('account.title')}
        value={displayName || email}
        onPress={form.open}
      />
      {form.isOpen && <AccountForm email={email} onClose={form.close} />}
    </>
  );
}
