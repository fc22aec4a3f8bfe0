import { signInCodeSchema } from '@tamarindo/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { signIn } from '@/features/session';
import { hasErrorCode } from '@/shared/api';
import {
  Button,
  Column,
  hideToast,
  Row,
  showErrorToast,
  showToast,
  Text,
  TextField,
} from '@/shared/kit';

import { useCodeRequest } from '../hooks/use-code-request';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const session = useMutation({
    mutationFn: (code: string) => signIn(email, code),
    // The previous attempt's error would otherwise stay on screen after signing in.
    onMutate: hideToast,
    onError: showErrorToast,
  });
  const resendRequest = useCodeRequest(() => {
    setText('');
    session.reset();
    showToast(t('signIn.codeResent'), 'mail-outline');
  });

  /** Returns false when `typedText` is not a whole code. */
  function submitCode(typedText: string): boolean {
    const { data: code, success } = signInCodeSchema.safeParse(typedText);
    if (success && !session.isPending) session.mutate(code);
    return success;
  }

  function handleTextChange(typedText: string): void {
    setText(typedText);
    setIsIncomplete(false);
    if (session.isError) session.reset();
    submitCode(typedText);
  }

  function getFieldError(): string | null {
    if (isIncomplete) return t('signIn.incompleteCode');
    return hasErrorCode(session.error, 'invalid_code') ? t('signIn.wrongCode') : null;
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="display">
          {t('signIn.checkEmail')}
        </Text>
        <Text variant="body" color="muted">
          {t('signIn.codeSent', { email })}
        </Text>
      </Column>
      <TextField
        autoFocus
        label={t('signIn.code')}
        value={text}
        error={getFieldError()}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleTextChange}
        style={styles.code}
      />
      <Button
        label={t(session.isError ? 'common.retry' : 'signIn.verify')}
        isLoading={session.isPending}
        onPress={() => setIsIncomplete(!submitCode(text))}
      />
      <Row justify="center" wrap>
        <Button
          compact
          tone="plain"
          label={t('signIn.resend')}
          isLoading={resendRequest.isPending}
          onPress={() => resendRequest.mutate(email)}
        />
        <Button compact tone="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' } });
