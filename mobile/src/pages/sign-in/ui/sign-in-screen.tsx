import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAwaitedEmail, setAwaitedEmail } from '@/entities/account';
import { CENTERED_CONTENT, SPACE } from '@/shared/design';
import { Column } from '@/shared/kit';

import { CodeForm } from '../components/code-form';
import { EmailForm } from '../components/email-form';
import { SignInHero } from '../components/sign-in-hero';

/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState(getAwaitedEmail);
  const [isCodeSent, setIsCodeSent] = useState(email !== '');

  function showCodeForm(normalizedEmail: string): void {
    setEmail(normalizedEmail);
    setAwaitedEmail(normalizedEmail);
    setIsCodeSent(true);
  }

  function showEmailForm(): void {
    setAwaitedEmail('');
    setIsCodeSent(false);
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <SignInHero />
      <Column gap="md" style={styles.form}>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={showEmailForm} />
        ) : (
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
        )}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: { ...CENTERED_CONTENT, padding: SPACE.xl, paddingTop: SPACE.xxl },
});
