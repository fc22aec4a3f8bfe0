import type { ReactNode } from 'react';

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
  // With large text, the notes scroll with the form, which a fixed footer would otherwise cover.
  const isLargeText = useIsLargeText();
  const availabilityNote = <AssistantAvailability onWriteByHand={openBlankEditor} />;
  const quotaNote = canSubmit && <QuotaNote />;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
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
          onPress={onSubmit}
        />
        {!isLargeText && quotaNote}
      </ScreenFooter>
    </Screen>
  );
}
