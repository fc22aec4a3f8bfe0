import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { QuotaNote } from '@/entities/quota';
import { openBlankEditor } from '@/features/draft-editing';
import { useIsLargeText } from '@/shared/design';
import { Button, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@/shared/kit';

import { AssistantAvailability, useCanUseAssistant } from './assistant-availability';

interface DraftRequestScreenProps {
  title: string;
  submitLabel: string;
  submitTone?: 'primary' | 'secondary';
  isSubmitting?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a form that spends one AI request. */
export function DraftRequestScreen({
  title,
  submitLabel,
  submitTone,
  isSubmitting,
  onSubmit,
  children,
}: DraftRequestScreenProps): ReactNode {
  const canSubmit = useCanUseAssistant();
  const bodyRef = useRef<ScrollView>(null);
  // With large text, the notes scroll with the form, which a fixed footer would otherwise cover.
  const isLargeText = useIsLargeText();
  const availabilityNote = <AssistantAvailability onWriteByHand={openBlankEditor} />;
  const quotaNote = canSubmit && <QuotaNote />;

  function submitForm(): void {
    // The field is at the top, and its error may be out of view.
    bodyRef.current?.scrollTo({ y: 0 });
    onSubmit();
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody ref={bodyRef}>
        {isLargeText && availabilityNote}
        {children}
        {isLargeText && quotaNote}
      </ScreenBody>
      <ScreenFooter>
        {!isLargeText && availabilityNote}
        <Button
          icon="sparkles"
          label={submitLabel}
          tone={submitTone}
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        {!isLargeText && quotaNote}
      </ScreenFooter>
    </Screen>
  );
}
