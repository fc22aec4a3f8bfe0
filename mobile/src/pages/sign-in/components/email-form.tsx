import { emailSchema } from '@tamarindo/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Art } from '@/shared/art';
import { APP_NAME } from '@/shared/config/app-info';
import { Button, Column, Row, Text, TextField } from '@/shared/kit';

import { useCodeRequest } from '../hooks/use-code-request';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const codeRequest = useCodeRequest(onCodeSent);
  const email = emailSchema.safeParse(text).data;

  function submitEmail(): void {
    setIsSubmitted(true);
    if (email && !codeRequest.isPending) codeRequest.mutate(email);
  }

  return (
    <>
      <Column gap="xs">
        <Row gap="sm">
          <Art name="brand" size={44} />
          <Text role="heading" variant="brand" color="accent" maxFontSizeMultiplier={1.2}>
            {APP_NAME}
          </Text>
        </Row>
        <Text variant="body" color="muted">
          {t('signIn.tagline')}
        </Text>
      </Column>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={text}
        error={isSubmitted && !email ? t('signIn.invalidEmail') : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'signIn.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <Column gap="xs">
        <Text variant="caption" color="muted" centered>
          {t('signIn.codeHint')}
        </Text>
        <Text variant="caption" color="muted" centered>
          {t('signIn.aiConsent')}
        </Text>
      </Column>
      <Button
        compact
        tone="plain"
        label={t('signIn.openIntro')}
        onPress={() => router.navigate('/intro')}
      />
    </>
  );
}
